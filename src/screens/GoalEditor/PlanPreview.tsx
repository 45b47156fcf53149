import Notice from '../../components/feedback/Notice';
import {trendIcon} from '../../components/trendIcon';
import {bmiText, isUnderweight} from '../../rules/body/height';
import {choicesOf} from '../../rules/editor/draftProblems';
import type {GoalDraft} from '../../rules/editor/goalDraft';
import {paceLabel} from '../../rules/editor/paces';
import type {GoalReport} from '../../rules/goals/goalReport';
import {plannedWeeklyKg, type Leg} from '../../rules/goals/legs';
import {isQuickPace, QUICK_PACE_TEXT} from '../../rules/goals/pace';
import {needsNewLine} from '../../rules/goals/planChanges';
import {planDetail, planHeadline} from '../../rules/goals/planText';
import {lastOf} from '../../rules/lists';
import type {Plan} from '../../rules/records/records';
import {smallUnit} from '../../rules/weights/weightText';
import {useAppSelector} from '../../store/hooks';

type PlanPreviewProps = {draft: GoalDraft; edited: GoalReport | undefined};

/** The line that the checkpoints ahead would follow. */
const legAhead = (
  plan: Plan,
  {restart}: GoalDraft,
  edited: GoalReport | undefined,
): Leg => {
  const kept = edited && lastOf(edited.legs).origin;
  const later = edited && needsNewLine(edited.goal, plan) ? restart : kept;
  const isRestarted =
    later &&
    later.day > Math.max(plan.startDate, edited?.goal.startDate ?? 0) &&
    later.day < plan.targetDate;
  const origin = isRestarted
    ? later
    : {day: plan.startDate, kg: plan.startWeightKg};
  return {...plan, origin, after: origin.day, through: plan.targetDate};
};

const PlanPreview = ({draft, edited}: PlanPreviewProps) => {
  const heightCm = useAppSelector(state => state.settings.heightCm);
  const plan = choicesOf(draft);
  if (!plan) {
    return null;
  }
  const leg = legAhead(plan, draft, edited);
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
