import {Pressable, StyleSheet, Switch} from 'react-native';
import {usePalette} from '../../contexts/ThemeContext';
import IconLabel, {type IconLabelProps} from '../IconLabel';
import Row from '../layout/Row';

type SwitchRowProps = IconLabelProps & {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

const SwitchRow = ({isOn, onChange, ...labelProps}: SwitchRowProps) => {
  const palette = usePalette();
  return (
    <Row>
      <Pressable
        accessible={false}
        focusable={false}
        onPress={() => onChange(!isOn)}
        style={styles.label}>
        <IconLabel {...labelProps} />
      </Pressable>
      <Switch
        // Unlike other views, a native switch ignores aria-label.
        accessibilityLabel={labelProps.label}
        style={styles.toggle}
        value={isOn}
        onValueChange={onChange}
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
