import {useState} from 'react';
import SegmentedSwitch from '../../components/forms/SegmentedSwitch';
import {useNotation} from '../../hooks/useNotation';
import type {ScreenProps} from '../../routes';
import {
  draftOf,
  newDraft,
  restartOf,
  type GoalDraft,
} from '../../rules/editor/goalDraft';
import {keepingDraftOf, newKeepingDraft} from '../../rules/editor/keepingDraft';
import {DEFAULT_PACE} from '../../rules/editor/paces';
import {EMPTY_ENTRY, entryOf} from '../../rules/weights/weightEntry';
import {useAppSelector} from '../../store/hooks';
import {selectWeighInsToDate} from '../../store/progressSelectors';
import {selectGoalReport} from '../../store/slices/goals';
import {selectKeepingReport} from '../../store/slices/keptWeights';
import {selectToday} from '../../store/slices/session';
import GoalForm from './GoalForm';
import KeepingForm from './KeepingForm';
import {useDraft} from './useDraft';

const KINDS = [
  {value: false, label: 'Reach a weight'},
  {value: true, label: 'Keep a weight'},
];

/** Holds both drafts, so that switching between the two kinds loses nothing. */
const GoalEditor = ({route}: ScreenProps<'GoalEditor'>) => {
  const {goalId, backToId, targetDate, keepsGoing = false} = route.params ?? {};
  const today = useAppSelector(selectToday);
  const weighIns = useAppSelector(selectWeighInsToDate);
  const report = useAppSelector(state => selectGoalReport(state, goalId));
  const kept = useAppSelector(
    state => selectKeepingReport(state, goalId)?.kept,
  );
  const backTo = useAppSelector(
    state => selectKeepingReport(state, backToId)?.kept,
  );
  const notation = useNotation(backTo?.unit);
  const [isKeeping, setIsKeeping] = useState(kept !== undefined);

  const reaching = useDraft<GoalDraft>(() => {
    if (!report) {
      const targetWeight = backTo
        ? entryOf(backTo.weightKg, notation)
        : EMPTY_ENTRY;
      return {...newDraft(notation, today, weighIns), targetWeight};
    }
    const end = keepsGoing
      ? {pace: DEFAULT_PACE}
      : {date: targetDate ?? report.goal.targetDate};
    return {
      ...draftOf(report.goal, notation.decimalMark),
      end,
      restart: restartOf(report, weighIns),
    };
  });
  const keeping = useDraft(() =>
    kept
      ? keepingDraftOf(kept, notation.decimalMark)
      : newKeepingDraft(notation, today, weighIns),
  );

  const kindSwitch = !goalId && !backToId && (
    <SegmentedSwitch
      label="Kind of goal"
      options={KINDS}
      chosen={isKeeping}
      onChoose={setIsKeeping}
    />
  );
  return isKeeping ? (
    <KeepingForm {...keeping} edited={kept}>
      {kindSwitch}
    </KeepingForm>
  ) : (
    <GoalForm {...reaching} edited={report} keepsGoing={keepsGoing}>
      {kindSwitch}
    </GoalForm>
  );
};

export default GoalEditor;
