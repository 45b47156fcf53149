import fc from 'fast-check';
import {DATE_LABEL_WIDTH, dateTicks} from '../../../src/rules/chart/dateAxis';
import {
  decimalAxis,
  valueTicks,
  weightAxis,
} from '../../../src/rules/chart/valueAxis';
import {KG, LB, ST, START} from '../../support/builders';

const labelsOf = ticks => ticks.map(({label}) => label);

const weightTicks = (lowKg, highKg, notation) =>
  valueTicks(lowKg, highKg, weightAxis(notation));

test.each([
  [KG, ['78', '80', '82', '84', '86', '88']],
  [LB, ['170', '175', '180', '185', '190', '195']],
  [ST, ['12 st', '12 st 7', '13 st', '13 st 7', '14 st']],
])('weight labels are round numbers in %j', (notation, labels) => {
  expect(labelsOf(weightTicks(79, 87, notation))).toEqual(labels);
});

test('equal weights still get an axis with some height', () => {
  expect(labelsOf(weightTicks(80, 80, KG))).toEqual(['79.5', '80.0', '80.5']);
});

test('centimetres can be marked in round inches', () => {
  const ticks = valueTicks(90, 100, decimalAxis(2.54, '.'));

  expect(labelsOf(ticks)).toEqual(['35', '36', '37', '38', '39', '40']);
  expect(ticks[0].value).toBeCloseTo(88.9);
});

test('the weight axis encloses any valid range', () => {
  const weight = fc.double({min: 20, max: 400, noNaN: true});

  fc.assert(
    fc.property(
      weight,
      weight,
      fc.constantFrom(KG, LB, ST),
      (a, b, notation) => {
        const ticks = weightTicks(Math.min(a, b), Math.max(a, b), notation);
        expect(ticks[0].value).toBeLessThan(Math.min(a, b));
        expect(ticks.at(-1).value).toBeGreaterThan(Math.max(a, b));
      },
    ),
    {seed: 1},
  );
});

test.each([
  [7, ['4 Jan', '6 Jan', '8 Jan', '10 Jan']],
  [90, ['1 Feb', '1 Mar', '1 Apr']],
  [365, ['Apr 2027', 'Jul 2027', 'Oct 2027', 'Jan 2028']],
  [3650, ['2028', '2030', '2032', '2034', '2036']],
])('date labels suit a span of %d days', (days, labels) => {
  expect(labelsOf(dateTicks({from: START, to: START + days}, 300))).toEqual(
    labels,
  );
});

test('date labels never overlap', () => {
  fc.assert(
    fc.property(
      fc.integer({min: 7, max: 9000}),
      fc.integer({min: 170, max: 1200}),
      (days, width) => {
        const times = dateTicks({from: START, to: START + days}, width).map(
          ({time}) => time,
        );
        const gaps = times
          .slice(1)
          .map((time, i) => ((time - times[i]) / days) * width);
        // February is a tenth shorter than the average month.
        expect(Math.min(...gaps)).toBeGreaterThan(DATE_LABEL_WIDTH * 0.9);
      },
    ),
    {seed: 1},
  );
});
