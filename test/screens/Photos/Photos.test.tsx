import {fireEvent, screen} from '@testing-library/react-native';
import {StorageError} from '../../../src/rules/errors';
import {
  happen,
  launch,
  leaveFor,
  openGoal,
  openTab,
  pickDay,
  tap,
} from '../../support/app';
import {aGoal, aPhoto, jpegBytes, weighInsOf} from '../../support/builders';
import {aLockedPhone, choosePin, enterPin} from '../../support/locks';
import {aPhone, storedOn} from '../../support/phone';

const A_PICTURE = {
  bytes: jpegBytes(),
  width: 3,
  height: 4,
  exifDate: '2026:12:25 08:00:00',
};

const pictures = () => screen.queryAllByLabelText('Progress photo');

const showVault = async (phone = aPhone()) => {
  phone.camera.choose = async () => [A_PICTURE];
  await launch(phone);
  await openTab('Photos');
  return phone;
};

const twoPhotos = () =>
  aPhone({
    day: 35,
    photos: [aPhoto({day: 35}), aPhoto()],
    weighIns: weighInsOf({0: 90, 35: 84.8}),
  });

test('importing several says that the originals are still in the library', async () => {
  const phone = await showVault(twoPhotos());
  phone.camera.choose = async () => [A_PICTURE, A_PICTURE];

  await tap('Import');

  expect(pictures()).toHaveLength(4);
  expect(
    screen.getByText('The originals are still in your library.'),
  ).toBeOnTheScreen();
});

test('the first photo brings an offer that turns the lock on', async () => {
  const phone = await showVault();
  await tap('Take photo');

  await tap('Turn on photo lock');
  await choosePin();

  expect((await storedOn(phone)).settings.photoLock).toBe(true);
});

test('a refused camera links to the system’s settings', async () => {
  const phone = await showVault({...aPhone(), openSettings: jest.fn()});
  phone.camera.isDenied = true;

  await tap('Take photo');
  await tap('Open settings');

  expect(phone.openSettings).toHaveBeenCalled();
});

test('an unreadable image says so', async () => {
  const phone = await showVault();
  phone.camera.choose = () => Promise.reject(new Error());

  await tap('Import');

  expect(screen.getByText('That image could not be read')).toBeOnTheScreen();
  expect(screen.queryByText(/storage/)).toBeNull();
});

test('a failure that isn’t the disk’s doesn’t blame it', async () => {
  const phone = await showVault({...aPhone(), log: jest.fn()});
  phone.files.move = () => Promise.reject(new TypeError());

  await tap('Take photo');

  expect(screen.getByText(/Something went wrong/)).toBeOnTheScreen();
  expect(screen.queryByText(/storage/)).toBeNull();
});

describe('importing onto a full disk', () => {
  let phone;

  beforeEach(async () => {
    phone = await showVault();
    phone.disk.isFull = true;
    await tap('Import');
  });

  test('says so', () => {
    expect(screen.getByText('Could not save the photo')).toBeOnTheScreen();
    expect(screen.getByText(/storage may be full/)).toBeOnTheScreen();
  });

  test('leaves no file behind', () => {
    expect(phone.files.contents.size).toBe(0);
  });
});

test('a photo whose record can’t be written takes its file away again', async () => {
  const phone = await showVault();
  phone.storage.write = () => {
    throw new StorageError('No space left on device');
  };

  await tap('Import');

  expect(screen.getByText(/storage may be full/)).toBeOnTheScreen();
  expect(phone.files.contents.size).toBe(0);
});

test('a missing file shows a placeholder', async () => {
  await showVault(twoPhotos());

  fireEvent(pictures()[0], 'error');

  expect(screen.getByText('File missing')).toBeOnTheScreen();
});

test('only the first tiles of 2,000 photos are drawn', async () => {
  await showVault(aPhone({photos: Array.from({length: 2000}, () => aPhoto())}));

  expect(pictures().length).toBeLessThan(30);
});

test('a day’s photos share one date and weight', async () => {
  await showVault(
    aPhone({photos: [aPhoto(), aPhoto()], weighIns: weighInsOf({0: 90})}),
  );

  expect(pictures()).toHaveLength(2);
  expect(screen.getAllByText(/^(4 Jan 2027|90.0 kg)$/)).toHaveLength(2);
});

test('a photo’s weight follows a change of its date', async () => {
  await showVault(twoPhotos());
  await tap(/84.8 kilograms/);

  pickDay('Date', 2);

  expect(screen.getByText('≈ 90.0 kg')).toBeOnTheScreen();
});

test('deleting a photo removes its file', async () => {
  const phone = await showVault(twoPhotos());
  await tap(/84.8 kilograms/);

  await tap('Delete');
  await tap('Delete photo');

  expect(phone.files.contents.size).toBe(1);
});

describe('with the photo lock on', () => {
  const lockedVault = () =>
    aLockedPhone({
      settings: {photoLock: true},
      goals: [aGoal()],
      photos: [aPhoto()],
    });

  test('the way in from a goal asks too', async () => {
    await launch(lockedVault());
    await openGoal();

    await tap('Photos');

    expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
  });

  test('a moment in the background hides a full-screen photo', async () => {
    const phone = await showVault(lockedVault());
    await enterPin();
    await tap(/4 Jan/);

    await leaveFor(phone, 1);

    expect(pictures()).toEqual([]);
  });

  describe('a trip to the camera', () => {
    const tripOf = async (seconds, isDiskFull = false) => {
      const phone = await showVault(lockedVault());
      await enterPin();
      let finish;
      phone.camera.choose = () => new Promise(resolve => (finish = resolve));
      await tap('Take photo');
      await leaveFor(phone, seconds);
      phone.disk.isFull = isDiskFull;
      await happen(() => finish([A_PICTURE]));
    };

    test('of under a minute leaves the vault open', async () => {
      await tripOf(59);

      expect(screen.queryByText('Enter your PIN')).not.toBeOnTheScreen();
    });

    test('of a minute shuts it, and the photo is kept', async () => {
      await tripOf(60);

      await enterPin();

      expect(pictures()).toHaveLength(2);
    });

    test('that ends at the lock still says if the photo wasn’t saved', async () => {
      await tripOf(60, true);
      await happen(() => jest.advanceTimersByTime(20_000));

      await enterPin();

      expect(
        await screen.findByText('Could not save the photo'),
      ).toBeOnTheScreen();
    });
  });
});
