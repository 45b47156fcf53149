import Footnote from '../../components/Footnote';
import SegmentedSwitch from '../../components/forms/SegmentedSwitch';
import {UNIT_OPTIONS} from '../../components/forms/unitOptions';
import WeightField from '../../components/forms/WeightField';
import Columns from '../../components/layout/Columns';
import {useBreakpoints} from '../../hooks/useBreakpoints';
import type {DraftProblems} from '../../rules/editor/draftProblems';
import {draftInUnit, startWeightSource} from '../../rules/editor/goalDraft';
import {shortDate} from '../../rules/time/dateText';
import {dayOf} from '../../rules/time/days';
import {ageText} from '../../rules/words';
import {useAppSelector} from '../../store/hooks';
import {selectWeighInsToDate} from '../../store/progressSelectors';
import {selectToday} from '../../store/slices/session';
import type {DraftProps} from './draftProps';
import HealthHistoryLink from './HealthHistoryLink';

type WeightFieldsProps = DraftProps & {problems: DraftProblems; isNew: boolean};

const WIDTH_FOR_TWO_IN_STONE = 385;
/** A weigh-in this far from the start date may no longer be true. */
const OLD_AFTER_DAYS = 3;

const WeightFields = ({
  draft,
  problems,
  isNew,
  onChange,
}: WeightFieldsProps) => {
  const {hasLargeText, width} = useBreakpoints();
  const today = useAppSelector(selectToday);
  const source = startWeightSource(draft, useAppSelector(selectWeighInsToDate));
  const sourceDay = isNew && source ? dayOf(source) : draft.startDate;
  return (
    <>
      <Columns
        stacked={
          hasLargeText ||
          (draft.unit === 'st' && width < WIDTH_FOR_TWO_IN_STONE)
        }>
        <WeightField
          label="Start weight"
          unit={draft.unit}
          entry={draft.startWeight}
          problem={problems.startWeight}
          onChange={startWeight => onChange({startWeight})}
        />
        <WeightField
          label="Target weight"
          unit={draft.unit}
          entry={draft.targetWeight}
          problem={problems.targetWeight}
          onChange={targetWeight => onChange({targetWeight})}
        />
      </Columns>
      {Math.abs(draft.startDate - sourceDay) > OLD_AFTER_DAYS && (
        <Footnote>{`The start weight is from ${shortDate(sourceDay, today)}, ${ageText(today - sourceDay)}.`}</Footnote>
      )}
      <SegmentedSwitch
        label="Unit"
        options={UNIT_OPTIONS}
        chosen={draft.unit}
        onChoose={unit => onChange(draftInUnit(draft, unit, isNew))}
      />
      <HealthHistoryLink
        draft={draft}
        onFound={startWeight => onChange({startWeight})}
      />
    </>
  );
};

export default WeightFields;
