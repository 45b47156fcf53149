import {screen} from '@testing-library/react-native';
import {
  choose,
  fill,
  goalAction,
  happen,
  launch,
  leaveFor,
  logWeight,
  openGoal,
  openTab,
  pickHour,
  restart,
  tap,
} from '../../support/app';
import {backupOf, restoreOn} from '../../support/backups';
import {aGoal, aMoment} from '../../support/builders';
import {aConnectedPhone} from '../../support/health';
import {aLockedPhone, enterPin} from '../../support/locks';
import {aPhone, damageWeighIns} from '../../support/phone';
import {TOKYO} from '../../support/zones';

const aRemindedPhone = () =>
  aPhone({goals: [aGoal()], settings: {reminderMode: 'checkpoints'}});

const firstReminder = phone => phone.notifications.scheduled[0]?.at;

const showReminders = async () => {
  const phone = await launch();
  await openTab('Settings');
  await tap(/Reminders/);
  return phone;
};

test('permission is asked only on turning them on', async () => {
  const {notifications} = await showReminders();
  expect(notifications.prompts).toBe(0);

  await choose('Every day');

  expect(notifications.prompts).toBe(1);
});

test('restoring a backup that had them on asks for permission', async () => {
  const phone = await restoreOn(aPhone(), await backupOf(aRemindedPhone()));

  expect(phone.notifications.prompts).toBe(1);
});

test('a new time moves them', async () => {
  const phone = await showReminders();
  await choose('Every day');

  await happen(() => pickHour('Time', 20));

  expect(firstReminder(phone)).toBe(aMoment(0, 20).takenAt);
});

describe('the offer on a goal', () => {
  test('turns them on for checkpoint days', async () => {
    const phone = await launch(aPhone({goals: [aGoal()]}));
    await openGoal();

    await tap('Turn on reminders');

    expect(firstReminder(phone)).toBe(aMoment(7).takenAt);
  });

  test('never returns once dismissed', async () => {
    const phone = await launch(aPhone({goals: [aGoal()]}));
    await openGoal();

    await tap('Dismiss');
    await restart(phone);
    await openGoal();

    expect(screen.queryByText('Turn on reminders')).not.toBeOnTheScreen();
  });
});

test('their text names no weight and no goal', async () => {
  const [{title, body}] = (await launch(aRemindedPhone())).notifications
    .scheduled;

  expect(title + body).not.toMatch(/\d|Spring/);
});

describe('they are scheduled again', () => {
  test('after a goal is archived', async () => {
    const phone = await launch(aRemindedPhone());
    await openGoal();

    await goalAction('Archive');

    expect(firstReminder(phone)).toBeUndefined();
  });

  test('after a change of time zone', async () => {
    const phone = await launch(aRemindedPhone());

    phone.clock.zone = TOKYO;
    await leaveFor(phone, 1);

    expect(firstReminder(phone)).toBe(aMoment(7, 7 - 9).takenAt);
  });

  test('after a restore', async () => {
    const phone = aPhone();
    phone.documents.kept.push({
      name: 'backup.json',
      bytes: await backupOf(aRemindedPhone()),
    });
    await launch(phone);

    await tap('Restore a backup');
    await tap('Replace my data');

    expect(firstReminder(phone)).toBe(aMoment(7).takenAt);
  });

  test('after a reset', async () => {
    const phone = await launch(
      aLockedPhone({settings: {lockMode: 'pin', reminderMode: 'daily'}}),
    );

    await tap('Forgot your PIN?');
    fill('Type ERASE to confirm', 'ERASE');
    await tap('Erase everything');

    expect(firstReminder(phone)).toBeUndefined();
  });

  test('only if the list has changed', async () => {
    const phone = await launch(aRemindedPhone());
    const {scheduled} = phone.notifications;

    await logWeight('89');

    expect(phone.notifications.scheduled).toBe(scheduled);
  });
});

test('one that may be running late isn’t cancelled', async () => {
  const phone = await launch(aRemindedPhone());

  await happen(() =>
    phone.clock.advance(aMoment(7, 7.5).takenAt - phone.clock.now()),
  );

  expect(firstReminder(phone)).toBe(aMoment(7).takenAt);
});

test('a cold start doesn’t cancel one that may be running late', async () => {
  const phone = await launch(aRemindedPhone());
  phone.clock.state.aheadMs = aMoment(7, 7.5).takenAt - phone.clock.now();

  await restart(phone);

  expect(firstReminder(phone)).toBe(aMoment(7).takenAt);
});

test('a reset forgets reminders that were waiting for permission', async () => {
  const phone = aLockedPhone({
    settings: {lockMode: 'pin', reminderMode: 'daily'},
  });
  phone.notifications.isDenied = true;
  await launch(phone);
  await tap('Forgot your PIN?');
  fill('Type ERASE to confirm', 'ERASE');
  await tap('Erase everything');

  phone.notifications.isDenied = false;
  await leaveFor(phone, 5);

  expect(firstReminder(phone)).toBeUndefined();
});

test('unreadable data cancels none', async () => {
  const phone = await launch(aRemindedPhone());

  damageWeighIns(phone);
  await restart(phone);

  expect(phone.notifications.scheduled).toHaveLength(10);
});

test('logging clears one that is showing', async () => {
  const {notifications} = await launch(aRemindedPhone());
  notifications.isShowing = true;

  await logWeight('89');

  expect(notifications.isShowing).toBe(false);
});

test('a scale reading clears one that is showing', async () => {
  const phone = await launch(aConnectedPhone());
  phone.notifications.isShowing = true;

  phone.health.addScaleReading(89, aMoment().takenAt);
  await leaveFor(phone, 5);

  expect(phone.notifications.isShowing).toBe(false);
});

test('tapping one opens Log Weight', async () => {
  const {notifications} = await launch(aRemindedPhone());

  await happen(() => notifications.tap());

  expect(screen.getByRole('heading', {name: 'Log weight'})).toBeOnTheScreen();
});

test('a tap that starts the app opens Log Weight after the lock', async () => {
  const phone = aLockedPhone();
  phone.notifications.tap();
  await launch(phone);
  expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();

  await enterPin();

  expect(screen.getByRole('heading', {name: 'Log weight'})).toBeOnTheScreen();
});
