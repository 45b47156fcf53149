import {clamp} from '../numbers';
import {monthsAfter, type Day} from '../time/days';
import type {Series, Span} from './series';

const RANGE_MONTHS = {'1M': 1, '3M': 3, '1Y': 12};
export type Range = keyof typeof RANGE_MONTHS | 'All';

/** The part of the data that the user has chosen to see. */
export type ChartView = {
  /** A ready-made range, or a number of days. */
  length: Range | number;
  /** Where it ends. Without this it ends at the latest point, and follows new ones. */
  to?: number;
};

const FEWEST_DAYS = 7;

const daysIn = ({from, to}: Span): number => to - from;

/** The whole days that hold all the data, and a week at least. */
export const extentOf = ({times}: Pick<Series, 'times'>): Span => {
  const to = Math.floor(times[times.length - 1]) + 1;
  return {from: Math.min(Math.floor(times[0]), to - FEWEST_DAYS), to};
};

/** A range counts back from the latest point, so it is never empty. */
const daysInRange = (range: Range, extent: Span): number =>
  range === 'All'
    ? daysIn(extent)
    : extent.to - monthsAfter(extent.to, -RANGE_MONTHS[range]);

export const firstView = (extent: Span): ChartView => ({
  length: daysIn(extent) > daysInRange('3M', extent) ? '3M' : 'All',
});

/** Stops at the ends of the data. A span longer than the data ends where it ends. */
export const keptWithin = (span: Span, extent: Span): Span => {
  const to = clamp(span.to, extent.from + daysIn(span), extent.to);
  return {from: to - daysIn(span), to};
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

/** The nearest whole days, so that dates can name exactly what figures cover. */
export const wholeDays = (span: Span): Span => {
  const to = Math.round(span.to);
  return {from: to - Math.round(daysIn(span)), to};
};

export const spanOfView = ({length, to}: ChartView, extent: Span): Span => {
  const days =
    typeof length === 'number' ? length : daysInRange(length, extent);
  const end = to ?? extent.to;
  return keptWithin({from: end - days, to: end}, extent);
};

/** The view moved to end at a time, or as near to it as the data allows. */
export const endingAt = (
  {length}: ChartView,
  time: number,
  extent: Span,
): ChartView => {
  const {to} = spanOfView({length, to: time}, extent);
  return to === extent.to ? {length} : {length, to};
};

export const viewOfSpan = (span: Span, extent: Span): ChartView =>
  endingAt({length: daysIn(span)}, span.to, extent);

/** Where a view comes to rest after a drag or a pinch. */
export const snapped = (view: ChartView, extent: Span): ChartView => {
  const span = wholeDays(spanOfView(view, extent));
  return typeof view.length === 'number'
    ? viewOfSpan(span, extent)
    : endingAt(view, span.to, extent);
};

/** The days to list under a chart. At either end of the data they run on, so that nothing is out of reach. */
export const listedSpan = (span: Span, extent: Span): Span => ({
  from: span.from <= extent.from ? -Infinity : span.from,
  to: span.to >= extent.to ? Infinity : span.to,
});

/** The same view if it lists that day, or else one as long that ends on it. */
export const viewShowing = (
  view: ChartView,
  day: Day,
  extent: Span,
): ChartView => {
  const {from, to} = listedSpan(spanOfView(view, extent), extent);
  return day >= from && day < to ? view : endingAt(view, day + 1, extent);
};

/** Those of the days from `first` through `last` that the data reaches. */
export const viewOfDays = (first: Day, last: Day, extent: Span): ChartView =>
  viewOfSpan(
    {from: Math.max(first, extent.from), to: Math.min(last + 1, extent.to)},
    extent,
  );
