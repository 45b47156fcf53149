import {useState} from 'react';
import Button from '../../components/forms/Button';
import Page from '../../components/layout/Page';
import ScrollBody from '../../components/layout/ScrollBody';
import SheetHeader from '../../components/layout/SheetHeader';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useNotation} from '../../hooks/useNotation';
import type {ScreenProps} from '../../routes';
import {dayOf, minuteOf} from '../../rules/time/days';
import {
  EMPTY_ENTRY,
  entryOf,
  parseEntry,
} from '../../rules/weights/weightEntry';
import type {Pad} from '../../rules/weights/weightPad';
import {useAppSelector} from '../../store/hooks';
import {selectGoalReport} from '../../store/slices/goals';
import {selectKeepingReport} from '../../store/slices/keptWeights';
import {selectWeighIn} from '../../store/slices/weighIns';
import EntryHint from './EntryHint';
import MomentFields from './MomentFields';
import NearbyStrip from './NearbyStrip';
import NoteField from './NoteField';
import PadDisplay from './PadDisplay';
import RemoveLinks from './RemoveLinks';
import {useMomentChoice} from './useMomentChoice';
import {useSaveQuestion} from './useSaveQuestion';
import {useSaveWeighIn} from './useSaveWeighIn';
import WeightKeys from './WeightKeys';

const LogWeight = ({navigation, route}: ScreenProps<'LogWeight'>) => {
  const {goalId, day, weighInId} = route.params ?? {};
  const edited = useAppSelector(state => selectWeighIn(state, weighInId));
  const report = useAppSelector(state => selectGoalReport(state, goalId));
  const keptUnit = useAppSelector(
    state => selectKeepingReport(state, goalId)?.kept.unit,
  );
  const notation = useNotation(report?.goal.unit ?? keptUnit);

  const [firstEntry] = useState(
    edited ? entryOf(edited.weightKg, notation) : EMPTY_ENTRY,
  );
  const firstNote = edited?.note ?? '';
  const [pad, setPad] = useState<Pad>({entry: firstEntry, field: 'main'});
  const [note, setNote] = useState(firstNote);
  const when = useMomentChoice(edited, day);

  const parsed = parseEntry(pad.entry, notation);
  const isRetyped =
    pad.entry.main !== firstEntry.main ||
    pad.entry.pounds !== firstEntry.pounds;
  const guard = useDiscardGuard(
    isRetyped || note !== firstNote || when.isChanged,
  );
  const saveWeighIn = useSaveWeighIn({edited, notation, guard});

  const confirmAndSave = useSaveQuestion(saveWeighIn, edited, notation);

  const submit = (): void => {
    if (parsed.kg !== null) {
      // Health may have corrected an untouched weight while the form was open.
      const weightKg =
        edited && pad.entry === firstEntry ? edited.weightKg : parsed.kg;
      confirmAndSave(
        {...when.current(), weightKg, note: note.trim()},
        pad.entry,
      );
    }
  };

  return (
    <Page
      header={
        <SheetHeader
          title={edited ? 'Edit weigh-in' : 'Log weight'}
          onClose={navigation.goBack}
        />
      }
      footer={
        <>
          <WeightKeys notation={notation} onChange={setPad} />
          <Button
            label="Save"
            disabled={parsed.kg === null || when.isInFuture}
            onPress={submit}
          />
        </>
      }>
      <ScrollBody>
        <PadDisplay pad={pad} unit={notation.unit} onChange={setPad} />
        <EntryHint
          parsed={pad.entry.main === '' ? null : parsed}
          moment={when.current()}
          isInFuture={when.isInFuture}
          editedId={edited?.id}
          report={report}
          notation={notation}
        />
        <NearbyStrip
          aroundKg={edited?.weightKg}
          chosenKg={parsed.kg}
          notation={notation}
          onChange={setPad}
        />
        <MomentFields
          day={dayOf(when.current())}
          minute={minuteOf(when.current())}
          onPick={when.pick}
        />
        <NoteField note={note} onChange={setNote} />
        {edited && <RemoveLinks weighIn={edited} guard={guard} />}
      </ScrollBody>
    </Page>
  );
};

export default LogWeight;
