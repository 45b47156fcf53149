import {StyleSheet} from 'react-native';
import Card from '../../components/layout/Card';
import TitledText from '../../components/TitledText';
import {useNotation} from '../../hooks/useNotation';
import type {GoalReport} from '../../rules/goals/goalReport';
import type {Outlook} from '../../rules/trend/outlook';
import {outlookText} from '../../rules/trend/outlookText';
import {useAppSelector} from '../../store/hooks';
import {selectToday} from '../../store/slices/session';
import GoalChart from './GoalChart';

/** A goal that isn't under way has no outlook. */
type GoalChartCardProps = {report: GoalReport; outlook: Outlook | null};

const GoalChartCard = ({report, outlook}: GoalChartCardProps) => {
  const {goal} = report;
  const notation = useNotation(goal.unit);
  const today = useAppSelector(selectToday);
  const text = outlook && outlookText(outlook, report, today, notation);
  return (
    <Card fill="tintedCard" style={styles.card}>
      {text && <TitledText title={text.title} captions={text.lines} />}
      <GoalChart
        report={report}
        band={outlook?.kind === 'known' ? outlook.likely?.band : undefined}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {paddingBottom: 8},
});

export default GoalChartCard;
