import {useEffect, useRef, useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {weightsAround} from '../../rules/weighIns/nearbyWeights';
import type {Pad} from '../../rules/weights/weightPad';
import {shownTenths} from '../../rules/weights/weights';
import type {Notation} from '../../rules/weights/weightText';
import {useAppSelector} from '../../store/hooks';
import {selectWeighInsToDate} from '../../store/progressSelectors';
import type {RootState} from '../../store/rootReducer';
import {GUTTER} from '../../theme/sizes';
import NearbyPill from './NearbyPill';

type NearbyStripProps = {
  /** By default, the last weight known. */
  aroundKg: number | undefined;
  chosenKg: number | null;
  notation: Notation;
  onChange: (pad: Pad) => void;
};

const selectLastKnownKg = (state: RootState): number | undefined =>
  selectWeighInsToDate(state).at(-1)?.weightKg ??
  state.goals.at(-1)?.startWeightKg;

const NearbyStrip = ({
  aroundKg,
  chosenKg,
  notation,
  onChange,
}: NearbyStripProps) => {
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
  const chosenTenths = chosenKg && shownTenths(chosenKg, notation.unit);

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
        <NearbyPill
          key={kg}
          kg={kg}
          notation={notation}
          isChosen={shownTenths(kg, notation.unit) === chosenTenths}
          onChange={onChange}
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
