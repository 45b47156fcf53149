import DateField from '../../components/forms/DateField';
import Field from '../../components/forms/Field';
import Input from '../../components/forms/Input';
import OptionPills from '../../components/forms/OptionPills';
import type {Option} from '../../components/forms/Pill';
import SegmentedSwitch from '../../components/forms/SegmentedSwitch';
import SwitchRow from '../../components/forms/SwitchRow';
import {UNIT_OPTIONS} from '../../components/forms/unitOptions';
import Columns from '../../components/layout/Columns';
import RowGroup from '../../components/layout/RowGroup';
import {useBreakpoints} from '../../hooks/useBreakpoints';
import {
  draftInUnit,
  draftProblems,
  withStartDate,
  type GoalDraft,
} from '../../rules/goals/goalDraft';
import {LONGEST_NAME, type Frequency} from '../../rules/records/records';
import {useAppSelector} from '../../store/hooks';
import {selectWeighIns} from '../../store/slices/weighIns';
import HealthHistoryLink from './HealthHistoryLink';
import WeightField from './WeightField';

type GoalFormProps = {
  draft: GoalDraft;
  /** Typed fields keep quiet until the first try at saving. */
  showsProblems: boolean;
  onChange: (changes: Partial<GoalDraft>) => void;
};

const FREQUENCY_OPTIONS: Option<Frequency>[] = [
  {value: 'daily', label: 'Daily'},
  {value: '3d', label: 'Every 3 days'},
  {value: 'weekly', label: 'Weekly'},
  {value: '2w', label: 'Fortnightly'},
  {value: 'monthly', label: 'Monthly'},
];

const WIDTH_FOR_STONE_BESIDE_DATE = 385;

const GoalForm = ({draft, showsProblems, onChange}: GoalFormProps) => {
  const {hasLargeText, width} = useBreakpoints();
  const isStacked =
    hasLargeText ||
    (draft.unit === 'st' && width < WIDTH_FOR_STONE_BESIDE_DATE);
  const weighIns = useAppSelector(selectWeighIns);
  const problems = draftProblems(draft);
  const typedProblems = showsProblems ? problems : undefined;
  return (
    <>
      <Field label="Name" problem={typedProblems?.name}>
        <Input
          label="Name"
          value={draft.name}
          maxLength={LONGEST_NAME}
          returnKeyType="done"
          onChangeText={name => onChange({name})}
        />
      </Field>
      <SegmentedSwitch
        label="Unit"
        options={UNIT_OPTIONS}
        chosen={draft.unit}
        onChoose={unit => onChange(draftInUnit(draft, unit))}
      />
      <Columns stacked={isStacked}>
        <WeightField
          label="Start weight"
          unit={draft.unit}
          entry={draft.startWeight}
          problem={typedProblems?.startWeight}
          onChange={startWeight => onChange({startWeight})}
        />
        <DateField
          label="Start date"
          day={draft.startDate}
          onChange={startDate =>
            onChange(withStartDate(draft, startDate, weighIns))
          }
        />
      </Columns>
      <HealthHistoryLink
        draft={draft}
        onFound={startWeight => onChange({startWeight})}
      />
      <Columns stacked={isStacked}>
        <WeightField
          label="Target weight"
          unit={draft.unit}
          entry={draft.targetWeight}
          problem={typedProblems?.targetWeight}
          onChange={targetWeight => onChange({targetWeight})}
        />
        <DateField
          label="Target date"
          day={draft.targetDate}
          problem={problems.targetDate}
          onChange={targetDate => onChange({targetDate})}
        />
      </Columns>
      <OptionPills
        label="Checkpoints"
        options={FREQUENCY_OPTIONS}
        chosen={draft.frequency}
        onChoose={frequency => onChange({frequency})}
      />
      <RowGroup>
        <SwitchRow
          label="Adaptive"
          caption="Re-plan from each weigh-in, same end date"
          isOn={draft.adaptive}
          onChange={adaptive => onChange({adaptive})}
        />
      </RowGroup>
    </>
  );
};

export default GoalForm;
