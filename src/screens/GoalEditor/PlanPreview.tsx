import Notice from '../../components/feedback/Notice';
import {trendIcon} from '../../components/trendIcon';
import {bmiText, isUnderweight} from '../../rules/body/height';
import type {GoalDraft} from '../../rules/editor/goalDraft';
import {paceLabel} from '../../rules/editor/paces';
import {plannedWeeklyKg, type Leg} from '../../rules/goals/legs';
import {isQuickPace, QUICK_PACE_TEXT} from '../../rules/goals/pace';
import {planDetail, planHeadline} from '../../rules/goals/planText';
import {smallUnit} from '../../rules/weights/weightText';
import {useAppSelector} from '../../store/hooks';

type PlanPreviewProps = {draft: GoalDraft; leg: Leg};

const PlanPreview = ({draft, leg}: PlanPreviewProps) => {
  const heightCm = useAppSelector(state => state.settings.heightCm);
  const chosenPace =
    'pace' in draft.end
      ? `${paceLabel(draft.end.pace, draft)} ${smallUnit(draft.unit)}`
      : undefined;
  return (
    <>
      <Notice
        icon={trendIcon(plannedWeeklyKg(leg))}
        title={planHeadline(leg, draft, chosenPace)}
        message={planDetail(leg, draft)}
      />
      {isQuickPace(plannedWeeklyKg(leg), leg.origin.kg) && (
        <Notice icon="leaf-outline" tone="caution" {...QUICK_PACE_TEXT} />
      )}
      {heightCm !== null && isUnderweight(leg.targetWeightKg, heightCm) && (
        <Notice
          icon="leaf-outline"
          tone="caution"
          title="That target is light for your height"
          message={`It is a BMI of ${bmiText(leg.targetWeightKg, heightCm, draft.decimalMark)}, below the usual healthy range. It may be worth talking it over with a doctor.`}
        />
      )}
    </>
  );
};

export default PlanPreview;
