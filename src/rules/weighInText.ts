import {movementOf} from './calendar';
import type {WeighIn} from './records';
import {shownChangeKg} from './weights';
import {differenceText, type Notation} from './weightText';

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
