import {lastOf} from '../lists';
import {clamp} from '../numbers';
import {DAY_MS} from '../time/days';

// Tells apart the people who share a scale, by their weights alone.

type Weighed = {takenAt: number; weightKg: number};

/** One person's weight moves less than this share between two weigh-ins. */
const USUAL_MARGIN = 0.1;

/** After two months with no weigh-in, the margin widens by about 2% a month. */
const USUAL_GAP_DAYS = 60;
const DAILY_WIDENING = 0.02 / 30;
const WIDEST_MARGIN = 0.25;

/** In choosing between people, ten days of age count as much as 1% of weight, up to 5%. */
const DAILY_DOUBT = 0.001;
const MOST_DOUBT = 0.05;

/** There and back again is one typo. A third jump is a pattern. */
const FEWEST_JUMPS = 3;

/** A second person has this many rows, or in a short log this share of them. */
const FEWEST_ROWS = 5;
const SMALLEST_SHARE = 0.1;

export const daysApart = (a: Weighed, b: Weighed): number =>
  Math.abs(a.takenAt - b.takenAt) / DAY_MS;

/** The difference in weight, as a share of the known one. */
export const shareApart = (known: Weighed, next: Weighed): number =>
  Math.abs(next.weightKg - known.weightKg) / known.weightKg;

/** Whether a weight is too far from a known one to be taken for the same person's. */
export const isJump = (known: Weighed, next: Weighed): boolean => {
  const widening = (daysApart(known, next) - USUAL_GAP_DAYS) * DAILY_WIDENING;
  const margin = clamp(USUAL_MARGIN + widening, USUAL_MARGIN, WIDEST_MARGIN);
  return shareApart(known, next) > margin;
};

/** Age counts too, so that a diet which passes an old typo's weight isn't joined to it. */
const unlikeness = (known: Weighed, next: Weighed): number =>
  shareApart(known, next) +
  Math.min(daysApart(known, next) * DAILY_DOUBT, MOST_DOUBT);

export const inTimeOrder = <Row extends Weighed>(rows: Row[]): Row[] =>
  [...rows].sort((a, b) => a.takenAt - b.takenAt);

/** Each group is oldest first and has no jump in it. The largest group comes first. */
export const groupByPerson = <Row extends Weighed>(rows: Row[]): Row[][] => {
  const groups: Row[][] = [];
  inTimeOrder(rows).forEach(row => {
    const likeliest = groups
      .filter(group => !isJump(lastOf(group), row))
      .sort((a, b) => unlikeness(lastOf(a), row) - unlikeness(lastOf(b), row))
      .at(0);
    if (likeliest) {
      likeliest.push(row);
    } else {
      groups.push([row]);
    }
  });
  return groups.sort((a, b) => b.length - a.length);
};

const countJumps = (rows: Weighed[]): number =>
  inTimeOrder(rows).filter(
    (row, index, sorted) => index > 0 && isJump(sorted[index - 1], row),
  ).length;

export type Person<Row> = {
  /** In the order that they were given. */
  rows: Row[];
  /** The weigh-in to know them by. */
  latest: Row;
};

/**
 * Splits rows that alternate between two weights more than 10% apart, with the
 * person who has more first. Null for one person's log, however much they lost,
 * and for a stray typo. A row that fits neither goes to the nearer.
 */
const splitTwoPeople = <Row extends Weighed>(
  rows: Row[],
): [Person<Row>, Person<Row>] | null => {
  const [first = [], second = [], ...strays] = groupByPerson(rows);
  if (
    second.length < Math.min(FEWEST_ROWS, rows.length * SMALLEST_SHARE) ||
    countJumps(first.concat(second)) < FEWEST_JUMPS
  ) {
    return null;
  }
  const isNearerSecond = (row: Row): boolean =>
    shareApart(lastOf(second), row) < shareApart(lastOf(first), row);
  const ofSecond = new Set(second.concat(strays.flat().filter(isNearerSecond)));
  return [
    {rows: rows.filter(row => !ofSecond.has(row)), latest: lastOf(first)},
    {rows: rows.filter(row => ofSecond.has(row)), latest: lastOf(second)},
  ];
};

/** Splits each of two people again, since a family can be more. Null for one person's log. */
export const splitPeople = <Row extends Weighed>(
  rows: Row[],
): Person<Row>[] | null =>
  splitTwoPeople(rows)?.flatMap(person => splitPeople(person.rows) ?? person) ??
  null;
