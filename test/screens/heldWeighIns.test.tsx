import {screen} from '@testing-library/react-native';
import {launch, leaveFor, openTab, tap, weighInRows} from '../support/app';
import {aMoment} from '../support/builders';
import {aConnectedPhone} from '../support/health';
import {storedOn} from '../support/phone';

const showHistoryWithStranger = async () => {
  const phone = aConnectedPhone({day: 1});
  phone.health.addScaleReading(89.6, aMoment(0).takenAt);
  await launch(phone);
  phone.health.addScaleReading(62, aMoment(1).takenAt);
  await leaveFor(phone, 1);
  await openTab('History');
  return phone;
};

const countedKgs = async phone =>
  (await storedOn(phone)).weighIns.map(({weightKg}) => weightKg);

test('History marks a held reading, and leaves it out of the figures', async () => {
  await showHistoryWithStranger();

  expect(weighInRows()[0]).toHaveTextContent(
    /Not counted.*Is this you\?.*62.0 kg/,
  );
  expect(screen.root).toHaveTextContent(/Low89.6 kg/);
});

test('History can make it count', async () => {
  const phone = await showHistoryWithStranger();
  await tap(/62.0 k/);

  await tap('It’s me');

  expect(await countedKgs(phone)).toEqual([89.6, 62]);
});

test('History still lists readings once none of them counts', async () => {
  const phone = await showHistoryWithStranger();
  await tap(/89.6 k/);

  await tap('Not me');

  expect(await countedKgs(phone)).toEqual([]);
  expect(weighInRows()).toHaveLength(2);
});

test('saving an untouched form keeps a correction made in Health meanwhile', async () => {
  const phone = aConnectedPhone();
  const id = phone.health.addScaleReading(98.5, aMoment().takenAt);
  await launch(phone);
  await openTab('History');
  await tap(/98.5 k/);
  phone.health.correctScaleReading(id, 88.5);
  await leaveFor(phone, 5);

  await tap('Save');

  expect(await countedKgs(phone)).toEqual([88.5]);
});
