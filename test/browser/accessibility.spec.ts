import {expectNothingSerious} from './axe';
import {
  downloadBackup,
  enterBackupPassword,
  loadSampleData,
  tap,
  tapAndPickFile,
  test,
} from './preview';

/** What to tap to pass through each tab's screens. Every step is checked. */
const TOURS = {
  Home: [
    /Keep 84/,
    'Goal actions',
    'Edit',
    'Close',
    'Back',
    /Ski week/,
    /milestones/,
    'Back',
    'Log weight',
    'Close',
    'Goal actions',
    'Take a break',
    'Close',
    'Goal actions',
    'Edit',
  ],
  History: ['Show calendar', 'Measurements', 'Add measurements', 'Save'],
  Settings: [
    /Height/,
    'Save',
    'Close',
    /Health/,
    'Connect',
    'Back',
    /Reminders/,
    'Back',
    'About privacy',
    'Back',
    /App lock/,
  ],
};

test.use({contextOptions: {reducedMotion: 'reduce'}});
test.describe.configure({mode: 'parallel'});

for (const theme of ['Light', 'Dark', 'Pink']) {
  test.describe(`in the ${theme} theme, axe finds nothing serious`, () => {
    test.beforeEach(async ({page}) => {
      await loadSampleData(page);
      await tap(page, 'Settings', 'tab');
      await tap(page, theme, 'radio');
    });

    for (const [tab, steps] of Object.entries(TOURS)) {
      test(`under ${tab}`, async ({page}) => {
        await tap(page, tab, 'tab');
        await expectNothingSerious(page);
        for (const step of steps) {
          await tap(page, step);
          await expectNothingSerious(page);
        }
      });
    }

    test('in the vault', async ({page}) => {
      await tap(page, 'Photos', 'tab');
      await tap(page, 'Compare');
      await page.getByRole('checkbox').first().click();
      await expectNothingSerious(page);
      await page.getByRole('checkbox').last().click();
      await expectNothingSerious(page);
      await tap(page, 'Close');
      await page
        .getByRole('button', {name: /Progress photo/})
        .first()
        .click();
      await expectNothingSerious(page);
    });

    test('in the lock’s prompts', async ({page}) => {
      await tap(page, 'Photo lock', 'switch');
      await expectNothingSerious(page);
      await tap(page, 'Use a password instead');
      await expectNothingSerious(page);
    });

    test('in backup, restore and import', async ({page}) => {
      await tap(page, /Backup now/);
      const backup = await downloadBackup(page);
      await expectNothingSerious(page);
      await tap(page, 'Close');
      await tapAndPickFile(page, 'Restore', backup);
      await page.getByText('This backup has a password').waitFor();
      await expectNothingSerious(page);
      await enterBackupPassword(page);
      await page.getByText('Replace my data').waitFor();
      await expectNothingSerious(page);
      await tap(page, 'Close');
      await tap(page, 'Import or export weights');
      await expectNothingSerious(page);
      await tapAndPickFile(page, /Import a CSV/, 'test/fixtures/csv/eufy.csv');
      await tap(page, /Profile 1/, 'radio');
      await page.getByText('3 new weigh-ins').waitFor();
      await expectNothingSerious(page);
    });
  });
}
