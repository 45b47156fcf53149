import {useRef, useState} from 'react';
import type {ScrollView} from 'react-native';
import Button from '../../components/forms/Button';
import Page from '../../components/layout/Page';
import ScrollBody from '../../components/layout/ScrollBody';
import SheetHeader from '../../components/layout/SheetHeader';
import {announce} from '../../contexts/announce';
import {useNotation} from '../../hooks/useNotation';
import type {ScreenProps} from '../../routes';
import {
  choicesOf,
  draftOf,
  newDraft,
  problemSummary,
} from '../../rules/goals/goalDraft';
import {useAppSelector} from '../../store/hooks';
import {selectGoalReport} from '../../store/slices/goals';
import {selectToday} from '../../store/slices/session';
import {selectWeighIns} from '../../store/slices/weighIns';
import GoalForm from './GoalForm';
import PlanPreview from './PlanPreview';
import {useSaveGoal} from './useSaveGoal';

const GoalEditor = ({navigation, route}: ScreenProps<'GoalEditor'>) => {
  const notation = useNotation();
  const today = useAppSelector(selectToday);
  const weighIns = useAppSelector(selectWeighIns);
  const edited = useAppSelector(state =>
    selectGoalReport(state, route.params?.goalId),
  );

  const [firstDraft] = useState(() =>
    edited
      ? draftOf(edited.goal, notation.decimalMark)
      : newDraft(notation, today, weighIns),
  );
  const targetDate = route.params?.targetDate;
  const [draft, setDraft] = useState(
    targetDate ? {...firstDraft, targetDate} : firstDraft,
  );
  const [hasTriedToSave, setHasTriedToSave] = useState(false);
  const form = useRef<ScrollView>(null);
  const saveGoal = useSaveGoal(
    edited,
    JSON.stringify(draft) !== JSON.stringify(firstDraft),
  );

  const submit = (): void => {
    const choices = choicesOf(draft);
    if (choices) {
      saveGoal(choices);
    } else {
      setHasTriedToSave(true);
      form.current?.scrollTo({y: 0});
      announce(problemSummary(draft));
    }
  };

  return (
    <Page
      header={
        <SheetHeader
          title={edited ? 'Edit goal' : 'New goal'}
          onClose={navigation.goBack}
        />
      }
      footer={<Button label="Save" onPress={submit} />}>
      <ScrollBody ref={form}>
        <GoalForm
          draft={draft}
          showsProblems={hasTriedToSave}
          onChange={changes => setDraft(old => ({...old, ...changes}))}
        />
        <PlanPreview draft={draft} />
      </ScrollBody>
    </Page>
  );
};

export default GoalEditor;
