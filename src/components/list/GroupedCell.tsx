import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {usePalette} from '../../contexts/ThemeContext';
import {CARD_PADDING, CORNER, SHADOW} from '../../theme/sizes';

/** Where a row stands in its group. */
export type GroupPosition = {isFirst: boolean; isLast: boolean};

type GroupedCellProps = PropsWithChildren<GroupPosition>;

const SHADOW_REACH = 6;

/** One row's slice of a card, so that a list can draw a long card a few rows at a time. */
const GroupedCell = ({isFirst, isLast, children}: GroupedCellProps) => {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.shadowClip,
        isFirst && styles.roomAbove,
        isLast && styles.roomBelow,
      ]}>
      <View
        style={[
          styles.slice,
          {backgroundColor: palette.card},
          isFirst && styles.top,
          isLast && styles.bottom,
        ]}>
        {!isFirst && (
          <View
            style={[styles.divider, {backgroundColor: palette.mutedChip}]}
          />
        )}
        {children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  // The shadow shows at the sides, but mustn't fall on the neighbouring rows.
  shadowClip: {
    overflow: 'hidden',
    marginHorizontal: -SHADOW_REACH,
    paddingHorizontal: SHADOW_REACH,
  },
  roomAbove: {paddingTop: SHADOW_REACH},
  roomBelow: {paddingBottom: SHADOW_REACH},
  slice: {overflow: 'hidden', boxShadow: SHADOW},
  top: {borderTopLeftRadius: CORNER, borderTopRightRadius: CORNER},
  bottom: {borderBottomLeftRadius: CORNER, borderBottomRightRadius: CORNER},
  divider: {height: 1, marginHorizontal: CARD_PADDING},
});

export default GroupedCell;
