import {readRows} from '../../dev/readRows';
import {wallClockText} from '../../src/rules/csv/exportText';
import {layoutOf} from '../../src/rules/csv/layout';
import {openTable} from '../../src/rules/csv/openTable';
import {bytesOfText} from '../../src/rules/utf8';
import {aMoment, UTC} from './builders';

/** 07:00 UTC on 4 January 2027. */
export const NOW = aMoment().takenAt;

export const csv = (...lines) => lines.join('\n');

export const open = text => openTable(bytesOfText(text));

export const layout = (text, choices = {}) => layoutOf(open(text), choices);

export const topics = (text, choices) =>
  layout(text, choices).questions.map(question => question.topic);

export const read = (text, {zone = UTC, now = NOW, ...choices} = {}) =>
  readRows(layout(text, choices).parseOptions, zone, now);

/** Each weigh-in as "2026-03-14 07:05 82.4", in local time and kilograms. */
export const shown = (text, options) =>
  read(text, options).weighIns.map(weighIn => {
    const {date, time} = wallClockText(weighIn);
    return `${date} ${time.slice(0, 5)} ${weighIn.weightKg.toFixed(1)}`;
  });

/** Each unusable row as "3 future". */
export const faults = (text, options) =>
  read(text, options).unusable.map(row => `${row.line} ${row.problem}`);
