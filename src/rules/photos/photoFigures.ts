import {lengthText} from '../body/lengths';
import type {Measurement} from '../body/measurements';
import type {Photo, WeighIn} from '../records/records';
import {dayOf, WEEK_DAYS, type Day} from '../time/days';
import {nearestTo, weighInsBetween} from '../weighIns/weighIns';
import {NO_FIGURE, weightText, type Notation} from '../weights/weightText';
import {hasDate} from './photoDates';

/** A figure is approximate if it comes from another day than the photo's. */
export type PhotoWeight = {kg: number; isApproximate: boolean};
export type PhotoWaist = {cm: number; isApproximate: boolean};

const WEIGHT_WITHIN_DAYS = 3;
const WAIST_WITHIN_DAYS = WEEK_DAYS;

export const weightAt = (
  photo: Photo,
  weighIns: WeighIn[],
  today: Day,
): PhotoWeight | null => {
  const day = dayOf(photo);
  const lastDay = Math.min(day + WEIGHT_WITHIN_DAYS, today);
  const nearby = weighInsBetween(weighIns, day - WEIGHT_WITHIN_DAYS, lastDay);
  const nearest = nearestTo(nearby, day);
  return nearest && hasDate(photo)
    ? {kg: nearest.weightKg, isApproximate: dayOf(nearest) !== day}
    : null;
};

/** Of two days as near, the earlier. */
export const waistAt = (
  photo: Photo,
  waists: Measurement[],
  today: Day,
): PhotoWaist | null => {
  const day = dayOf(photo);
  const daysAway = ({set}: Measurement): number => Math.abs(set.date - day);
  const nearest = waists
    .filter(
      waist => daysAway(waist) <= WAIST_WITHIN_DAYS && waist.set.date <= today,
    )
    .sort((a, b) => daysAway(a) - daysAway(b) || a.set.date - b.set.date)
    .at(0);
  return nearest && hasDate(photo)
    ? {cm: nearest.cm, isApproximate: nearest.set.date !== day}
    : null;
};

/** Marks a text that rests on any approximate figure: "≈ 84.8 kg". */
export const approximately = (
  text: string,
  ...figures: {isApproximate: boolean}[]
): string =>
  figures.some(({isApproximate}) => isApproximate) ? `≈ ${text}` : text;

export const photoWeightText = (
  weight: PhotoWeight | null,
  notation: Notation,
): string =>
  weight ? approximately(weightText(weight.kg, notation), weight) : NO_FIGURE;

export const photoWaistText = (
  waist: PhotoWaist | null,
  notation: Notation,
): string =>
  waist ? approximately(lengthText(waist.cm, notation), waist) : NO_FIGURE;
