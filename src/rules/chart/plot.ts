import type {Notation} from '../weights/weightText';
import {dateTicks, type DateTick} from './dateAxis';
import {countBefore, type Series, type Span} from './series';
import {
  valueTicks,
  weightAxis,
  type ValueAxis,
  type ValueTick,
} from './valueAxis';

export type Size = {width: number; height: number};

/** A chart's axes, and where a time and a value fall on it. */
export type Plot = Size & {
  span: Span;
  left: number;
  right: number;
  top: number;
  bottom: number;
  xOf: (time: number) => number;
  yOf: (value: number) => number;
  valueTicks: ValueTick[];
  dateTicks: DateTick[];
};

const TOP_MARGIN = 16;
const RIGHT_MARGIN = 24;
const DATE_AXIS_HEIGHT = 30;

/** The value axis is fitted to `values`, which mustn't be empty. */
export const plotOnAxis = (
  size: Size,
  span: Span,
  values: number[],
  axis: ValueAxis,
): Plot => {
  const left = axis.labelWidth;
  const right = size.width - RIGHT_MARGIN;
  const bottom = size.height - DATE_AXIS_HEIGHT;
  const ticks = valueTicks(Math.min(...values), Math.max(...values), axis);
  const low = ticks[0].value;
  const perValue =
    (bottom - TOP_MARGIN) / (ticks[ticks.length - 1].value - low);
  const perDay = (right - left) / (span.to - span.from);
  return {
    ...size,
    span,
    left,
    right,
    top: TOP_MARGIN,
    bottom,
    xOf: time => left + (time - span.from) * perDay,
    yOf: value => bottom - (value - low) * perValue,
    valueTicks: ticks,
    dateTicks: dateTicks(span, right - left),
  };
};

/** A plot of weights. */
export const plotOf = (
  size: Size,
  span: Span,
  weightsKg: number[],
  notation: Notation,
): Plot => plotOnAxis(size, span, weightsKg, weightAxis(notation));

/** The index of the drawn point nearest to a touch, of those within `reach` pixels to either side. */
export const pointNear = (
  series: Series,
  {span, xOf, yOf}: Plot,
  touch: {x: number; y: number},
  reach: number,
): number | undefined => {
  let nearest: number | undefined;
  let shortest = Infinity;
  const end = countBefore(series, span.to);
  for (let index = countBefore(series, span.from); index < end; index++) {
    const across = Math.abs(xOf(series.times[index]) - touch.x);
    const distance = Math.hypot(across, yOf(series.values[index]) - touch.y);
    if (across <= reach && distance < shortest) {
      nearest = index;
      shortest = distance;
    }
  }
  return nearest;
};
