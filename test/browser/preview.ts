import {expect, test as base} from '@playwright/test';
import {TEST_BACKUP_PASSWORD} from '../../dev/testSecrets';

/** Opens the preview as a fresh install, and fails a test on any uncaught error. */
export const test = base.extend({
  page: async ({page}, run) => {
    const errors = [];
    page.on('pageerror', error => errors.push(error));
    await page.goto('/');
    await run(page);
    expect(errors).toEqual([]);
  },
});

export const tap = (page, name, role = 'button') =>
  page.getByRole(role, {name, exact: true}).click();

export const visibleText = (page, text) =>
  page.getByText(text, {exact: true}).filter({visible: true});

export const pressKeys = async (page, keys) => {
  for (const key of keys) {
    await tap(page, key === '.' ? 'Decimal point' : key);
  }
};

export const pressControl = async (page, name) => {
  await tap(page, 'Preview controls');
  await tap(page, name);
  await tap(page, 'Preview controls');
};

export const loadSampleData = async page => {
  await tap(page, 'Preview controls');
  await tap(page, 'Load sample data');
  await expect(visibleText(page, 'Spring target')).toBeVisible();
};

export const tapAndPickFile = async (page, name, path) => {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, name);
  await (await chooser).setFiles(path);
};

export const enterBackupPassword = async page => {
  await page.getByLabel('Password', {exact: true}).fill(TEST_BACKUP_PASSWORD);
  await tap(page, 'Continue');
};

/** The sample data has photos, so its backup is protected. */
export const downloadBackup = async page => {
  for (const label of ['Password', 'Repeat password']) {
    await page.getByLabel(label, {exact: true}).fill(TEST_BACKUP_PASSWORD);
  }
  const download = page.waitForEvent('download');
  await tap(page, 'Save to a file');
  return (await download).path();
};
