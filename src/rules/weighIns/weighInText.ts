import type {WeighIn} from '../records/records';
import {movementOf} from '../time/calendar';
import {dayOf} from '../time/days';
import {shownChangeKg} from '../weights/weights';
import {differenceText, type Notation} from '../weights/weightText';
import {counted} from '../words';
import {firstOfDayBefore, firstOn} from './firstOfDay';
import type {Period} from './periods';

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

/** "0.3 kg down · From Health". Only a day's first is up or down, since later ones carry its meals. */
export const weighInDetail = (
  weighIn: WeighIn,
  weighIns: WeighIn[],
  notation: Notation,
): string => {
  const day = dayOf(weighIn);
  const previous =
    firstOn(weighIns, day) === weighIn && firstOfDayBefore(weighIns, day);
  return [
    previous && changeText(previous.weightKg, weighIn.weightKg, notation),
    SOURCE_NAMES[weighIn.source],
  ]
    .filter(Boolean)
    .join(' · ');
};

/** "0.8 kg down · 7 days" */
export const periodDetail = (
  {averageKg, previousKg, loggedDays}: Period,
  notation: Notation,
): string => {
  const days = counted(loggedDays, 'day');
  return previousKg === null
    ? days
    : `${changeText(previousKg, averageKg, notation)} · ${days}`;
};
