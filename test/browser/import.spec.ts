import {expectNothingSerious} from './axe';
import {tap, tapAndPickFile, test} from './preview';

const ANSWERS = {
  'eufy.csv': 'Profile 1',
  'hand-kept/unit-in-title.csv': 'kg',
  'hand-kept/shared-scale.csv': /Near 81.6/,
};

for (const [file, answer] of Object.entries(ANSWERS)) {
  test(`axe finds nothing serious in the import of ${file}`, async ({page}) => {
    await tap(page, 'Settings', 'tab');
    await tap(page, 'Import or export weights');
    await tapAndPickFile(page, /Import a CSV/, `test/fixtures/csv/${file}`);
    await tap(page, answer, 'radio');
    await page.getByText('3 new weigh-ins').waitFor();

    await expectNothingSerious(page);
  });
}
