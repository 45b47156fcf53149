import {sum} from '../../numbers';
import {
  dayOfWritten,
  readDateInAnyOrder,
  type DateOrder,
  type WrittenDate,
} from '../cells/dateCells';
import {readOffset, readTime} from '../cells/timeCells';
import type {Entry} from '../rows/entries';
import {cellAt, named} from '../table/table';
import {optionsOf, type Ask} from './choices';

const ORDER_LABELS = {dmy: 'Day first', mdy: 'Month first', ymd: 'Year first'};

/** 26/03/14, 26/03/15, 26/03/17: in a log, days change more often than years. */
const yearMayComeFirst = (dates: WrittenDate[]): boolean => {
  const variety = (at: number): number =>
    new Set(dates.map(({fields}) => fields[at])).size;
  const fits = ({fields: [first, second, third]}: WrittenDate): boolean =>
    first.length === 2 && third?.length === 2 && Number(second) <= 12;
  return (
    dates.every(fits) &&
    variety(2) >= variety(0) &&
    Math.max(variety(1), variety(2)) > variety(0)
  );
};

/** The days from each date to the next, added up. The wrong order makes them leap about. */
const travel = (dates: WrittenDate[], order: DateOrder): number => {
  const days = dates.flatMap(date => dayOfWritten(date, order) ?? []);
  return sum(days.slice(1).map((day, at) => Math.abs(day - days[at])));
};

/**
 * A day over 12 shows the order. Such dates prove it if they all agree and are
 * most of the file, or if all lie far closer together that way, as after a slip they don't.
 */
const provenOrder = (dates: WrittenDate[]): DateOrder | undefined => {
  const [dmy, mdy, either]: WrittenDate[][] = [[], [], []];
  dates.forEach(date => {
    const first = Number(date.fields[0]);
    const second = Number(date.fields[1]);
    const larger = Math.max(first, second);
    if (first !== second && Math.min(first, second) <= 12 && larger <= 31) {
      const shown = first > second ? dmy : mdy;
      (larger > 12 ? shown : either).push(date);
    }
  });
  const proofs = dmy.length + mdy.length;
  const [order, rival]: DateOrder[] = mdy[0] ? ['mdy', 'dmy'] : ['dmy', 'mdy'];
  const isProven =
    either.length < Math.max(proofs, 1) ||
    (proofs > 0 && 2 * travel(dates, order) < travel(either, rival));
  const isContested = (dmy[0] && mdy[0]) || yearMayComeFirst(dates);
  return isProven && !isContested ? order : undefined;
};

export const askDateOrder: Ask<'dateOrder'> = ({entries}, choices) => {
  const topic = 'dateOrder';
  const numeric = entries.filter(({written}) => written && !written.order);
  if (numeric.length === 0) {
    // 2026-03-14 and 14 Mar 2026 can be read in only one order.
    const answer = entries[0]?.written?.order ?? 'ymd';
    const options = optionsOf({[answer]: `${ORDER_LABELS[answer]} as written`});
    return {topic, prompt: 'Date order', options, answer};
  }
  const proven = provenOrder(numeric.flatMap(({written}) => written ?? []));
  const {date} = numeric[0];
  const prompt = proven ? 'Date order' : `What comes first in ${date}?`;
  const answer = choices.dateOrder ?? proven;
  return {topic, prompt, options: optionsOf(ORDER_LABELS), answer};
};

/** Beside a column of offsets, some apps write local times and others UTC. */
export const askClock: Ask<'clock'> = ({table, columns, entries}, choices) => {
  const isHeadedUtc = named(table.columns, 'utc').some(
    ({index}) => index === columns.date || index === columns.time,
  );
  const lacksOwnOffset = ({row, date, time}: Entry): boolean =>
    Math.abs(Number(readOffset(cellAt(row, columns.offset)))) > 0 &&
    (readTime(time) ?? readDateInAnyOrder(date)?.time)?.offset === null;
  const isInDoubt = columns.offset !== null && entries.some(lacksOwnOffset);
  const prompt = 'Are the times your local ones, or UTC?';
  const options = optionsOf({local: 'Local time', utc: 'UTC'});
  const answer = choices.clock ?? (isHeadedUtc ? 'utc' : undefined);
  return isHeadedUtc || isInDoubt
    ? {topic: 'clock', prompt, options, answer}
    : undefined;
};
