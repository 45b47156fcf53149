import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Tappable from '../../components/forms/Tappable';
import Icon from '../../components/Icon';
import {usePalette} from '../../contexts/ThemeContext';
import {useNotation} from '../../hooks/useNotation';
import type {Movement} from '../../rules/time/calendar';
import {formatDay, longDate} from '../../rules/time/dateText';
import type {Day} from '../../rules/time/days';
import {
  weightParts,
  weightText,
  type Notation,
} from '../../rules/weights/weightText';
import {spoken} from '../../rules/words';
import {PINNED_GROWTH} from '../../theme/typography';
import {MOVEMENT_ICONS} from './movementIcons';

type DaySquareProps = {
  day: Day;
  today: Day;
  movement: Movement | null;
  /** The day's first weigh-in, if it has one. */
  weightKg: number | undefined;
  isChosen: boolean;
  onPress: () => void;
};

const FILLS = {down: 'primary', up: 'track', level: 'track'} as const;

/** "84.6", or "13 st" over "4.5": a square has no room for more. */
const shortWeight = (kg: number, notation: Notation): string =>
  weightParts(kg, notation)
    .map(({digits}) => digits)
    .join(' st\n');

const DaySquare = ({
  day,
  today,
  movement,
  weightKg,
  isChosen,
  onPress,
}: DaySquareProps) => {
  const palette = usePalette();
  const notation = useNotation();
  const ink = movement === 'down' ? 'onPrimary' : 'text';
  const backgroundColor = palette[movement ? FILLS[movement] : 'mutedChip'];
  const borderColor = isChosen ? palette.planLine : palette.card;
  return (
    <Tappable
      aria-label={`${longDate(day, today)}, ${movement ?? 'not logged'}`}
      accessibilityState={{selected: isChosen}}
      accessibilityValue={
        weightKg === undefined
          ? undefined
          : {text: spoken(weightText(weightKg, notation))}
      }
      disabled={day > today && !movement}
      onPress={onPress}
      style={[styles.outline, {borderColor}]}>
      <View style={[styles.square, {backgroundColor}]}>
        <View style={styles.date}>
          <AppText type="tag" color={ink} maxFontSizeMultiplier={PINNED_GROWTH}>
            {formatDay(day, 'd')}
          </AppText>
          {movement && (
            <Icon name={MOVEMENT_ICONS[movement]} size={10} color={ink} />
          )}
        </View>
        {weightKg !== undefined && (
          <AppText
            type="caption"
            color={ink}
            centered
            maxFontSizeMultiplier={1}
            style={styles.weight}>
            {shortWeight(weightKg, notation)}
          </AppText>
        )}
      </View>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  outline: {flexGrow: 1, minWidth: 0, borderWidth: 2, borderRadius: 10},
  square: {
    flexGrow: 1,
    minHeight: 42,
    alignItems: 'center',
    paddingVertical: 4,
    borderRadius: 8,
  },
  date: {flexDirection: 'row', alignItems: 'center'},
  // Like a chart's label it keeps its size. The day's row below gives it in full.
  weight: {fontSize: 12, lineHeight: 15},
});

export default DaySquare;
