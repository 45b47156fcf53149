import {useNavigation} from '@react-navigation/native';
import Notice from '../../components/feedback/Notice';
import {useNotation} from '../../hooks/useNotation';
import type {Navigation} from '../../routes';
import type {KeepingReport} from '../../rules/keeping/keepingReport';
import {roundWeightText} from '../../rules/weights/weightText';
import {useAppSelector} from '../../store/hooks';
import type {RootState} from '../../store/rootReducer';
import {selectActiveReports} from '../../store/slices/goals';
import ArchivedNotice from '../GoalDetail/prompts/ArchivedNotice';
import GeneralPrompt from '../GoalDetail/prompts/GeneralPrompt';

type KeepingPromptProps = {report: KeepingReport};

const selectHasGoalUnderWay = (state: RootState): boolean =>
  selectActiveReports(state).some(
    ({standing}) => standing.kind !== 'ended' && standing.kind !== 'reached',
  );

/** The one prompt that matters most now. */
const KeepingPrompt = ({
  report: {kept, status, needsGoalBack},
}: KeepingPromptProps) => {
  const navigation = useNavigation<Navigation>();
  const weight = roundWeightText(kept.weightKg, useNotation(kept.unit));
  const hasGoal = useAppSelector(selectHasGoalUnderWay);
  if (kept.archived) {
    return <ArchivedNotice goal={kept} />;
  }
  if (!needsGoalBack || hasGoal) {
    return <GeneralPrompt reminderOffer="A reminder once a week?" />;
  }
  return (
    <Notice
      icon="return-down-back"
      title={`A week ${status} your range`}
      message="A small goal now is easier than a big one later."
      choices={[
        {
          label: `Set a goal back to ${weight}`,
          onPress: () => navigation.navigate('GoalEditor', {backToId: kept.id}),
        },
      ]}
    />
  );
};

export default KeepingPrompt;
