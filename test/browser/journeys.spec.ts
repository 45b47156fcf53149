import {expect} from '@playwright/test';
import {TEST_PIN} from '../../dev/testSecrets';
import {DAY_MS} from '../../src/rules/time/days';
import {
  downloadBackup,
  enterBackupPassword,
  loadSampleData,
  pressControl,
  pressKeys,
  tap,
  tapAndPickFile,
  test,
  visibleText,
} from './preview';

test('a new user plans a goal, hits a checkpoint, and finds it all after a reload', async ({
  page,
}) => {
  const inTenWeeks = new Date(Date.now() + 70 * DAY_MS)
    .toISOString()
    .slice(0, 10);
  await tap(page, 'New goal');
  await page.getByLabel('Name').fill('Spring target');
  await page.getByLabel('Start weight').fill('90');
  await page.getByLabel('Target weight').fill('80');
  await page.getByLabel('Target date').fill(inTenWeeks);
  await tap(page, 'Save');
  await pressControl(page, '+1 week');
  await tap(page, 'Log weight');
  await pressKeys(page, '88.9');
  await tap(page, 'Save');

  await page.reload();
  await tap(page, /Spring target/);

  await expect(visibleText(page, '11%')).toBeVisible();
  await expect(page.getByTestId('checkpoint').first()).toContainText('Hit');
});

test('a protected backup carries the photos to a fresh install', async ({
  page,
}) => {
  await loadSampleData(page);
  await tap(page, 'Backup now');
  const backup = await downloadBackup(page);
  await tap(page, 'Preview controls');
  await tap(page, 'Fresh install');

  await tapAndPickFile(page, 'Restore a backup', backup);
  await enterBackupPassword(page);
  await tap(page, 'Replace my data');
  await tap(page, 'Done');
  await tap(page, 'Photos', 'tab');

  await expect(page.getByAltText('Progress photo')).toHaveCount(6);
});

test('the lock takes the place of an open sheet', async ({page}) => {
  await tap(page, 'Settings', 'tab');
  await tap(page, /App lock/);
  await tap(page, 'PIN', 'radio');
  for (const pin of [TEST_PIN, TEST_PIN]) {
    await pressKeys(page, pin);
    await tap(page, 'Continue');
  }
  await tap(page, 'Back');
  await tap(page, /Height/);

  await pressControl(page, 'Background for 2 minutes');

  await expect(visibleText(page, 'Enter your PIN')).toBeVisible();
  await expect(page.getByLabel('Height, centimetres')).toBeHidden();
});
