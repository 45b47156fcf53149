import Papa from 'papaparse';
import {read, sample, shown, topics} from '../../support/csv';

const TIMED = [
  '2026-03-14 07:05 82.4',
  '2026-03-15 19:30 82.1',
  '2026-03-17 06:50 81.6',
];
const UNTIMED = TIMED.map(line => line.replace(/\d\d:\d\d/, '00:00'));

const resaved = (text, change, config) => {
  const delimiter = ['\t', ';', ','].find(each => text.includes(each));
  const {data} = Papa.parse(text, {delimiter});
  const width = Math.max(...data.map(cells => cells.length));
  const padded = data.map(cells =>
    Array.from({length: width}, (_, at) => cells[at] ?? ''),
  );
  return Papa.unparse(padded.map(change), config);
};

describe.each([
  ['eufy.csv', TIMED, {person: 'Profile 1'}],
  ['fitbit.csv', UNTIMED, {unit: 'lb'}],
  ['garmin.csv', TIMED, {}],
  ['google-fit.csv', UNTIMED, {}],
  ['health-export.csv', TIMED, {}],
  ['libra.csv', TIMED, {}],
  ['myfitnesspal.csv', UNTIMED, {unit: 'lb'}],
  ['openscale-2.csv', TIMED, {unit: 'kg'}],
  ['openscale-3.csv', TIMED, {unit: 'kg'}],
  ['renpho.csv', TIMED, {}],
  ['sheet-german.csv', UNTIMED, {}],
  ['sheet-no-header.csv', UNTIMED, {}],
  ['sheet-stone.tsv', UNTIMED, {}],
  ['withings.csv', TIMED, {}],
  ['zepp.csv', TIMED, {unit: 'kg'}],
])('%s', (name, expected, answers) => {
  test('asks only what the file leaves open', () => {
    expect(topics(sample(name))).toEqual(Object.keys(answers));
  });

  test('gives its three weigh-ins', () => {
    expect(shown(sample(name), answers).sort()).toEqual(expected);
  });

  test.each([
    ['semicolons and quotes', cells => cells, {delimiter: ';', quotes: true}],
    [
      'tabs and old Mac line ends',
      cells => cells,
      {delimiter: '\t', newline: '\r'},
    ],
    [
      'a space after each comma',
      cells => cells,
      {delimiter: ', ', quotes: true},
    ],
    ['its columns reversed', cells => cells.reverse(), {}],
  ])('reads the same when saved with %s', (_, change, config) => {
    const text = resaved(sample(name), change, config);

    expect(shown(text, answers).sort()).toEqual(expected);
  });
});

test.each([
  ['dmy', '2026-04-03 00:00 82.4'],
  ['mdy', '2026-03-04 00:00 82.4'],
])('ambiguous dates follow the answer %s', (dateOrder, first) => {
  expect(shown(sample('ambiguous-dates.csv'), {dateOrder})[0]).toBe(first);
});

test.each([
  ['libra.csv', 'after a run'],
  ['sheet-german.csv', 'nach dem Frühstück'],
  ['renpho.csv', ''],
])('%s gives its notes', (name, note) => {
  const {weighIns} = read(sample(name));

  expect(weighIns.map(weighIn => weighIn.note)).toEqual(['', note, '']);
});
