import Papa from 'papaparse';
import type {ChartFigure} from '../chart/spanFigures';
import {lastOf} from '../lists';
import {
  BODY_SITES,
  type BodySite,
  type MeasurementSet,
} from '../records/records';
import {movementOf} from '../time/calendar';
import {isoDate, shortDate} from '../time/dateText';
import type {Day} from '../time/days';
import type {Unit} from '../weights/weights';
import type {Notation} from '../weights/weightText';
import {
  lengthChangeText,
  lengthText,
  lengthUnit,
  shownChangeCm,
} from './lengths';

/** One site's value in a day's set. */
export type Measurement = {set: MeasurementSet; cm: number};

export const SITE_NAMES: Record<BodySite, string> = {
  waistCm: 'Waist',
  hipsCm: 'Hips',
  chestCm: 'Chest',
};

export const hasAnyMeasurement = (
  set: Record<BodySite, number | null>,
): boolean => BODY_SITES.some(site => set[site] !== null);

export const measurementsOf = (
  sets: MeasurementSet[],
  site: BodySite,
): Measurement[] =>
  sets.flatMap(set => (set[site] === null ? [] : {set, cm: set[site]}));

/** "1.5 cm down" */
export const measurementChange = (
  from: Measurement,
  to: Measurement,
  notation: Notation,
): string => {
  const changeCm = shownChangeCm(from.cm, to.cm, notation.unit);
  return changeCm === 0
    ? 'No change'
    : `${lengthText(changeCm, notation)} ${movementOf(changeCm)}`;
};

/** The latest of these measurements and the change to it. With a height, their ratio too. */
export const measurementFigures = (
  measurements: Measurement[],
  heightCm: number | null,
  today: Day,
  notation: Notation,
): ChartFigure[] => {
  const [first, latest] = [measurements[0], lastOf(measurements)];
  return [
    {label: 'Latest', value: lengthText(latest.cm, notation)},
    first !== latest && {
      label: `Since ${shortDate(first.set.date, today)}`,
      value: lengthChangeText(first.cm, latest.cm, notation),
    },
    heightCm !== null && {
      label: 'Waist to height',
      value: (latest.cm / heightCm)
        .toFixed(2)
        .replace('.', notation.decimalMark),
    },
  ].filter(figure => figure !== false);
};

export const measurementsCsv = (sets: MeasurementSet[], unit: Unit): string => {
  const {name, cm} = lengthUnit(unit);
  const cellOf = (valueCm: number | null): number | null =>
    valueCm && Number((valueCm / cm).toFixed(4));
  const headings = [
    'Date',
    ...BODY_SITES.map(site => `${SITE_NAMES[site]} (${name})`),
  ];
  const rows = sets.map(set => [
    isoDate(set.date),
    ...BODY_SITES.map(site => cellOf(set[site])),
  ]);
  return `${Papa.unparse([headings, ...rows])}\r\n`;
};
