import type {Plot} from './plot';
import {
  countBefore,
  splitSpan,
  summarise,
  type Series,
  type Span,
} from './series';

// However many points a series has, it is one SVG path, with a point or two
// for each narrow column of the chart.

const COLUMN_WIDTH = 3;
const TALLEST_CROWD = 30;

/** A line across a longer gap than this would be a guess. */
const LONGEST_JOIN_DAYS = 92;

const columnsOf = ({span, left, right}: Plot): Span[] =>
  splitSpan(span, Math.ceil((right - left) / COLUMN_WIDTH));

const tidy = (pixels: number): number => Math.round(pixels * 10) / 10;

const pointAt = ({times, values}: Series, index: number, plot: Plot): string =>
  `${tidy(plot.xOf(times[index]))} ${tidy(plot.yOf(values[index]))}`;

/** To be stroked with round caps, which turn each tiny line into a dot. */
export const dotsPath = (series: Series, plot: Plot): string => {
  let path = '';
  for (const column of columnsOf(plot)) {
    const points = summarise(series, column);
    if (points) {
      const low = pointAt(series, points.low, plot);
      const high = pointAt(series, points.high, plot);
      const height =
        plot.yOf(series.values[points.low]) -
        plot.yOf(series.values[points.high]);
      // A close crowd of dots would merge into a bar anyway. A stray one stays apart.
      const isCrowd = points.count > 2 && height < TALLEST_CROWD;
      path += `M${low}h.1${isCrowd ? 'L' : 'M'}${high}h.1`;
    }
  }
  return path;
};

/** The points either side of each column's edge, so the line also runs off both ends. */
const lineIndexes = (series: Series, plot: Plot): number[] => {
  const indexes = new Set<number>();
  for (const edge of [plot.span.from, ...columnsOf(plot).map(({to}) => to)]) {
    const next = countBefore(series, edge);
    indexes.add(next - 1).add(next);
  }
  return [...indexes].filter(
    index => index >= 0 && index < series.values.length,
  );
};

export const linePath = (series: Series, plot: Plot): string =>
  lineIndexes(series, plot)
    .map((index, order) => {
      const gap = series.times[index] - series.times[index - 1];
      const isJoined = order > 0 && gap <= LONGEST_JOIN_DAYS;
      return `${isJoined ? 'L' : 'M'}${pointAt(series, index, plot)}`;
    })
    .join('');

/** Through every point of a short series. */
export const outlinePath = (series: Series, plot: Plot): string =>
  `M${series.values.map((_, index) => pointAt(series, index, plot)).join('L')}`;
