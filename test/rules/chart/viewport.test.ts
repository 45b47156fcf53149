import {
  extentOf,
  keptWithin,
  timeAcross,
  zoomed,
} from '../../../src/rules/chart/viewport';

const EXTENT = {from: 100, to: 400};

test('a drag stops at the first weigh-in', () => {
  expect(keptWithin({from: 50, to: 80}, EXTENT)).toEqual({from: 100, to: 130});
});

test('a drag stops at the last weigh-in', () => {
  expect(keptWithin({from: 390, to: 420}, EXTENT)).toEqual({
    from: 370,
    to: 400,
  });
});

test('a pinch keeps the time under the fingers still', () => {
  const span = {from: 200, to: 300};

  expect(timeAcross(zoomed(span, 2, 0.25, EXTENT), 0.25)).toBe(225);
});

test('a pinch zooms in no further than a week', () => {
  expect(zoomed({from: 200, to: 300}, 1000, 0, EXTENT)).toEqual({
    from: 200,
    to: 207,
  });
});

test('a pinch zooms out no further than the data', () => {
  expect(
    keptWithin(zoomed({from: 200, to: 300}, 0.01, 0.5, EXTENT), EXTENT),
  ).toEqual(EXTENT);
});

test('one weigh-in gets a week around it', () => {
  expect(extentOf({times: [100.3], kgs: [80]})).toEqual({from: 94, to: 101});
});
