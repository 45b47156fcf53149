import Notice from '../../components/Notice';
import {trendIcon} from '../../components/trendIcon';
import {planOf, type GoalDraft} from '../../rules/goalDraft';
import {plannedWeeklyKg} from '../../rules/plan';
import {isFastPlan, planDetail, planHeadline} from '../../rules/planText';

type PlanPreviewProps = {draft: GoalDraft};

const PlanPreview = ({draft}: PlanPreviewProps) => {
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
    </>
  );
};

export default PlanPreview;
