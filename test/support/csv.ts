import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {readRows} from '../../dev/readRows';
import {NEEDED_ROLES} from '../../src/rules/csv/columns/columns';
import {wallClockText} from '../../src/rules/csv/exportText';
import {layoutOf} from '../../src/rules/csv/layout';
import {openTable} from '../../src/rules/csv/openTable';
import {bytesOfText} from '../../src/rules/utf8';
import {aMoment, UTC} from './builders';

/** 07:00 UTC on 4 January 2027. */
export const NOW = aMoment().takenAt;

export const csv = (...lines) => lines.join('\n');

export const sample = name =>
  readFileSync(join(__dirname, '../fixtures/csv', name), 'utf8');

export const open = text => openTable(bytesOfText(text));

export const layout = (text, choices = {}) => layoutOf(open(text), choices);

/** What an import of the file would wait for. */
export const topics = (text, choices) => {
  const {columns, questions} = layout(text, choices);
  return [
    ...NEEDED_ROLES.filter(role => columns[role] === null).map(
      role => `${role}Column`,
    ),
    ...questions
      .filter(({answer}) => answer === undefined)
      .map(({topic}) => topic),
  ];
};

export const read = (text, {zone = UTC, now = NOW, ...choices} = {}) =>
  readRows(layout(text, choices).parseOptions, zone, now);

/** Each weigh-in as "2026-03-14 07:05 82.4", in local time and kilograms. */
export const shown = (text, options) =>
  read(text, options).weighIns.map(weighIn => {
    const {date, time} = wallClockText(weighIn);
    return `${date} ${time.slice(0, 5)} ${weighIn.weightKg.toFixed(1)}`;
  });

export const dates = (text, options) =>
  shown(text, options).map(line => line.slice(0, 10));

export const kgs = (text, options) =>
  shown(text, options).map(line => Number(line.slice(17)));

/** Each unusable row as "3 future". */
export const faults = (text, options) =>
  read(text, options).unusable.map(row => `${row.line} ${row.problem}`);
