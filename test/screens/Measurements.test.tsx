import {screen} from '@testing-library/react-native';
import {
  button,
  fill,
  launch,
  openTab,
  pickDay,
  screenReaderAction,
  tap,
} from '../support/app';
import {aMeasurementSet} from '../support/measurements';
import {aPhone, storedOn} from '../support/phone';

const showMeasurements = async (records = {}) => {
  const phone = await launch(aPhone({day: 14, ...records}));
  await openTab('History');
  await tap('Measurements');
  return phone;
};

const add = async (label, text) => {
  await tap('Add measurements');
  fill(label, text);
  await tap('Save');
};

const stored = async phone => (await storedOn(phone)).measurements;

const TWO_SETS = [
  aMeasurementSet({hipsCm: 104}),
  aMeasurementSet({day: 14, waistCm: 94}),
];

test('the chart gives the latest, the change and waist to height', async () => {
  await showMeasurements({measurements: TWO_SETS, settings: {heightCm: 178}});

  expect(screen.root).toHaveTextContent(
    /Latest94.0 cmSince 4 Jan−5.0 cmWaist to height0.53/,
  );
});

test('someone who weighs in pounds measures in inches, stored unrounded in cm', async () => {
  const phone = await showMeasurements({settings: {defaultUnit: 'lb'}});

  await add('Waist', '37.25');

  expect(await stored(phone)).toMatchObject([
    {waistCm: 37.25 * 2.54, hipsCm: null},
  ]);
});

test('adding to a day that has a set keeps one set', async () => {
  const phone = await showMeasurements();
  await add('Waist', '94');

  await add('Chest', '101');

  expect(await stored(phone)).toMatchObject([{waistCm: 94, chestCm: 101}]);
});

test.each([
  ['29.9', 'Enter a number from 30 to 300 cm'],
  ['9x', 'Enter a number from 30 to 300 cm'],
  ['', 'Enter at least one measurement'],
])('a waist of “%s” is refused with the reason', async (text, reason) => {
  await showMeasurements();

  await add('Waist', text);

  expect(screen.getByText(reason)).toBeOnTheScreen();
});

test('a set can’t be moved onto another', async () => {
  const phone = await showMeasurements({measurements: TWO_SETS});
  await tap(/Today/);
  pickDay('Date', 0);

  await tap('Save');

  expect(await stored(phone)).toEqual(TWO_SETS);
});

describe('deleting a waist measurement', () => {
  let phone;

  beforeEach(async () => {
    phone = await showMeasurements({measurements: TWO_SETS});
    await screenReaderAction(button(/Mon 4 Jan/), 'delete');
  });

  test('leaves that day’s others', async () => {
    expect((await stored(phone))[0]).toMatchObject({
      waistCm: null,
      hipsCm: 104,
    });
  });

  test('can be undone', async () => {
    await tap('Undo');

    expect(await stored(phone)).toEqual(TWO_SETS);
  });
});

test('they export as their own CSV', async () => {
  const phone = await showMeasurements({measurements: TWO_SETS});
  await tap('Export measurements');

  await tap('Save to a file');

  expect(phone.documents.kept).toEqual([
    {
      name: 'weighstone-measurements-2027-01-18.csv',
      bytes:
        'Date,Waist (cm),Hips (cm),Chest (cm)\r\n2027-01-04,99,104,\r\n2027-01-18,94,,\r\n',
    },
  ]);
});

test('a set dated after today is listed, but isn’t the latest', async () => {
  await showMeasurements({
    measurements: [...TWO_SETS, aMeasurementSet({day: 900, waistCm: 80})],
  });

  expect(screen.root).toHaveTextContent(/Latest94.0 cm.*Future80.0 cm/);
});
