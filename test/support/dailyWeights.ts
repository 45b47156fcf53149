import fc from 'fast-check';
import {HEAVIEST_KG, LIGHTEST_KG} from '../../src/rules/weights/weights';

export const weightsEvery = (gapDays, weightsKg, firstDay = 0) =>
  weightsKg.map((kg, index) => ({day: firstDay + index * gapDays, kg}));

/** A straight line of readings from day 0, with repeatable noise up to `noiseKg`. */
export const aLog = ({
  count = 60,
  gapDays = 1,
  startKg = 80,
  kgPerDay = 0,
  noiseKg = 0,
} = {}) =>
  Array.from({length: count}, (_, index) => ({
    day: index * gapDays,
    kg: startKg + kgPerDay * index * gapDays + noiseKg * Math.sin(index ** 2),
  }));

const anyStep = fc.record({
  gapDays: fc.oneof(
    {weight: 10, arbitrary: fc.integer({min: 1, max: 3})},
    {weight: 10, arbitrary: fc.integer({min: 1, max: 180})},
    {weight: 1, arbitrary: fc.integer({min: 1, max: 4000})},
  ),
  kg: fc.double({min: LIGHTEST_KG, max: HEAVIEST_KG, noNaN: true}),
});

/** Any log that the app would accept, however unlike a person's. */
export const anyLog = fc
  .array(anyStep, {maxLength: 80, size: 'max'})
  .map(steps => {
    let day = 0;
    return steps.map(({gapDays, kg}) => ({day: (day += gapDays), kg}));
  });
