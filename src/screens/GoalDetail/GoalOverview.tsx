import {useMemo} from 'react';
import StandingChip from '../../components/feedback/StandingChip';
import StatusLine from '../../components/feedback/StatusLine';
import WeightRing from '../../components/progress/WeightRing';
import {useNotation} from '../../hooks/useNotation';
import type {GoalReport} from '../../rules/goals/goalReport';
import {progressText} from '../../rules/goals/progressText';
import {standingReason} from '../../rules/goals/standingText';
import {outlookOf} from '../../rules/trend/outlook';
import {useAppSelector} from '../../store/hooks';
import {selectToday} from '../../store/slices/session';
import {selectWeighIns} from '../../store/slices/weighIns';
import Confetti from './Confetti';
import GoalChartCard from './GoalChartCard';
import GoalTiles from './GoalTiles';
import MilestonesLink from './MilestonesLink';
import GoalPrompt from './prompts/GoalPrompt';

type GoalOverviewProps = {report: GoalReport};

const GoalOverview = ({report}: GoalOverviewProps) => {
  const {goal, figures, standing} = report;
  const notation = useNotation(goal.unit);
  const today = useAppSelector(selectToday);
  const weighIns = useAppSelector(selectWeighIns);
  const outlook = useMemo(
    () => outlookOf(report, weighIns),
    [report, weighIns],
  );

  return (
    <>
      <WeightRing
        percent={figures.percent}
        title={`${figures.percent}%`}
        kg={figures.currentKg}
        notation={notation}
        caption={progressText(report, notation)}>
        {figures.reachedOn === today && <Confetti />}
      </WeightRing>
      <StatusLine reason={standingReason(report, today, notation)}>
        <StandingChip standing={standing} />
      </StatusLine>
      <GoalTiles report={report} />
      <GoalPrompt report={report} outlook={outlook} />
      <GoalChartCard report={report} outlook={outlook} />
      <MilestonesLink report={report} />
    </>
  );
};

export default GoalOverview;
