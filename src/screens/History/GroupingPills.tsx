import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Pill, {type Option} from '../../components/forms/Pill';
import type {Grouping} from './useTimelineItems';

type GroupingPillsProps = {
  chosen: Grouping;
  onChoose: (grouping: Grouping) => void;
};

const OPTIONS: Option<Grouping>[] = [
  {value: 'day', label: 'Days'},
  {value: 'week', label: 'Weeks'},
  {value: 'month', label: 'Months'},
];

const GroupingPills = ({chosen, onChoose}: GroupingPillsProps) => (
  <View role="radiogroup" aria-label="List by" style={styles.pills}>
    {OPTIONS.map(option => (
      <Pill
        key={option.value}
        option={option}
        isChosen={option.value === chosen}
        onPress={() => onChoose(option.value)}
        style={styles.pill}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  pills: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  pill: {flexGrow: 1},
});

export default memo(GroupingPills);
