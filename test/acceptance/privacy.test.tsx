import {screen, waitFor} from '@testing-library/react-native';
import {
  button,
  choose,
  flip,
  launch,
  openTab,
  restart,
  tap,
} from '../support/app';
import {jpegBytes} from '../support/builders';
import {choosePin, enterPin, enterWrongPins} from '../support/locks';

describe('9. An imported photo', () => {
  let phone;

  beforeEach(async () => {
    phone = await launch();
    phone.camera.choose = async () => [
      {
        bytes: jpegBytes(),
        width: 3,
        height: 4,
        exifDate: '2026:12:25 08:00:00',
      },
    ];
    await openTab('Photos');
    await tap('Import');
    await tap('Not now');
  });

  test('appears in the vault, and no copy is anywhere else', () => {
    expect(screen.getByLabelText('Progress photo')).toBeVisible();
    expect([...phone.files.contents.keys()]).toEqual([
      expect.stringMatching(/^\/vault\//),
    ]);
  });

  test('needs unlocking each time the vault is opened, with the photo lock on', async () => {
    await openTab('Settings');
    await flip('Photo lock');
    await choosePin();
    await openTab('Photos');
    await enterPin();

    await openTab('Home');
    await openTab('Photos');

    expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Progress photo')).toBeNull();
  });
});

test('10. Five wrong PINs disable input for 30 s', async () => {
  const phone = await launch();
  await openTab('Settings');
  await tap(/App lock/);
  await choose('PIN');
  await choosePin();
  await restart(phone);

  await enterWrongPins(5);
  expect(screen.getByText('Try again in 30 s')).toBeOnTheScreen();
  expect(button('1')).toBeDisabled();

  phone.clock.advance(30_000);
  await waitFor(() => expect(button('1')).toBeEnabled(), {timeout: 5000});
});
