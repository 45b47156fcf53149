import {settingsChanged} from '../../src/store/slices/settings';
import {weighInsAdded} from '../../src/store/slices/weighIns';
import {save, saveQuietly, saveSettings} from '../../src/tasks/save';
import {aWeighIn} from '../support/builders';
import {aPhone, openStore, storedOn} from '../support/phone';

const aLoggingPhone = () => ({
  ...aPhone({weighIns: [aWeighIn()]}),
  log: jest.fn(),
});

/** Makes the reducer throw a TypeError. */
const BROKEN_CHANGE = weighInsAdded(null);

test('a save is on disk by the time it returns', async () => {
  const phone = aPhone();
  const store = await openStore(phone);

  store.dispatch(saveSettings({theme: 'pink'}));
  phone.disk.changesUntilKill = 0;

  expect((await storedOn(phone)).settings.theme).toBe('pink');
});

test('a change that the disk refuses is never shown, even for a moment', async () => {
  const phone = aPhone();
  const store = await openStore(phone);
  const themes = [];
  store.subscribe(() => themes.push(store.getState().settings.theme));
  phone.disk.isFull = true;

  expect(store.dispatch(saveSettings({theme: 'pink'}))).toBe(false);

  expect(themes).not.toContain('pink');
});

test('a refused write blames the storage', async () => {
  const phone = aPhone();
  const store = await openStore(phone);
  phone.disk.isFull = true;

  store.dispatch(saveSettings({theme: 'pink'}));

  expect(store.getState().session.problem.message).toMatch(
    /storage may be full/,
  );
});

test('a fault in the app does not blame the storage', async () => {
  const store = await openStore(aLoggingPhone());

  store.dispatch(save(BROKEN_CHANGE));

  expect(store.getState().session.problem.message).toMatch(
    /Something went wrong/,
  );
});

test('a fault in the app goes to the phone’s log', async () => {
  const phone = aLoggingPhone();

  (await openStore(phone)).dispatch(save(BROKEN_CHANGE));

  expect(phone.log).toHaveBeenCalledWith(
    expect.stringMatching(/^TypeError\n +at /),
  );
});

test('a quiet change that the disk refuses goes out with the next save', async () => {
  const phone = aPhone();
  const store = await openStore(phone);
  phone.disk.isFull = true;
  store.dispatch(saveQuietly(settingsChanged({lastBackupAt: 5})));
  phone.disk.isFull = false;

  store.dispatch(saveSettings({theme: 'pink'}));

  expect((await storedOn(phone)).settings.lastBackupAt).toBe(5);
});
