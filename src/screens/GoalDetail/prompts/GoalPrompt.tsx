import Notice from '../../../components/feedback/Notice';
import {needsQuickPace, type GoalReport} from '../../../rules/goals/goalReport';
import {wouldNearbyDaysHelp} from '../../../rules/goals/nearbyDays';
import {allowsNearbyDays} from '../../../rules/goals/schedule';
import type {Outlook} from '../../../rules/trend/outlook';
import {useBreakChoice} from '../useBreakChoice';
import {useKeepChoice} from '../useKeepChoice';
import ArchivedNotice from './ArchivedNotice';
import GeneralPrompt from './GeneralPrompt';
import NearbyDaysOffer from './NearbyDaysOffer';
import WaysOut from './WaysOut';

type GoalPromptProps = {report: GoalReport; outlook: Outlook | null};

/** The one prompt that matters most now. */
const GoalPrompt = ({report, outlook}: GoalPromptProps) => {
  const {goal, standing, checkpoints, legs, weighIns} = report;
  const keepChoice = useKeepChoice(report);
  const breakChoice = useBreakChoice(goal);

  if (goal.archived) {
    return <ArchivedNotice goal={goal} />;
  }
  if (standing.kind === 'reached') {
    return (
      <Notice
        icon="trophy-outline"
        title={
          report.figures.toGoKg > 0
            ? 'Staying there is the harder half'
            : 'You made it. Well done!'
        }
        message="A range around your target shows early if you drift, and offers a way back."
        choices={[keepChoice]}
      />
    );
  }
  if (standing.kind === 'on-break') {
    return (
      <Notice
        icon="cafe-outline"
        title="No checkpoints until you are back"
        message="Weigh in on the day you return, and the plan picks up from there."
        choices={breakChoice}
      />
    );
  }
  if (standing.kind === 'behind' || needsQuickPace(report)) {
    return <WaysOut report={report} outlook={outlook} />;
  }
  if (
    !goal.nearbyDaysOffered &&
    allowsNearbyDays(goal.frequency) &&
    wouldNearbyDaysHelp(checkpoints, legs, weighIns)
  ) {
    return <NearbyDaysOffer goal={goal} />;
  }
  return <GeneralPrompt reminderOffer="A reminder on checkpoint days?" />;
};

export default GoalPrompt;
