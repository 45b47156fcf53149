import {StyleSheet, View} from 'react-native';
import type {IconName} from '../../components/Icon';
import IconLabel from '../../components/IconLabel';
import type {ChooserProps} from '../../components/Pill';
import SegmentedSwitch from '../../components/SegmentedSwitch';
import {useRoom} from '../../contexts/useRoom';

type SegmentedRowProps<Value> = ChooserProps<Value> & {icon: IconName};

const SegmentedRow = <Value,>({icon, ...chooser}: SegmentedRowProps<Value>) => {
  const {isCramped, hasLargeText} = useRoom();
  const isInline = !isCramped && !hasLargeText;
  return (
    <View style={isInline ? styles.inline : styles.stacked}>
      <IconLabel icon={icon} label={chooser.label} />
      <View style={isInline && styles.narrow}>
        <SegmentedSwitch {...chooser} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  inline: {flexDirection: 'row', alignItems: 'center', paddingVertical: 4},
  stacked: {paddingBottom: 8},
  narrow: {width: 190},
});

export default SegmentedRow;
