import {useRef, useState} from 'react';
import {ScrollView} from 'react-native';
import Button from '../../components/forms/Button';
import Page from '../../components/layout/Page';
import ScrollBody from '../../components/layout/ScrollBody';
import SheetHeader from '../../components/layout/SheetHeader';
import {useNotation} from '../../hooks/useNotation';
import type {ScreenProps} from '../../routes';
import {
  draftOf,
  newDraft,
  restartOf,
  type GoalDraft,
} from '../../rules/editor/goalDraft';
import {DEFAULT_PACE} from '../../rules/editor/paces';
import {useAppSelector} from '../../store/hooks';
import {selectWeighInsToDate} from '../../store/progressSelectors';
import {selectGoalReport} from '../../store/slices/goals';
import {selectToday} from '../../store/slices/session';
import CheckpointFields from './CheckpointFields';
import DateFields from './DateFields';
import NameField from './NameField';
import PlanPreview from './PlanPreview';
import {useGoalSubmit} from './useGoalSubmit';
import WeightFields from './WeightFields';

const GoalEditor = ({navigation, route}: ScreenProps<'GoalEditor'>) => {
  const {goalId, targetDate, keepsGoing = false} = route.params ?? {};
  const notation = useNotation();
  const today = useAppSelector(selectToday);
  const weighIns = useAppSelector(selectWeighInsToDate);
  const edited = useAppSelector(state => selectGoalReport(state, goalId));

  const [firstDraft] = useState<GoalDraft>(() => {
    if (!edited) {
      return newDraft(notation, today, weighIns);
    }
    const stored = draftOf(edited.goal, notation.decimalMark);
    const end = keepsGoing
      ? {pace: DEFAULT_PACE}
      : {date: targetDate ?? edited.goal.targetDate};
    return {...stored, end, restart: restartOf(edited, weighIns)};
  });
  const [draft, setDraft] = useState(firstDraft);
  const form = useRef<ScrollView>(null);
  const {problems, submit} = useGoalSubmit({
    draft,
    edited,
    keepsGoing,
    hasChanges: JSON.stringify(draft) !== JSON.stringify(firstDraft),
    onRefused: () => form.current?.scrollTo({y: 0}),
  });

  const change = (changes: Partial<GoalDraft>): void =>
    setDraft(old => ({...old, ...changes}));
  const editTitle = keepsGoing ? 'Keep going' : 'Edit goal';

  return (
    <Page
      header={
        <SheetHeader
          title={edited ? editTitle : 'New goal'}
          onClose={navigation.goBack}
        />
      }
      footer={<Button label="Save" onPress={submit} />}>
      <ScrollBody ref={form}>
        <WeightFields
          draft={draft}
          problems={problems}
          isNew={!edited}
          onChange={change}
        />
        <DateFields draft={draft} problems={problems} onChange={change} />
        <PlanPreview draft={draft} edited={edited} />
        <CheckpointFields draft={draft} onChange={change} />
        <NameField draft={draft} onChange={change} />
      </ScrollBody>
    </Page>
  );
};

export default GoalEditor;
