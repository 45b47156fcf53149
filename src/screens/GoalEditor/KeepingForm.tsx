import {useNavigation} from '@react-navigation/native';
import {useState, type PropsWithChildren} from 'react';
import Notice from '../../components/feedback/Notice';
import Button from '../../components/forms/Button';
import DateField from '../../components/forms/DateField';
import OptionPills from '../../components/forms/OptionPills';
import type {Option} from '../../components/forms/Pill';
import SegmentedSwitch from '../../components/forms/SegmentedSwitch';
import {UNIT_OPTIONS} from '../../components/forms/unitOptions';
import WeightField from '../../components/forms/WeightField';
import Page from '../../components/layout/Page';
import ScrollBody from '../../components/layout/ScrollBody';
import SheetHeader from '../../components/layout/SheetHeader';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {
  keepingChoicesOf,
  type KeepingDraft,
} from '../../rules/editor/keepingDraft';
import {startDateProblem} from '../../rules/goals/planProblems';
import {rangeText} from '../../rules/keeping/keepingText';
import {marginsIn} from '../../rules/keeping/range';
import type {KeptWeight} from '../../rules/records/records';
import {entryInUnit, parseEntry} from '../../rules/weights/weightEntry';
import {smallUnit, type Notation} from '../../rules/weights/weightText';
import {numberText} from '../../rules/words';
import {useAppSelector} from '../../store/hooks';
import {selectToday} from '../../store/slices/session';
import {createKeptWeight, updateKeptWeight} from '../../tasks/keptWeights';
import type {DraftState} from './useDraft';
import {useSaveAndLeave} from './useSaveAndLeave';

/** Children come above the fields. */
type KeepingFormProps = PropsWithChildren<
  DraftState<KeepingDraft> & {edited: KeptWeight | undefined}
>;

const marginOptions = ({unit, decimalMark}: Notation): Option<number>[] =>
  marginsIn(unit).map((amount, value) => ({
    value,
    label: `±${numberText(amount, decimalMark)}`,
  }));

const KeepingForm = ({
  draft,
  hasChanges,
  change,
  edited,
  children,
}: KeepingFormProps) => {
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const {saveNew, saveEdit} = useSaveAndLeave(hasChanges);
  const [hasTriedToSave, setHasTriedToSave] = useState(false);
  const choices = keepingChoicesOf(draft);
  const problem = hasTriedToSave
    ? parseEntry(draft.weight, draft).problem
    : null;
  useAnnouncement(problem);

  const submit = (): void => {
    setHasTriedToSave(true);
    if (choices && edited) {
      saveEdit(updateKeptWeight(edited, choices));
    } else if (choices) {
      saveNew(id => createKeptWeight(id, choices));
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
      <ScrollBody>
        {children}
        <WeightField
          label="Weight to keep"
          unit={draft.unit}
          entry={draft.weight}
          problem={problem}
          onChange={weight => change({weight})}
        />
        <SegmentedSwitch
          label="Unit"
          options={UNIT_OPTIONS}
          chosen={draft.unit}
          onChoose={unit =>
            change({
              unit,
              weight: entryInUnit(draft.weight, draft, unit, !edited),
            })
          }
        />
        <OptionPills
          compact
          label={`Margin, in ${smallUnit(draft.unit)}`}
          options={marginOptions(draft)}
          chosen={draft.margin}
          onChoose={margin => change({margin})}
        />
        <DateField
          label="Start date"
          day={draft.startDate}
          latest={today}
          problem={startDateProblem(draft.startDate)}
          onChange={startDate => change({startDate})}
        />
        {choices && (
          <Notice
            icon="swap-vertical"
            title={`Your range is ${rangeText(choices, draft)}`}
            message={
              edited
                ? 'A new range applies from this week.'
                : 'It goes by your trend, so one heavy morning doesn’t count against you.'
            }
          />
        )}
      </ScrollBody>
    </Page>
  );
};

export default KeepingForm;
