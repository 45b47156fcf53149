import {
  extentOf,
  keptWithin,
  snapped,
  spanOfView,
  timeAcross,
  viewOfDays,
  viewShowing,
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
  expect(extentOf({times: [100.3]})).toEqual({from: 94, to: 101});
});

test('a view comes to rest on whole days', () => {
  const view = snapped({length: 7.3, to: 207.6}, EXTENT);

  expect(spanOfView(view, EXTENT)).toEqual({from: 201, to: 208});
});

test('a zoomed view that reaches the latest weigh-in takes in the next', () => {
  const view = viewOfDays(390, 420, EXTENT);

  expect(spanOfView(view, {...EXTENT, to: 401})).toEqual({from: 391, to: 401});
});

test('showing a day that is already in view moves nothing', () => {
  const view = {length: 30, to: 230};

  expect(viewShowing(view, 200, EXTENT)).toBe(view);
});

test('showing a day out of view ends the view on it', () => {
  expect(viewShowing({length: '1M'}, 200, EXTENT)).toEqual({
    length: '1M',
    to: 201,
  });
});
