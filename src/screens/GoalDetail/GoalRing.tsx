import {Fragment} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import {useDevice} from '../../contexts/DeviceContext';
import {useBreakpoints} from '../../hooks/useBreakpoints';
import {useNotation} from '../../hooks/useNotation';
import type {GoalReport} from '../../rules/goals/goalReport';
import {momentName} from '../../rules/time/dateText';
import {weightParts, weightText} from '../../rules/weights/weightText';
import {spoken} from '../../rules/words';
import {useAppSelector} from '../../store/hooks';
import {selectToday} from '../../store/slices/session';
import Confetti from './Confetti';
import Ring from './Ring';

type GoalRingProps = {report: GoalReport};

const SIZE = 192;

/** The ring and its text grow only as far as a small phone's width allows. */
const MOST_GROWTH = 1.4;

const GoalRing = ({report: {goal, figures, standing}}: GoalRingProps) => {
  const {percent, currentKg, latest} = figures;
  const notation = useNotation(goal.unit);
  const today = useAppSelector(selectToday);
  const {uses24Hours} = useDevice().region;
  const growth = useBreakpoints().hasLargeText ? MOST_GROWTH : 1;
  const capped = {maxFontSizeMultiplier: growth};
  const when = latest ? momentName(latest, today, uses24Hours) : 'Start weight';

  return (
    <Ring percent={percent} size={SIZE * growth}>
      <AppText type="heading" color="primary" {...capped}>
        {`${percent}%`}
      </AppText>
      <View
        accessible
        role="group"
        aria-label={spoken(weightText(currentKg, notation))}
        style={styles.weight}>
        {weightParts(currentKg, notation).map(({digits, unit}) => (
          <Fragment key={unit}>
            <AppText type={goal.unit === 'st' ? 'title' : 'ring'} {...capped}>
              {digits}
            </AppText>
            <AppText {...capped}>{` ${unit} `}</AppText>
          </Fragment>
        ))}
      </View>
      <AppText
        type="caption"
        color="muted"
        centered
        style={styles.when}
        {...capped}>
        {when}
      </AppText>
      {standing.kind === 'reached' && <Confetti />}
    </Ring>
  );
};

const styles = StyleSheet.create({
  weight: {flexDirection: 'row', alignItems: 'baseline'},
  when: {maxWidth: '66%'},
});

export default GoalRing;
