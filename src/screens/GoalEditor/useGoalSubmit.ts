import {useState} from 'react';
import {announce} from '../../contexts/announce';
import {useDevice} from '../../contexts/DeviceContext';
import {useAsk} from '../../contexts/DialogContext';
import {momentNow} from '../../device/Clock';
import {
  choicesOf,
  draftProblems,
  problemSummary,
  type DraftProblems,
} from '../../rules/editor/draftProblems';
import type {GoalDraft} from '../../rules/editor/goalDraft';
import {
  currentLegOf,
  planEditOf,
  type PlanEdit,
} from '../../rules/editor/planEdit';
import type {GoalReport} from '../../rules/goals/goalReport';
import type {Leg} from '../../rules/goals/legs';
import {pastChanges, type PastChanges} from '../../rules/goals/pastChanges';
import {haveTermsChanged, newGoal} from '../../rules/goals/planChanges';
import type {Goal} from '../../rules/records/records';
import {dayOf} from '../../rules/time/days';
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

type Submission = {
  problems: DraftProblems;
  /** The line that saving would give, unless the user then chooses "From the start". */
  leg: Leg | null;
  submit: () => void;
};

const whenMessage = (
  lostFromToday: PastChanges,
  lostFromStart: PastChanges,
): string => {
  const fromToday = lostFromToday.isAny
    ? `From today, only the new start reaches back, and changes ${resultsText(lostFromToday)}`
    : 'From today keeps your past results';
  return `${fromToday}. From the start is for a mistyped plan, and changes ${resultsText(lostFromStart)}.`;
};

/** Checks the form and saves it, asking first if that would change the goal's past. */
export const useGoalSubmit = ({
  draft,
  edited,
  keepsGoing,
  hasChanges,
  onRefused,
}: Form): Submission => {
  const ask = useAsk();
  const now = momentNow(useDevice().clock);
  const weighIns = useAppSelector(selectWeighIns);
  const {saveNew, saveEdit} = useSaveAndLeave(hasChanges);
  // Typed fields keep quiet until a try at saving is refused.
  const [refused, setRefused] = useState<'form' | 'replan' | null>(
    keepsGoing ? 'replan' : null,
  );
  const choices = choicesOf(draft);
  const edit = edited && planEditOf(edited, draft, weighIns, now);
  const form = draftProblems(draft);
  const problems = {form, replan: edit?.replanProblems ?? form};

  const passes = (check: 'form' | 'replan'): boolean => {
    const summary = problemSummary(problems[check]);
    if (summary) {
      setRefused(check);
      announce(summary);
      onRefused();
    }
    return !summary;
  };

  const submitEdit = (
    report: GoalReport,
    {fromStart, fromToday, lost}: PlanEdit,
  ): void => {
    const rewrite = {
      label: 'From the start',
      onPress: () => saveEdit(updateGoal(fromStart)),
    };
    const replan = {
      label: 'From today',
      onPress: () => passes('replan') && saveEdit(updateGoal(fromToday)),
    };
    if (keepsGoing) {
      replan.onPress();
    } else if (!lost.isAny) {
      rewrite.onPress();
    } else if (haveTermsChanged(report.goal, fromStart)) {
      const message = whenMessage(
        pastChanges(report, fromToday, weighIns),
        lost,
      );
      ask({
        title: 'Change the plan from when?',
        message,
        choices: [replan, rewrite],
      });
    } else {
      ask({title: `This changes ${resultsText(lost)}`, choices: [rewrite]});
    }
  };

  const goalToPreview = (): Goal | null => {
    if (!edit) {
      return choices && newGoal('', choices, now.takenAt);
    }
    const isReplan = edit.lost.isAny || keepsGoing;
    const replanned = problemSummary(edit.replanProblems)
      ? null
      : edit.fromToday;
    return isReplan ? replanned : edit.fromStart;
  };

  const previewed = goalToPreview();
  const {startDate, targetDate} = problems.form;
  return {
    problems: refused ? problems[refused] : {startDate, targetDate},
    leg: previewed && currentLegOf(previewed, weighIns, dayOf(now)),
    submit: () => {
      if (edit) {
        submitEdit(edited, edit);
      } else if (passes('form') && choices) {
        saveNew(id => createGoal(id, choices));
      }
    },
  };
};
