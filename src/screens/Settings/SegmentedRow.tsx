import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import type {ChooserProps} from '../../components/forms/Pill';
import SegmentedSwitch from '../../components/forms/SegmentedSwitch';
import type {IconName} from '../../components/Icon';
import IconLabel from '../../components/IconLabel';
import {useBreakpoints} from '../../hooks/useBreakpoints';

type SegmentedRowProps<Value> = ChooserProps<Value> & {
  icon: IconName;
  note?: string;
};

const MOST_INLINE_OPTIONS = 3;

const SegmentedRow = <Value,>({
  icon,
  note,
  ...chooser
}: SegmentedRowProps<Value>) => {
  const {isCramped, hasLargeText} = useBreakpoints();
  const isInline =
    !isCramped &&
    !hasLargeText &&
    chooser.options.length <= MOST_INLINE_OPTIONS;
  return (
    <>
      <View style={isInline ? styles.inline : styles.stacked}>
        <IconLabel icon={icon} label={chooser.label} />
        <View style={isInline && styles.narrow}>
          <SegmentedSwitch {...chooser} />
        </View>
      </View>
      {note !== undefined && (
        <AppText type="caption" color="muted" style={styles.note}>
          {note}
        </AppText>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  inline: {flexDirection: 'row', alignItems: 'center', paddingVertical: 4},
  stacked: {paddingBottom: 8},
  narrow: {width: 190},
  note: {paddingBottom: 8},
});

export default SegmentedRow;
