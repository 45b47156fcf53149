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

/** The app takes a quicker tap in the same place for the second of a double tap. */
const PAUSE_MS = 500;

let lastBox = null;

const overlap = (a, b) =>
  a.x < b.x + b.width &&
  b.x < a.x + a.width &&
  a.y < b.y + b.height &&
  b.y < a.y + a.height;

export const tap = async (page, name, role = 'button') => {
  const control = page.getByRole(role, {name, exact: true});
  await control.scrollIntoViewIfNeeded();
  const box = await control.boundingBox();
  if (lastBox && overlap(box, lastBox)) {
    await page.waitForTimeout(PAUSE_MS);
  }
  lastBox = box;
  await control.click();
};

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
