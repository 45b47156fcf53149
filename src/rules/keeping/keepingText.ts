import type {WeightRange} from '../records/records';
import {
  roundWeightText,
  weightPairText,
  weightText,
  type Notation,
} from '../weights/weightText';
import {counted} from '../words';
import type {JudgedWeight} from './judgedWeights';
import {
  countInRange,
  type KeepingReport,
  type KeepingStatus,
  type KeptWeek,
} from './keepingReport';

export const KEEPING_STATUS_NAMES: Record<KeepingStatus, string> = {
  'in-range': 'In range',
  above: 'Above',
  below: 'Below',
  'weigh-in': 'Weigh in',
};

/** "Keep 80 kg" */
export const keptWeightName = (
  {weightKg, unit}: WeightRange,
  decimalMark: string,
): string => `Keep ${roundWeightText(weightKg, {unit, decimalMark})}`;

/** "78.5 to 81.5 kg" */
export const rangeText = (
  {weightKg, marginKg}: WeightRange,
  notation: Notation,
): string =>
  weightPairText(weightKg - marginKg, 'to', weightKg + marginKg, notation);

/** "12 of 13 weeks" */
export const weeksInRangeText = (weeks: KeptWeek[]): string =>
  weeks.length > 0
    ? `${countInRange(weeks)} of ${counted(weeks.length, 'week')}`
    : 'No weeks yet';

export const judgedWeightName = (weight: JudgedWeight | undefined): string =>
  weight?.isTrend ? 'Trend' : 'Latest';

/** "Keep 80 kg: In range, with a trend of 80.3 kg" */
export const keepingLine = (
  {kept, status, current}: KeepingReport,
  decimalMark: string,
): string => {
  const trend = current?.isTrend
    ? `, with a trend of ${weightText(current.kg, {unit: kept.unit, decimalMark})}`
    : '';
  return `${keptWeightName(kept, decimalMark)}: ${KEEPING_STATUS_NAMES[status]}${trend}`;
};
