import {clamp} from '../numbers';
import {monthsAfter} from '../time/days';
import type {Series, Span} from './series';

const RANGE_MONTHS = {'1M': 1, '3M': 3, '1Y': 12};
export type Range = keyof typeof RANGE_MONTHS | 'All';

const FEWEST_DAYS = 7;

const daysIn = ({from, to}: Span): number => to - from;

/** The whole days that hold all the data, and a week at least. */
export const extentOf = ({times}: Series): Span => {
  const to = Math.floor(times[times.length - 1]) + 1;
  return {from: Math.min(Math.floor(times[0]), to - FEWEST_DAYS), to};
};

/** A range counts back from the latest weigh-in, so it is never empty. */
export const spanOfRange = (range: Range, extent: Span): Span =>
  range === 'All'
    ? extent
    : {from: monthsAfter(extent.to, -RANGE_MONTHS[range]), to: extent.to};

export const firstRange = (extent: Span): Range =>
  daysIn(extent) > daysIn(spanOfRange('3M', extent)) ? '3M' : 'All';

/** Stops at the ends of the data. A span longer than the data ends where it ends. */
export const keptWithin = (span: Span, extent: Span): Span => {
  const to = clamp(span.to, extent.from + daysIn(span), extent.to);
  return {from: to - daysIn(span), to};
};

/** Moves later by a share of the span's own length, or earlier if that is negative. */
export const shifted = (span: Span, share: number): Span => {
  const days = daysIn(span) * share;
  return {from: span.from + days, to: span.to + days};
};

/** The time at a share of the way across a span. */
export const timeAcross = (span: Span, share: number): number =>
  span.from + daysIn(span) * share;

/** Magnifies, keeping still the time under `anchor`, a share of the way across. */
export const zoomed = (
  span: Span,
  scale: number,
  anchor: number,
  extent: Span,
): Span => {
  const mostDays = Math.max(daysIn(extent), daysIn(span));
  const days = clamp(daysIn(span) / scale, FEWEST_DAYS, mostDays);
  const from = timeAcross(span, anchor) - days * anchor;
  return {from, to: from + days};
};
