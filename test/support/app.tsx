import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {View} from 'react-native';
import App from '../../src/App';
import {DAY_MS} from '../../src/rules/time/days';
import {START} from './builders';
import {aPhone, settled} from './phone';
import {resizeWindow} from './window';

// Lists and toasts run timers, which then move only while a test waits for something.
jest.useFakeTimers();

beforeEach(() => resizeWindow(390, 844));

const DatePicker = ({label, onChange, children}) => (
  <View aria-label={label} onPick={onChange}>
    {children}
  </View>
);

const Gradient = colors => <View testID="backdrop" {...colors} />;

/** Does something to the phone, and lets the app respond. */
export const happen = event =>
  act(async () => {
    event?.();
    await settled();
  });

export const launch = async (phone = aPhone()) => {
  render(<App device={{...phone, DatePicker, Gradient}} />);
  await happen();
  await happen();
  return phone;
};

export const restart = phone => {
  screen.unmount();
  return launch(phone);
};

export const button = name => screen.getByRole('button', {name});

export const tap = async (name, role = 'button') => {
  fireEvent.press(await screen.findByRole(role, {name}));
  await happen();
};

export const choose = name => tap(name, 'radio');

export const openTab = name => tap(name, /^(tab|button)$/);

export const flip = async name => {
  const toggle = screen.getByLabelText(name);
  // The native prop is `value` on iOS and `on` on Android.
  fireEvent(toggle, 'valueChange', !(toggle.props.value ?? toggle.props.on));
  await happen();
};

export const fill = (label, text) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

export const pickDay = (label, day) =>
  fireEvent(screen.getByLabelText(label), 'pick', START + day);

export const pickHour = (label, hour) =>
  fireEvent(screen.getByLabelText(label), 'pick', hour * 60);

export const pressKeys = async keys => {
  for (const key of keys) {
    fireEvent.press(screen.getByLabelText(key === '.' ? 'Decimal point' : key));
  }
  await happen();
};

export const logWeight = async keys => {
  await tap('Log weight');
  await pressKeys(keys);
  await tap('Save');
};

export const openGoal = () => tap(/ by \d/);

export const goalAction = async name => {
  await tap('Goal actions');
  await tap(name);
};

export const screenReaderAction = (element, actionName) =>
  happen(() =>
    fireEvent(element, 'accessibilityAction', {nativeEvent: {actionName}}),
  );

export const passDays = (phone, days) =>
  happen(() => phone.clock.advance(days * DAY_MS));

export const leaveFor = async (phone, seconds) => {
  await happen(() => phone.lifecycle.moveTo('background'));
  phone.clock.state.aheadMs += seconds * 1000;
  await happen(() => phone.lifecycle.moveTo('foreground'));
};

export const checkpointRows = () => screen.getAllByTestId('checkpoint');

export const weighInRows = () => screen.queryAllByTestId('weigh-in');
