import {screen} from '@testing-library/react-native';
import {
  button,
  choose,
  launch,
  leaveFor,
  openTab,
  restart,
  tap,
} from '../../support/app';
import {aMoment} from '../../support/builders';

let phone;

beforeEach(async () => {
  phone = await launch();
  await openTab('Settings');
  await tap(/Reminders/);
  phone.notifications.isDenied = true;
  await choose('Every day');
});

test('a refusal is explained', () => {
  expect(
    screen.getByText('Notifications are off for Weighstone'),
  ).toBeOnTheScreen();
});

test('Settings shows no time while notifications are refused', async () => {
  await tap('Back');

  expect(button(/Reminders/)).toHaveTextContent(/Not allowed/);
  expect(screen.queryByText('07:00')).not.toBeOnTheScreen();
});

test('the chosen mode outlives a restart', async () => {
  await restart(phone);
  await openTab('Settings');
  await tap(/Reminders/);

  expect(screen.getByRole('radio', {name: 'Every day'})).toBeChecked();
  expect(screen.getByText(/Notifications are off/)).toBeOnTheScreen();
});

test.each([
  ['coming back', () => leaveFor(phone, 5)],
  ['a restart', () => restart(phone)],
])(
  'allowing them in system settings turns them on, after %s',
  async (_, comeBack) => {
    Object.assign(phone.notifications, {isDenied: false, scheduled: []});

    await comeBack();

    expect(phone.notifications.scheduled[0].at).toBe(aMoment(1).takenAt);
  },
);
