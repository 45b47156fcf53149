import Notice from '../../components/feedback/Notice';
import {trendIcon} from '../../components/trendIcon';
import {bmiText, isUnderweight} from '../../rules/body/height';
import {planOf, type GoalDraft} from '../../rules/goals/goalDraft';
import {plannedWeeklyKg} from '../../rules/goals/plan';
import {isFastPlan, planDetail, planHeadline} from '../../rules/goals/planText';
import {useAppSelector} from '../../store/hooks';

type PlanPreviewProps = {draft: GoalDraft};

const PlanPreview = ({draft}: PlanPreviewProps) => {
  const heightCm = useAppSelector(state => state.settings.heightCm);
  const plan = planOf(draft);
  if (!plan) {
    return null;
  }
  return (
    <>
      <Notice
        icon={trendIcon(plannedWeeklyKg(plan))}
        title={planHeadline(plan, draft)}
        message={planDetail(plan, draft)}
      />
      {isFastPlan(plan) && (
        <Notice
          icon="leaf-outline"
          tone="caution"
          title="That is a quick pace"
          message="It is more than 1.5% of your weight a week. A later date may be easier to keep to."
        />
      )}
      {heightCm !== null && isUnderweight(plan.targetWeightKg, heightCm) && (
        <Notice
          icon="leaf-outline"
          tone="caution"
          title="That target is light for your height"
          message={`It is a BMI of ${bmiText(plan.targetWeightKg, heightCm, draft.decimalMark)}, below the usual healthy range. It may be worth talking it over with a doctor.`}
        />
      )}
    </>
  );
};

export default PlanPreview;
