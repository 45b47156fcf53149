import {fireEvent, screen} from '@testing-library/react-native';
import {
  happen,
  launch,
  leaveFor,
  openTab,
  pickDay,
  restart,
  tap,
} from '../../support/app';
import {aPhoto, jpegBytes, weighInsOf} from '../../support/builders';
import {aLockedPhone, enterPin} from '../../support/locks';
import {aPhone} from '../../support/phone';

const UNDATED = {bytes: jpegBytes(), width: 3, height: 4};
const DATED = {...UNDATED, exifDate: '2027:01:11 08:00:00'};
const QUESTION = 'When were these taken?';
const RECORDS = {
  day: 35,
  photos: [aPhoto({day: 20})],
  weighIns: weighInsOf({0: 90, 35: 84.8}),
};

const tiles = text =>
  screen.queryAllByRole('button', {name: `Progress photo, ${text}`});

const importing = async (phone, pictures) => {
  phone.camera.choose = async () => pictures;
  await tap('Import');
};

/** Opens the library, and gives the way to come back from it. */
const startImport = async phone => {
  let finish;
  await importing(phone, new Promise(resolve => (finish = resolve)));
  return pictures => happen(() => finish(pictures));
};

const showVault = async (records = RECORDS) => {
  const phone = await launch(aPhone(records));
  await openTab('Photos');
  return phone;
};

describe('a batch in which two photos have no date', () => {
  let phone;

  beforeEach(async () => {
    phone = await showVault();
    await importing(phone, [UNDATED, DATED, null, UNDATED]);
  });

  test('takes one answer for both, and leaves the third its own date', async () => {
    pickDay('Date taken', 0);
    await tap('Save');

    expect(tiles('4 Jan 2027, 90.0 kilograms')).toHaveLength(2);
    expect(tiles('11 Jan 2027')).toHaveLength(1);
  });

  test('keeps them with no date or weight if the question is closed', async () => {
    await tap('Close');

    expect(tiles('No date')).toHaveLength(2);
  });

  test('says what it left out once the question is out of the way', async () => {
    await tap('Close');

    expect(
      screen.getByText('Left out 1 image that could not be read.'),
    ).toBeOnTheScreen();
  });

  test('can still be dated after the app is killed at the question', async () => {
    await restart(phone);
    await openTab('Photos');

    await tap('Set date');
    await tap('Taken today');

    expect(tiles('8 Feb 2027, 84.8 kilograms')).toHaveLength(2);
  });

  test('can be dated one photo at a time', async () => {
    await tap('Close');
    await happen(() => fireEvent.press(tiles('No date')[0]));

    await tap('Set date');
    await tap('Taken today');
    await tap('Close');

    expect(tiles('No date')).toHaveLength(1);
  });

  test('keeps the question open if the answer can’t be saved', async () => {
    phone.disk.isFull = true;

    await tap('Taken today');

    expect(screen.getByText('Could not save')).toBeOnTheScreen();
    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  });
});

test('the offer of a lock waits for the question', async () => {
  await importing(await showVault({}), [UNDATED]);
  expect(screen.queryByText('Lock your photos?')).toBeNull();

  await tap('Taken today');

  expect(screen.getByText('Lock your photos?')).toBeOnTheScreen();
});

test('the question doesn’t follow someone who has left the vault', async () => {
  const finish = await startImport(await showVault());
  await openTab('Settings');

  await finish([UNDATED, UNDATED]);

  expect(screen.getByText('Added 2 photos')).toBeOnTheScreen();
  expect(screen.queryByText(QUESTION)).toBeNull();
});

describe('with the photo lock on', () => {
  let phone;

  beforeEach(async () => {
    phone = await launch(
      aLockedPhone({...RECORDS, settings: {photoLock: true}}),
    );
    await openTab('Photos');
    await enterPin();
  });

  test('the lock hides the question’s photos', async () => {
    await importing(phone, [UNDATED, UNDATED]);

    await leaveFor(phone, 1);

    expect(screen.queryAllByLabelText('Progress photo')).toEqual([]);
  });

  test('a long look through the library leads to the lock, and then the question', async () => {
    const finish = await startImport(phone);
    await leaveFor(phone, 60);
    await finish([UNDATED, UNDATED]);

    await enterPin();

    expect(await screen.findByText(QUESTION)).toBeOnTheScreen();
  });
});
