import type {WeighIn} from '../records/records';
import {movementOf} from '../time/calendar';
import {shownChangeKg} from '../weights/weights';
import {differenceText, type Notation} from '../weights/weightText';

const SOURCE_NAMES: Record<WeighIn['source'], string | null> = {
  manual: null,
  health: 'From Health',
  import: 'Imported',
};

const changeText = (
  fromKg: number,
  toKg: number,
  notation: Notation,
): string => {
  const changeKg = shownChangeKg(fromKg, toKg, notation.unit);
  return changeKg === 0
    ? 'No change'
    : `${differenceText(changeKg, notation)} ${movementOf(changeKg)}`;
};

/** "0.3 kg down · From Health" */
export const weighInDetail = (
  {weightKg, source}: WeighIn,
  previous: WeighIn | undefined,
  notation: Notation,
): string =>
  [
    previous && changeText(previous.weightKg, weightKg, notation),
    SOURCE_NAMES[source],
  ]
    .filter(Boolean)
    .join(' · ');
