import {fireEvent, screen} from '@testing-library/react-native';
import {
  button,
  flip,
  happen,
  launch,
  openTab,
  pressKeys,
  tap,
} from '../support/app';
import {aConnectedPhone} from '../support/health';
import {storedOn} from '../support/phone';

const SPOT = {nativeEvent: {pageX: 200, pageY: 700}};

const tapAt = (timeStamp, name, place = SPOT) =>
  happen(() => {
    jest.setSystemTime(timeStamp);
    fireEvent.press(button(name), place);
  });

describe('after Save', () => {
  let phone;
  let savedAt = 0;

  beforeEach(async () => {
    savedAt += 10_000;
    phone = await launch();
    await tap('Log weight');
    await pressKeys('80');
    await tapAt(savedAt, 'Save');
  });

  test.each([
    ['at once in the same place is ignored', 150, SPOT, 1],
    ['a moment later counts', 600, SPOT, 0],
    [
      'at once in another place counts',
      150,
      {nativeEvent: {pageX: 330, pageY: 640}},
      0,
    ],
  ])('a tap on Undo %s', async (_, afterMs, place, weighIns) => {
    await tapAt(savedAt + afterMs, 'Undo', place);

    expect((await storedOn(phone)).weighIns).toHaveLength(weighIns);
  });
});

test('a key takes a double tap as two presses', async () => {
  await launch();
  await tap('Log weight');

  await tapAt(100, '8');
  await tapAt(200, '8');

  expect(screen.getByText('88')).toBeOnTheScreen();
});

test('the second tap doesn’t flip a switch that has come under it', async () => {
  const phone = await launch(aConnectedPhone());
  await openTab('Settings');
  await tapAt(90_000, /Health/);

  fireEvent(screen.getByLabelText('Write weights'), 'touchStart', {
    nativeEvent: {changedTouches: [SPOT.nativeEvent]},
  });
  await flip('Write weights');

  expect((await storedOn(phone)).settings.healthWrite).toBe(true);
});
