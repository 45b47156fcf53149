import {fullDate} from '../time/dateText';
import {
  NO_FIGURE,
  signedChangeText,
  weightText,
  type Notation,
} from '../weights/weightText';
import {counted, spoken} from '../words';
import {summarise, type Span} from './series';
import {changeOver, type WeightSeries} from './weightSeries';

export type ChartFigure = {label: string; value: string};

export const weightFigures = (
  series: WeightSeries,
  span: Span,
  notation: Notation,
): ChartFigure[] => {
  const {values} = series.dots;
  const summary = summarise(series.dots, span);
  const changeKg = changeOver(series, span, notation.unit);
  const textOf = (kg: number | null, write = weightText): string =>
    kg === null ? NO_FIGURE : write(kg, notation);
  return [
    {label: 'High', value: textOf(summary && values[summary.high])},
    {label: 'Low', value: textOf(summary && values[summary.low])},
    {label: 'Average', value: textOf(summary && summary.mean)},
    {label: 'Change', value: textOf(changeKg, signedChangeText)},
  ];
};

/** "4 Jan 2027 to 8 Feb 2027", for a span of whole days. */
export const spanDates = ({from, to}: Span): string =>
  `${fullDate(from)} to ${fullDate(to - 1)}`;

/** The chart, for someone who can't see it. `noun` is what each of its `count` points is. */
export const spokenSpan = (
  span: Span,
  count: number,
  noun: string,
  figures: ChartFigure[],
): string => {
  const [first, ...rest] = figures
    .filter(({value}) => value !== NO_FIGURE)
    .map(({label, value}) => `${label} ${value}`);
  const sentence = [first, ...rest.map(phrase => phrase.toLowerCase())].join(
    ', ',
  );
  const contents =
    count > 0 ? `${counted(count, noun)}. ${sentence}` : `no ${noun}s`;
  return spoken(`${spanDates(span)}: ${contents}.`);
};
