import Button from '../../components/forms/Button';
import DateField from '../../components/forms/DateField';
import OptionPills from '../../components/forms/OptionPills';
import Columns from '../../components/layout/Columns';
import {useBreakpoints} from '../../hooks/useBreakpoints';
import type {DraftProblems} from '../../rules/editor/draftProblems';
import {
  targetDateOf,
  weighInDayToOffer,
  withStartDate,
} from '../../rules/editor/goalDraft';
import {paceLabel, pacesIn} from '../../rules/editor/paces';
import {dayName} from '../../rules/time/dateText';
import {smallUnit} from '../../rules/weights/weightText';
import {useAppSelector} from '../../store/hooks';
import {selectWeighInsToDate} from '../../store/progressSelectors';
import {selectToday} from '../../store/slices/session';
import type {DraftProps} from './draftProps';

type DateFieldsProps = DraftProps & {problems: DraftProblems};

const DateFields = ({draft, problems, onChange}: DateFieldsProps) => {
  const today = useAppSelector(selectToday);
  const weighIns = useAppSelector(selectWeighInsToDate);
  const offeredDay =
    problems.startDate || problems.targetDate ? null : weighInDayToOffer(draft);
  return (
    <>
      <OptionPills
        compact
        label={`Pace, in ${smallUnit(draft.unit)} a week`}
        options={pacesIn(draft.unit).map((_, value) => ({
          value,
          label: paceLabel(value, draft),
        }))}
        chosen={'pace' in draft.end ? draft.end.pace : undefined}
        onChoose={pace => onChange({end: {pace}})}
      />
      <Columns stacked={useBreakpoints().hasLargeText}>
        <DateField
          label="Start date"
          day={draft.startDate}
          problem={problems.startDate}
          onChange={startDate =>
            onChange(withStartDate(draft, startDate, weighIns))
          }
        />
        <DateField
          label="Target date"
          day={targetDateOf(draft)}
          problem={problems.targetDate}
          onChange={date => onChange({end: {date}})}
        />
      </Columns>
      {offeredDay !== null && (
        <Button
          look="link"
          label={`End on ${dayName(offeredDay, today)}, a weigh-in day`}
          onPress={() => onChange({end: {date: offeredDay}})}
        />
      )}
    </>
  );
};

export default DateFields;
