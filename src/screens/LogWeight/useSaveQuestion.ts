import {useDevice} from '../../contexts/DeviceContext';
import {useAsk, type Question} from '../../contexts/DialogContext';
import type {WeighIn} from '../../rules/records/records';
import {timeOfDay} from '../../rules/time/dateText';
import {minuteOf} from '../../rules/time/days';
import {saveQuestion, type SaveQuestion} from '../../rules/weighIns/typos';
import {typedNumber, type WeightEntry} from '../../rules/weights/weightEntry';
import {weightText, type Notation} from '../../rules/weights/weightText';
import {useAppSelector} from '../../store/hooks';
import {selectWeighInsToDate} from '../../store/progressSelectors';
import {selectActiveReports} from '../../store/slices/goals';
import type {WeighInDetails} from '../../tasks/weighIns';
import type {SaveWeighIn} from './useSaveWeighIn';

/** Puts the one question that a weight may raise in front of `save`. */
export const useSaveQuestion = (
  save: SaveWeighIn,
  edited: WeighIn | undefined,
  notation: Notation,
): ((details: WeighInDetails, entry: WeightEntry) => void) => {
  const ask = useAsk();
  const {uses24Hours} = useDevice().region;
  const weighIns = useAppSelector(selectWeighInsToDate);
  const startKg = useAppSelector(
    state => selectActiveReports(state).at(0)?.goal.startWeightKg,
  );
  const textOf = (kg: number, unit = notation.unit): string =>
    weightText(kg, {...notation, unit});

  const wording = (
    question: SaveQuestion,
    details: WeighInDetails,
  ): Question => {
    const weight = textOf(details.weightKg);
    if (question.kind === 'replace') {
      const {earlier} = question;
      return {
        title: `Replace ${textOf(earlier.weightKg)} with ${weight}?`,
        message: `You logged that at ${timeOfDay(minuteOf(earlier), uses24Hours)}.`,
        choices: [
          {label: 'Replace', onPress: () => save(details, earlier)},
          {label: 'Keep both', onPress: () => save(details)},
        ],
      };
    }
    const {expectedKg, otherUnit} = question;
    const inOtherUnit = otherUnit && {
      label: `Save as ${textOf(otherUnit.kg, otherUnit.unit)}`,
      onPress: () => save({...details, weightKg: otherUnit.kg}),
    };
    const asTyped = {label: `Save ${weight}`, onPress: () => save(details)};
    return {
      title: `Is ${weight} right?`,
      message: `That is a long way from ${textOf(expectedKg)}.`,
      choices: inOtherUnit ? [inOtherUnit, asTyped] : [asTyped],
      cancelLabel: 'Change it',
    };
  };

  return (details, entry) => {
    const typed = typedNumber(entry.main + entry.pounds);
    const question =
      details.weightKg !== edited?.weightKg &&
      saveQuestion({...details, id: edited?.id}, typed, weighIns, startKg);
    if (question) {
      ask(wording(question, details));
    } else {
      save(details);
    }
  };
};
