import type {Unit} from '../weights/weights';
import type {Notation} from '../weights/weightText';
import {dateTicks, type DateTick} from './dateAxis';
import type {Span} from './series';
import {weightTicks, type WeightTick} from './weightAxis';

export type Size = {width: number; height: number};

/** A chart's axes, and where a time and a weight fall on it. */
export type Plot = Size & {
  span: Span;
  left: number;
  right: number;
  top: number;
  bottom: number;
  xOf: (time: number) => number;
  yOf: (kg: number) => number;
  weightTicks: WeightTick[];
  dateTicks: DateTick[];
};

const TOP_MARGIN = 16;
const RIGHT_MARGIN = 24;
const DATE_AXIS_HEIGHT = 30;
const WEIGHT_AXIS_WIDTHS: Record<Unit, number> = {kg: 34, lb: 34, st: 50};

/** The weight axis is fitted to `kgs`. */
export const plotOf = (
  size: Size,
  span: Span,
  kgs: number[],
  notation: Notation,
): Plot => {
  const left = WEIGHT_AXIS_WIDTHS[notation.unit];
  const right = size.width - RIGHT_MARGIN;
  const bottom = size.height - DATE_AXIS_HEIGHT;
  const ticks = weightTicks(Math.min(...kgs), Math.max(...kgs), notation);
  const lowKg = ticks[0].kg;
  const perKg = (bottom - TOP_MARGIN) / (ticks[ticks.length - 1].kg - lowKg);
  const perDay = (right - left) / (span.to - span.from);
  return {
    ...size,
    span,
    left,
    right,
    top: TOP_MARGIN,
    bottom,
    xOf: time => left + (time - span.from) * perDay,
    yOf: kg => bottom - (kg - lowKg) * perKg,
    weightTicks: ticks,
    dateTicks: dateTicks(span, right - left),
  };
};
