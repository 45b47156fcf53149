import fc from 'fast-check';
import {exportText} from '../../../src/rules/csv/exportText';
import {UNITS} from '../../../src/rules/weights/weights';
import {aWeighIn, lb} from '../../support/builders';
import {NOW, read} from '../../support/csv';

test('the file has a byte-order mark, a header and a row for each weigh-in', () => {
  const weighIn = aWeighIn({
    weightKg: 82.4,
    utcOffsetMinutes: 330,
    note: 'café, late',
  });

  expect(exportText([weighIn], 'kg')).toBe(
    '\uFEFFDate,Time,Weight,Unit,Source,Note\r\n' +
      '2027-01-04,12:30:00 UTC+05:30,82.4,kg,manual,"café, late"\r\n',
  );
});

test.each([
  [180, 'lb', ',180,lb,'],
  [181.7, 'st', ',12 st 13.7 lb,st,'],
  [196, 'st', ',14 st 0 lb,st,'],
])('%d lb is written in %s as it was typed', (pounds, unit, cells) => {
  expect(exportText([aWeighIn({weightKg: lb(pounds)})], unit)).toContain(cells);
});

test.each(['=1+1', '+2 kg', '-1\nkg', '@home'])(
  'the note %j stays text in a spreadsheet',
  note => {
    expect(exportText([aWeighIn({note})], 'kg')).toContain(`,"'${note}"`);
  },
);

test.each([
  'Started on\nMar 3, 2020, at the gym',
  'Old log:\n2020-03-03,07:00,90.1,kg,manual,tea',
  'one\r\ntwo',
  'she said, "well done"',
  'deleted',
  `Before:${'\n3/3/2020 90.1'.repeat(9)}`,
  `Before:${'\n3/3/2020;90.1'.repeat(9)}`,
])('the note %j comes back unchanged', note => {
  const {weighIns} = read(exportText([aWeighIn({note})], 'kg'));

  expect(weighIns[0].note).toBe(note);
});

const anyWeighIn = fc.record({
  takenAt: fc.integer({min: 0, max: NOW}),
  utcOffsetMinutes: fc.constantFrom(-720, -210, 0, 60, 345, 840),
  weightKg: fc.oneof(
    fc.integer({min: 2000, max: 40000}).map(hundredths => hundredths / 100),
    fc.integer({min: 441, max: 8818}).map(tenths => lb(tenths / 10)),
    fc.double({min: 20, max: 400, noNaN: true}),
  ),
  note: fc.string({
    unit: fc.constantFrom(
      ...'=+-@\'",;\t\n é🙂4',
      'weight',
      '3/4/26',
      'Mar 3, 2020',
      '82.4',
    ),
  }),
});

test.each(UNITS)(
  'an export in %s imports back the same in another zone',
  unit => {
    fc.assert(
      fc.property(fc.array(anyWeighIn, {minLength: 1}), weighIns => {
        const text = exportText(weighIns.map(aWeighIn), unit);

        expect(read(text, {zone: () => 540}).weighIns).toEqual(
          weighIns.map(weighIn => ({
            ...weighIn,
            weightKg: expect.closeTo(weighIn.weightKg, 8),
          })),
        );
      }),
      {seed: 9, numRuns: 200},
    );
  },
);
