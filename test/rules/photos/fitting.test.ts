import {fittedSize, shouldStack} from '../../../src/rules/photos/fitting';

const TALL = {width: 1536, height: 2048};
const WIDE = {width: 2048, height: 1536};
const PHONE = {width: 378, height: 640};
const TABLET_ON_ITS_SIDE = {width: 1030, height: 710};

test('a picture fits whole, and keeps its shape', () => {
  expect(fittedSize(TALL, {width: 186, height: 560})).toEqual({
    width: 186,
    height: 248,
  });
});

test.each([
  ['tall photos on a phone stay side by side', TALL, PHONE, false],
  ['wide photos on a phone are stacked', WIDE, PHONE, true],
  [
    'wide photos on a wide screen stay side by side',
    WIDE,
    TABLET_ON_ITS_SIDE,
    false,
  ],
])('%s', (_, picture, room, isStacked) => {
  expect(shouldStack([picture, picture], room, 80)).toBe(isStacked);
});
