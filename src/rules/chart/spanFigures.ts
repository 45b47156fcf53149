import {fullDate} from '../time/dateText';
import {NO_FIGURE, weightText, type Notation} from '../weights/weightText';
import {counted, spoken} from '../words';
import type {Series, Span, Summary} from './series';

export type SpanFigures = {high: string; low: string; average: string};

export const spanFigures = (
  {kgs}: Series,
  summary: Summary | null,
  notation: Notation,
): SpanFigures =>
  summary
    ? {
        high: weightText(kgs[summary.high], notation),
        low: weightText(kgs[summary.low], notation),
        average: weightText(summary.meanKg, notation),
      }
    : {high: NO_FIGURE, low: NO_FIGURE, average: NO_FIGURE};

/** "4 Jan 2027 to 8 Feb 2027" */
export const spanDates = ({from, to}: Span): string =>
  `${fullDate(Math.floor(from))} to ${fullDate(Math.ceil(to) - 1)}`;

/** The chart, for someone who can't see it. */
export const spokenSpan = (
  span: Span,
  summary: Summary | null,
  {high, low, average}: SpanFigures,
): string => {
  const contents = summary
    ? `${counted(summary.count, 'weigh-in')}. High ${high}, low ${low}, average ${average}`
    : 'no weigh-ins';
  return spoken(`${spanDates(span)}: ${contents}.`);
};
