import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Figure from '../../components/Figure';
import Tappable from '../../components/forms/Tappable';
import Card from '../../components/layout/Card';
import Row from '../../components/layout/Row';
import BigWeight from '../../components/progress/BigWeight';
import {useNotation} from '../../hooks/useNotation';
import {dayName} from '../../rules/time/dateText';
import {dayOf} from '../../rules/time/days';
import type {WeightSummary} from '../../rules/trend/weightSummary';
import {signedChangeText, weightText} from '../../rules/weights/weightText';
import {counted} from '../../rules/words';
import {useAppSelector} from '../../store/hooks';
import {selectToday} from '../../store/slices/session';
import {PINNED_GROWTH} from '../../theme/typography';
import Sparkline from './Sparkline';

type WeightCardProps = {summary: WeightSummary; onPress: () => void};

const WeightCard = ({
  summary: {latest, trendKg, line, changes},
  onPress,
}: WeightCardProps) => {
  const notation = useNotation();
  const when = dayName(dayOf(latest), useAppSelector(selectToday));
  return (
    <Tappable accessibilityHint="Opens History" onPress={onPress}>
      <Card fill="tintedCard" style={styles.card}>
        <Row style={styles.top}>
          <View style={styles.weight}>
            <AppText type="caption" color="muted">
              {trendKg === null ? 'Latest' : 'Trend'}
            </AppText>
            <BigWeight
              kg={trendKg ?? latest.weightKg}
              notation={notation}
              maxGrowth={PINNED_GROWTH}
            />
            <AppText type="caption" color="muted">
              {trendKg === null
                ? when
                : `${when} · ${weightText(latest.weightKg, notation)}`}
            </AppText>
          </View>
          {line.length > 1 && <Sparkline line={line} />}
        </Row>
        <Row spread>
          {changes.map(({days, kg}) => (
            <Figure
              key={days}
              label={counted(days, 'day')}
              value={signedChangeText(kg, notation)}
            />
          ))}
        </Row>
      </Card>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  card: {gap: 8},
  top: {justifyContent: 'space-between'},
  weight: {flexShrink: 1},
});

export default WeightCard;
