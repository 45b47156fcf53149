import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Tappable from '../../components/forms/Tappable';
import Icon from '../../components/Icon';
import {usePalette} from '../../contexts/ThemeContext';
import type {Movement} from '../../rules/time/calendar';
import {formatDay, longDate} from '../../rules/time/dateText';
import type {Day} from '../../rules/time/days';
import {MOVEMENT_ICONS} from './movementIcons';

type DaySquareProps = {
  day: Day;
  today: Day;
  movement: Movement | null;
  isChosen: boolean;
  onPress: () => void;
};

const FILLS = {down: 'primary', up: 'track', level: 'track'} as const;

const DaySquare = ({
  day,
  today,
  movement,
  isChosen,
  onPress,
}: DaySquareProps) => {
  const palette = usePalette();
  const ink = movement === 'down' ? 'onPrimary' : 'text';
  const backgroundColor = palette[movement ? FILLS[movement] : 'mutedChip'];
  const borderColor = isChosen ? palette.planLine : palette.card;
  return (
    <Tappable
      aria-label={`${longDate(day, today)}, ${movement ?? 'not logged'}`}
      accessibilityState={{selected: isChosen}}
      disabled={day > today && !movement}
      onPress={onPress}
      style={[styles.outline, {borderColor}]}>
      <View style={[styles.square, {backgroundColor}]}>
        <AppText type="tag" color={ink} maxFontSizeMultiplier={1.5}>
          {formatDay(day, 'd')}
        </AppText>
        {movement && (
          <Icon name={MOVEMENT_ICONS[movement]} size={10} color={ink} />
        )}
      </View>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  outline: {minWidth: 0, borderWidth: 2, borderRadius: 10},
  square: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
  },
});

export default DaySquare;
