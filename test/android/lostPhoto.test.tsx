import {screen} from '@testing-library/react-native';
import {launch, openTab, restart, tap} from '../support/app';

const LOST = 'Your last photo wasn’t saved';

const openCamera = async choose => {
  const phone = await launch();
  phone.camera.choose = choose;
  await openTab('Photos');
  await tap('Take photo');
  return phone;
};

const neverReturns = () => new Promise(() => {});

test('a photo lost to a kill is mentioned at the next launch', async () => {
  await restart(await openCamera(neverReturns));

  expect(screen.getByText(LOST)).toBeOnTheScreen();
});

test('a lost photo is mentioned only once', async () => {
  await restart(await restart(await openCamera(neverReturns)));

  expect(screen.queryByText(LOST)).not.toBeOnTheScreen();
});

test('a cancelled camera is no lost photo', async () => {
  await restart(await openCamera(async () => []));

  expect(screen.queryByText(LOST)).not.toBeOnTheScreen();
});
