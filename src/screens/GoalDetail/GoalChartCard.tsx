import {View} from 'react-native';
import {Path} from 'react-native-svg';
import Card from '../../components/Card';
import WeightChart from '../../components/chart/WeightChart';
import {useMeasuredWidth} from '../../components/useMeasuredWidth';
import {usePalette} from '../../contexts/ThemeContext';
import {useNotation} from '../../contexts/useNotation';
import {outlinePath} from '../../rules/chart/paths';
import {plotOf} from '../../rules/chart/plot';
import {seriesOfReadings, summarise} from '../../rules/chart/series';
import type {GoalReport} from '../../rules/goalReport';
import {selectWeighInSeries} from '../../store/chartSelectors';
import {useAppSelector} from '../../store/hooks';

type GoalChartCardProps = {report: GoalReport};

const HEIGHT = 170;

const GoalChartCard = ({report: {goal}}: GoalChartCardProps) => {
  const palette = usePalette();
  const notation = useNotation(goal.unit);
  const weighIns = useAppSelector(selectWeighInSeries);
  const [width, onLayout] = useMeasuredWidth();

  const span = {from: goal.startDate, to: goal.targetDate + 1};
  const plan = seriesOfReadings([
    {day: goal.startDate, kg: goal.startWeightKg},
    {day: goal.targetDate, kg: goal.targetWeightKg},
  ]);
  const seen = summarise(weighIns, span);
  const seenKgs = seen ? [weighIns.kgs[seen.low], weighIns.kgs[seen.high]] : [];
  const plot = plotOf(
    {width, height: HEIGHT},
    span,
    [...plan.kgs, ...seenKgs],
    notation,
  );

  return (
    <Card fill="tintedCard">
      <View
        accessible
        role="img"
        aria-label="Chart of your weigh-ins against the plan"
        onLayout={onLayout}>
        <WeightChart plot={plot}>
          <Path
            d={outlinePath(plan, plot)}
            fill="none"
            stroke={palette.planLine}
            strokeWidth={2}
            strokeDasharray={[6, 4]}
          />
        </WeightChart>
      </View>
    </Card>
  );
};

export default GoalChartCard;
