import {useId, useRef} from 'react';
import {Pressable, StyleSheet, Switch} from 'react-native';
import {usePalette} from '../../contexts/ThemeContext';
import IconLabel, {type IconLabelProps} from '../IconLabel';
import Row from '../layout/Row';
import {acceptTap, type TapPlace} from './doubleTap';

type SwitchRowProps = IconLabelProps & {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

const SwitchRow = ({isOn, onChange, ...labelProps}: SwitchRowProps) => {
  const palette = usePalette();
  const control = useId();
  // A switch doesn't say where it was touched, so the row notes that.
  const touch = useRef<TapPlace>(undefined);
  const change = (next: boolean): void => {
    if (acceptTap(control, touch.current)) {
      onChange(next);
    }
  };
  return (
    <Row
      onTouchStart={({nativeEvent}) => {
        touch.current = nativeEvent.changedTouches[0];
      }}>
      <Pressable
        accessible={false}
        focusable={false}
        onPress={() => change(!isOn)}
        style={styles.label}>
        <IconLabel {...labelProps} />
      </Pressable>
      <Switch
        // Unlike other views, a native switch ignores aria-label.
        accessibilityLabel={labelProps.label}
        style={styles.toggle}
        value={isOn}
        onValueChange={change}
        thumbColor={palette.switchThumb}
        trackColor={{true: palette.primary, false: palette.switchOff}}
        ios_backgroundColor={palette.switchOff}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  label: {flex: 1},
  toggle: {alignSelf: 'center'},
});

export default SwitchRow;
