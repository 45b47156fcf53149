import {useEffect, useRef, useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import Pill from '../../components/forms/Pill';
import {useDevice} from '../../contexts/DeviceContext';
import {weightsAround} from '../../rules/weighIns/nearbyWeights';
import {
  amountText,
  weightText,
  type Notation,
} from '../../rules/weights/weightText';
import {spoken} from '../../rules/words';
import {useAppSelector} from '../../store/hooks';
import type {RootState} from '../../store/rootReducer';
import {selectWeighInsToDate} from '../../store/weighInResults';
import {GUTTER} from '../../theme/sizes';

type NearbyStripProps = {
  /** By default, the last weight known. */
  aroundKg: number | undefined;
  chosenKg: number | null;
  notation: Notation;
  onChoose: (kg: number) => void;
};

const selectLastKnownKg = (state: RootState): number | undefined =>
  selectWeighInsToDate(state).at(-1)?.weightKg ??
  state.goals.at(-1)?.startWeightKg;

const NearbyStrip = ({
  aroundKg,
  chosenKg,
  notation,
  onChoose,
}: NearbyStripProps) => {
  const {hapticTick} = useDevice();
  const lastKnownKg = useAppSelector(selectLastKnownKg);
  const strip = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  useEffect(() => {
    strip.current?.scrollTo({x: (contentWidth - width) / 2, animated: false});
  }, [width, contentWidth]);

  const middleKg = aroundKg ?? lastKnownKg;
  if (middleKg === undefined) {
    return null;
  }
  const labelOf = (kg: number): string =>
    (notation.unit === 'st' ? weightText : amountText)(kg, notation);

  return (
    <ScrollView
      ref={strip}
      horizontal
      role="radiogroup"
      aria-label="Nearby weights"
      // For a screen reader, the number keys do the same job in far fewer stops.
      accessibilityElementsHidden
      importantForAccessibility="no-hide-descendants"
      showsHorizontalScrollIndicator={false}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      onContentSizeChange={newWidth => setContentWidth(newWidth)}
      style={styles.strip}
      contentContainerStyle={styles.pills}>
      {weightsAround(middleKg, notation.unit).map(kg => (
        <Pill
          key={kg}
          option={{
            value: kg,
            label: labelOf(kg),
            spokenLabel: spoken(weightText(kg, notation)),
          }}
          isChosen={chosenKg !== null && labelOf(chosenKg) === labelOf(kg)}
          onPress={() => {
            hapticTick();
            onChoose(kg);
          }}
        />
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  strip: {flexGrow: 0, marginHorizontal: -GUTTER, marginVertical: -4},
  pills: {gap: 8, paddingHorizontal: GUTTER, paddingVertical: 4},
});

export default NearbyStrip;
