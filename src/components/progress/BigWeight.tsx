import {Fragment} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  weightParts,
  weightText,
  type Notation,
} from '../../rules/weights/weightText';
import {spoken} from '../../rules/words';
import AppText from '../AppText';

type BigWeightProps = {kg: number; notation: Notation; maxGrowth: number};

/** A weight in large digits, with its unit small beside them. */
const BigWeight = ({kg, notation, maxGrowth}: BigWeightProps) => (
  <View
    accessible
    role="group"
    aria-label={spoken(weightText(kg, notation))}
    style={styles.weight}>
    {weightParts(kg, notation).map(({digits, unit}) => (
      <Fragment key={unit}>
        <AppText
          type={notation.unit === 'st' ? 'title' : 'ring'}
          maxFontSizeMultiplier={maxGrowth}>
          {digits}
        </AppText>
        <AppText maxFontSizeMultiplier={maxGrowth}>{` ${unit} `}</AppText>
      </Fragment>
    ))}
  </View>
);

const styles = StyleSheet.create({
  weight: {flexDirection: 'row', alignItems: 'baseline'},
});

export default BigWeight;
