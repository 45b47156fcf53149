import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Platform, Text} from 'react-native';
import DatePicker from '../../src/phone/DatePicker/DatePicker';
import {PALETTES} from '../../src/theme/palettes';
import {START} from '../support/builders';
import {controlAppState} from './support/appState';

jest.mock('react-native-localize', () => ({uses24HourClock: () => true}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn(async () => true)},
}));

const onChange = jest.fn();
let moveTo;

const aPicker = props => (
  <DatePicker
    mode="date"
    value={START}
    onChange={onChange}
    label="Start date"
    valueText="4 January"
    palette={PALETTES.dark}
    {...props}>
    <Text>4 Jan</Text>
  </DatePicker>
);

const press = name => fireEvent.press(screen.getByRole('button', {name}));

const openPicker = props => {
  render(aPicker(props));
  press('Start date');
};

beforeEach(() => {
  jest.clearAllMocks();
  moveTo = controlAppState();
});

test('a screen reader hears a button with its label and value', () => {
  render(aPicker());

  expect(
    screen.getByRole('button', {name: 'Start date'}),
  ).toHaveAccessibilityValue({text: '4 January'});
});

describe('on iOS', () => {
  const picker = () => screen.UNSAFE_queryByType('DateTimePicker');
  const choose = date => act(() => picker().props.onValueChange({}, date));

  test("a date is picked on a calendar in the theme's colours", () => {
    openPicker();

    expect(picker().props).toMatchObject({
      display: 'inline',
      value: new Date(2027, 0, 4, 12),
      themeVariant: 'dark',
      accentColor: PALETTES.dark.primary,
    });
  });

  test('the whole of the latest day is on offer', () => {
    openPicker({latest: START});

    expect(picker().props.maximumDate).toEqual(
      new Date(2027, 0, 4, 23, 59, 59, 999),
    );
  });

  test('Done closes the card and gives the last day chosen', () => {
    openPicker();

    choose(new Date(2027, 0, 5, 12));
    choose(new Date(2027, 0, 6, 23, 59));
    press('Done');

    expect(onChange.mock.calls).toEqual([[START + 2]]);
    expect(picker()).toBeNull();
  });

  test('a tap outside the card keeps the choice', () => {
    openPicker();

    choose(new Date(2027, 0, 5));
    fireEvent.press(screen.getByTestId('date-picker-scrim'));

    expect(onChange).toHaveBeenCalledWith(START + 1);
  });

  test('Done with nothing chosen changes nothing', () => {
    openPicker();

    press('Done');

    expect(onChange).not.toHaveBeenCalled();
  });

  test('a time is picked on a spinner, midnight included', () => {
    openPicker({mode: 'time', value: 450});
    expect(picker().props).toMatchObject({
      display: 'spinner',
      timeZoneName: 'UTC',
      value: new Date('2000-01-01T07:30Z'),
    });

    choose(new Date('2000-01-01T00:00Z'));
    press('Done');

    expect(onChange).toHaveBeenCalledWith(0);
  });

  test('the card closes when the app goes to the background', () => {
    openPicker();

    act(() => moveTo('background'));

    expect(picker()).toBeNull();
  });
});

describe('on Android', () => {
  const {open, dismiss} = DateTimePickerAndroid;
  const dialog = () => open.mock.lastCall[0];
  let os;

  beforeEach(() => {
    os = jest.replaceProperty(Platform, 'OS', 'android');
  });
  afterEach(() => os.restore());

  test("the system's dialog gives the chosen day", () => {
    openPicker();

    act(() => dialog().onValueChange({}, new Date(2027, 0, 3, 12)));

    expect(onChange).toHaveBeenCalledWith(START - 1);
  });

  test("a time is read whatever day it comes on, and follows the phone's clock", () => {
    openPicker({mode: 'time', value: 450});

    act(() => dialog().onValueChange({}, new Date('2027-03-28T19:05Z')));

    expect(dialog()).toMatchObject({mode: 'time', is24Hour: true});
    expect(onChange).toHaveBeenCalledWith(19 * 60 + 5);
  });

  test.each(['onDismiss', 'onError'])(
    'after %s nothing has changed, and it opens again',
    ending => {
      openPicker();

      act(() => dialog()[ending]());
      press('Start date');

      expect(onChange).not.toHaveBeenCalled();
      expect(open).toHaveBeenCalledTimes(2);
    },
  );

  test('new props leave the dialog as it is, and get its answer', () => {
    const newOnChange = jest.fn();
    openPicker();

    screen.rerender(aPicker({value: START + 1, onChange: newOnChange}));
    act(() => dialog().onValueChange({}, new Date(2027, 0, 4)));

    expect(open).toHaveBeenCalledTimes(1);
    expect(newOnChange).toHaveBeenCalledWith(START);
  });

  test.each([
    ['goes to the background', () => act(() => moveTo('background'))],
    ['unmounts', () => screen.unmount()],
  ])('a picker that %s is dismissed, and changes nothing more', (_, leave) => {
    openPicker();

    leave();
    dialog().onValueChange({}, new Date(2027, 0, 3));

    expect(dismiss).toHaveBeenCalledWith('date');
    expect(onChange).not.toHaveBeenCalled();
  });
});
