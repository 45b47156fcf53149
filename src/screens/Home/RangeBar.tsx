import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Row from '../../components/layout/Row';
import {usePalette} from '../../contexts/ThemeContext';
import {useNotation} from '../../hooks/useNotation';
import {positionIn} from '../../rules/keeping/range';
import {clamp} from '../../rules/numbers';
import type {WeightRange} from '../../rules/records/records';
import {compactWeightText} from '../../rules/weights/weightText';
import {ROUND} from '../../theme/sizes';
import {PINNED_GROWTH} from '../../theme/typography';

type RangeBarProps = {range: WeightRange; kg: number | undefined};

const DOT = 18;

/** Where a weight lies within a range. Outside it, the dot rests at that end, in amber. */
const RangeBar = ({range, kg}: RangeBarProps) => {
  const {weightKg, marginKg, unit} = range;
  const palette = usePalette();
  const notation = useNotation(unit);
  const end = (endKg: number) => (
    <AppText type="caption" color="muted" maxFontSizeMultiplier={PINNED_GROWTH}>
      {compactWeightText(endKg, notation)}
    </AppText>
  );
  return (
    <Row>
      {end(weightKg - marginKg)}
      <View style={[styles.track, {backgroundColor: palette.track}]}>
        {kg !== undefined && (
          <View
            style={[
              styles.dot,
              {
                left: `${clamp(50 + (50 * (kg - weightKg)) / marginKg, 0, 100)}%`,
                backgroundColor:
                  positionIn(range, kg) === 'in-range'
                    ? palette.primary
                    : palette.planLine,
              },
            ]}
          />
        )}
      </View>
      {end(weightKg + marginKg)}
    </Row>
  );
};

const styles = StyleSheet.create({
  track: {flex: 1, height: 10, justifyContent: 'center', borderRadius: ROUND},
  dot: {
    position: 'absolute',
    width: DOT,
    height: DOT,
    marginLeft: -DOT / 2,
    borderRadius: ROUND,
  },
});

export default RangeBar;
