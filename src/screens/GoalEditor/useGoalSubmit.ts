import {useState} from 'react';
import {announce} from '../../contexts/announce';
import {useDevice} from '../../contexts/DeviceContext';
import {useAsk} from '../../contexts/DialogContext';
import {momentNow} from '../../device/Clock';
import {
  choicesOf,
  draftProblems,
  problemSummary,
  restartProblems,
  type DraftProblems,
} from '../../rules/editor/draftProblems';
import type {GoalDraft} from '../../rules/editor/goalDraft';
import type {GoalReport} from '../../rules/goals/goalReport';
import {pastChanges, type PastChanges} from '../../rules/goals/pastChanges';
import {
  changeFromStart,
  changeFromToday,
  haveTermsChanged,
  needsNewLine,
  type GoalChoices,
} from '../../rules/goals/planChanges';
import {counted} from '../../rules/words';
import {useAppSelector} from '../../store/hooks';
import {selectWeighIns} from '../../store/slices/weighIns';
import {createGoal, updateGoal} from '../../tasks/goals';
import {useSaveAndLeave} from './useSaveAndLeave';

type Form = {
  draft: GoalDraft;
  edited: GoalReport | undefined;
  keepsGoing: boolean;
  hasChanges: boolean;
  onRefused: () => void;
};

const resultsText = ({results}: PastChanges): string =>
  results > 0 ? counted(results, 'past result') : 'past targets, but no result';

/** What stops an edit from applying from today. A goal that is under way may keep a target it has met. */
const replanProblems = (
  draft: GoalDraft,
  edited: GoalReport | undefined,
): DraftProblems => {
  const plan = choicesOf(draft);
  if (!plan || !edited || !draft.restart || !needsNewLine(edited.goal, plan)) {
    return {};
  }
  const problems = restartProblems(plan, draft.restart, draft);
  const keepsTarget =
    plan.targetWeightKg === edited.goal.targetWeightKg &&
    edited.standing.kind !== 'ended';
  return keepsTarget ? {...problems, targetWeight: null} : problems;
};

/** Checks the form and saves it, asking first if that would change the goal's past. */
export const useGoalSubmit = ({
  draft,
  edited,
  keepsGoing,
  hasChanges,
  onRefused,
}: Form): {problems: DraftProblems; submit: () => void} => {
  const ask = useAsk();
  const {clock} = useDevice();
  const weighIns = useAppSelector(selectWeighIns);
  const {saveNew, saveEdit} = useSaveAndLeave(hasChanges);
  // Typed fields keep quiet until a try at saving is refused.
  const [refused, setRefused] = useState<'form' | 'replan'>();
  const problems = {
    form: draftProblems(draft),
    replan: {...draftProblems(draft), ...replanProblems(draft, edited)},
  };

  const passes = (check: 'form' | 'replan'): boolean => {
    const summary = problemSummary(problems[check]);
    if (summary) {
      setRefused(check);
      announce(summary);
      onRefused();
    }
    return !summary;
  };

  const submitEdit = (report: GoalReport, choices: GoalChoices): void => {
    const fromStart = changeFromStart(report.goal, choices);
    const fromToday = changeFromToday(report.goal, choices, momentNow(clock));
    const rewrite = {
      label: 'From the start',
      onPress: () => saveEdit(updateGoal(fromStart)),
    };
    const replan = {
      label: 'From today',
      onPress: () => passes('replan') && saveEdit(updateGoal(fromToday)),
    };
    const lost = pastChanges(report, fromStart, weighIns);
    if (keepsGoing) {
      replan.onPress();
    } else if (!lost.isAny) {
      rewrite.onPress();
    } else if (!haveTermsChanged(report.goal, choices)) {
      ask({
        title: `This changes ${resultsText(lost)}`,
        message: 'Your weigh-ins stay as they are.',
        choices: [rewrite],
      });
    } else {
      const lostAnyway = pastChanges(report, fromToday, weighIns);
      const today = lostAnyway.isAny
        ? `From today, only the new start reaches back, and changes ${resultsText(lostAnyway)}`
        : 'From today keeps your past results';
      ask({
        title: 'Change the plan from when?',
        message: `${today}. From the start is for a mistyped plan, and changes ${resultsText(lost)}.`,
        choices: [replan, rewrite],
      });
    }
  };

  const {startDate, targetDate} = problems.form;
  return {
    problems: refused ? problems[refused] : {startDate, targetDate},
    submit: () => {
      const choices = passes('form') && choicesOf(draft);
      if (choices && edited) {
        submitEdit(edited, choices);
      } else if (choices) {
        saveNew(id => createGoal(id, choices));
      }
    },
  };
};
