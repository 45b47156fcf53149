import {useNavigation} from '@react-navigation/native';
import {useRef, type PropsWithChildren} from 'react';
import {ScrollView} from 'react-native';
import Button from '../../components/forms/Button';
import Page from '../../components/layout/Page';
import ScrollBody from '../../components/layout/ScrollBody';
import SheetHeader from '../../components/layout/SheetHeader';
import type {GoalDraft} from '../../rules/editor/goalDraft';
import type {GoalReport} from '../../rules/goals/goalReport';
import CheckpointFields from './CheckpointFields';
import DateFields from './DateFields';
import NameField from './NameField';
import PlanPreview from './PlanPreview';
import type {DraftState} from './useDraft';
import {useGoalSubmit} from './useGoalSubmit';
import WeightFields from './WeightFields';

/** Children come above the fields. */
type GoalFormProps = PropsWithChildren<
  DraftState<GoalDraft> & {edited: GoalReport | undefined; keepsGoing: boolean}
>;

const GoalForm = ({change, children, ...form}: GoalFormProps) => {
  const {draft, edited, keepsGoing} = form;
  const navigation = useNavigation();
  const scroller = useRef<ScrollView>(null);
  const {problems, leg, submit} = useGoalSubmit({
    ...form,
    onRefused: () => scroller.current?.scrollTo({y: 0}),
  });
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
      <ScrollBody ref={scroller}>
        {children}
        <WeightFields
          draft={draft}
          problems={problems}
          isNew={!edited}
          onChange={change}
        />
        <DateFields draft={draft} problems={problems} onChange={change} />
        {leg && <PlanPreview draft={draft} leg={leg} />}
        <CheckpointFields draft={draft} onChange={change} />
        <NameField draft={draft} onChange={change} />
      </ScrollBody>
    </Page>
  );
};

export default GoalForm;
