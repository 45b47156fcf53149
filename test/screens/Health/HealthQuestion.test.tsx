import {screen} from '@testing-library/react-native';
import {happen, launch, openTab, tap} from '../../support/app';
import {backupOf, restoreOn} from '../../support/backups';
import {aGoal, aMoment} from '../../support/builders';
import {aConnectedPhone, kgsOf, openApp} from '../../support/health';
import {aPhone, storedOn} from '../../support/phone';

const countedKgs = async phone => kgsOf((await storedOn(phone)).weighIns);

describe('on a goal of 90 to 80 kg, 89.6 and then someone else’s 62', () => {
  let phone;

  beforeEach(async () => {
    phone = aConnectedPhone({day: 7, goals: [aGoal()]});
    phone.health.addScaleReading(89.6, aMoment(7).takenAt);
    await launch(phone);
    phone.health.addScaleReading(62, aMoment(7, 8).takenAt);
    await happen(() => phone.health.hint());
  });

  test('asks on Home, and finishes nothing', async () => {
    expect(screen.getByText('Is this you?')).toBeOnTheScreen();
    expect(screen.getByText('62.0 kg · Today, 08:00')).toBeOnTheScreen();
    expect(screen.queryByText(/Reached|100%/)).not.toBeOnTheScreen();
    expect((await storedOn(phone)).checkpoints[0].actualKg).toBe(89.6);
  });

  test.each([
    ['It’s me', 'Counted 1 reading as yours', [89.6, 62]],
    ['Not me', 'Left out 1 reading', [89.6]],
  ])('"%s" ends the question', async (answer, toast, kgs) => {
    await tap(answer);

    expect(screen.getByText(toast)).toBeOnTheScreen();
    expect(screen.queryByText('Is this you?')).not.toBeOnTheScreen();
    expect(await countedKgs(phone)).toEqual(kgs);
  });

  test('Undo asks again', async () => {
    await tap('It’s me');

    await tap('Undo');

    expect(screen.getByText('Is this you?')).toBeOnTheScreen();
    expect(await countedKgs(phone)).toEqual([89.6]);
  });
});

test.each([
  [/^57.8 k/, [58, 57.8]],
  ['Both', [82.4, 58, 82.1, 57.8]],
  ['Neither', []],
])(
  'a first read of two people asks whose, and takes %s',
  async (answer, kgs) => {
    const phone = aConnectedPhone({day: 4});
    [82.4, 58, 82.1, 57.8].forEach((kg, day) =>
      phone.health.addScaleReading(kg, aMoment(day).takenAt),
    );
    await launch(phone);
    expect(screen.getByText('Which is you?')).toBeOnTheScreen();

    await tap(answer);

    expect(await countedKgs(phone)).toEqual(kgs);
    expect(screen.queryByText(/ you\?/)).not.toBeOnTheScreen();
  },
);

test('after a reset and an older backup, Connect offers our own later weights', async () => {
  const old = await openApp();
  await old.log(88, {day: -2});
  const bytes = await backupOf(old.phone);
  await old.log(87.5, {day: -1});
  const phone = {...aPhone(), health: old.phone.health};
  await restoreOn(phone, bytes);
  await launch(phone);
  await openTab('Settings');
  await tap(/Health/);

  await tap('Connect');
  expect(screen.getByText(/still has 1 weigh-in that/)).toBeOnTheScreen();
  await tap('Bring back');

  expect(await countedKgs(phone)).toEqual([88, 87.5]);
});

test('a restore on a connected phone is followed by a full read', async () => {
  const phone = aConnectedPhone();
  phone.documents.kept.push({
    name: 'backup.json',
    bytes: await backupOf(aPhone({goals: [aGoal()]})),
  });
  await launch(phone);
  phone.health.addScaleReading(89, aMoment(-400).takenAt);

  await tap('Restore a backup');
  await tap('Replace my data');
  await happen();

  expect(await countedKgs(phone)).toEqual([89]);
});

test('a first read of three people offers each of them', async () => {
  const phone = aConnectedPhone({day: 9});
  [82.4, 58, 31, 82.1, 57.8, 31.2, 82, 57.9, 31.1].forEach((kg, day) =>
    phone.health.addScaleReading(kg, aMoment(day).takenAt),
  );
  await launch(phone);

  await tap(/^31.1 k/);

  expect(await countedKgs(phone)).toEqual([31, 31.2, 31.1]);
});
