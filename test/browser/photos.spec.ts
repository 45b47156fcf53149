import {expect} from '@playwright/test';
import {PRIVATE_NOTE, withExif} from '../support/exif';
import {expectNothingSerious} from './axe';
import {fingersOn} from './fingers';
import {
  loadSampleData,
  tap,
  tapAndPickFile,
  test,
  visibleText,
} from './preview';

const importFiles = async (page, ...buffers) => {
  await tap(page, 'Photos', 'tab');
  await tapAndPickFile(
    page,
    'Import',
    buffers.map((buffer, index) => ({
      name: `${index}.jpg`,
      mimeType: 'image/jpeg',
      buffer,
    })),
  );
};

const aJpeg = page => page.screenshot({type: 'jpeg'});

const compare = async page => {
  await tap(page, 'Photos', 'tab');
  await tap(page, 'Compare');
  await page.getByRole('checkbox').first().click();
  await page.getByRole('checkbox').last().click();
};

const side = (page, name) => page.getByRole('group', {name, exact: true});

const pictureBox = (page, name) =>
  side(page, name).getByAltText('Progress photo').boundingBox();

test.describe('an import', () => {
  // axe would judge a toast's contrast while it fades in.
  test.use({contextOptions: {reducedMotion: 'reduce'}});

  test('takes a JPEG’s own date, and leaves out a broken file', async ({
    page,
  }) => {
    const jpeg = withExif(await aJpeg(page), '2024:03:15 07:30:00');

    await importFiles(page, Buffer.from('not a picture'), jpeg);
    await tap(page, 'Not now');

    await expect(visibleText(page, '15 Mar 2024')).toBeVisible();
    await expect(
      visibleText(page, 'Left out 1 image that could not be read.'),
    ).toBeVisible();
  });

  test('keeps none of a JPEG’s metadata', async ({page}) => {
    await importFiles(page, withExif(await aJpeg(page), '2024:03:15 07:30:00'));

    const uri = await page.getByAltText('Progress photo').getAttribute('src');

    expect(atob(uri.split(',')[1])).not.toMatch(
      new RegExp(`Exif|${PRIVATE_NOTE}`),
    );
  });

  for (const theme of ['Light', 'Dark', 'Pink']) {
    test(`with no date passes axe in the ${theme} theme`, async ({page}) => {
      await loadSampleData(page);
      await tap(page, 'Settings', 'tab');
      await tap(page, theme, 'radio');

      await importFiles(page, await aJpeg(page));
      await expect(visibleText(page, 'When was this taken?')).toBeVisible();
      await expectNothingSerious(page);
      await tap(page, 'Close');
      await expect(visibleText(page, 'No date')).toBeVisible();
      await expectNothingSerious(page);
    });
  }
});

test.describe('Before and after', () => {
  test.beforeEach(({page}) => loadSampleData(page));

  test('zooms only the side that is pinched', async ({page}) => {
    await compare(page);
    const fingers = await fingersOn(side(page, 'Before'));
    const whole = await pictureBox(page, 'After');

    await fingers.slide(
      [
        [0, -30],
        [0, 30],
      ],
      [
        [0, -120],
        [0, 120],
      ],
    );
    await fingers.lift();

    await expect
      .poll(async () => (await pictureBox(page, 'Before')).width)
      .toBeGreaterThan(whole.width * 1.5);
    expect(await pictureBox(page, 'After')).toEqual(whole);
  });

  test('moves a side that is dragged, until it is stepped', async ({page}) => {
    await compare(page);
    const fingers = await fingersOn(side(page, 'After'));
    const drop = async () =>
      (await pictureBox(page, 'After')).y -
      (await pictureBox(page, 'Before')).y;

    await fingers.slide([[0, 0]], [[0, 90]]);
    await fingers.lift();
    await expect.poll(drop).toBeGreaterThan(50);

    await tap(page, 'After: earlier photo');
    await expect.poll(drop).toBe(0);
  });

  test('can put one picture above the other', async ({page}) => {
    await compare(page);

    await tap(page, 'Show one above the other');

    const {y, height} = await pictureBox(page, 'Before');
    expect((await pictureBox(page, 'After')).y).toBeGreaterThan(y + height);
  });

  test('fits whole pictures and all three changes on every screen', async ({
    page,
  }) => {
    await tap(page, 'History', 'tab');
    await tap(page, 'Measurements');
    await tap(page, 'Add measurements');
    await page.getByRole('textbox', {name: /Waist/}).fill('94');
    await page.getByRole('button', {name: 'Save'}).press('Enter');
    await tap(page, 'Back');
    await compare(page);

    for (const [width, height] of [
      [320, 568],
      [390, 844],
      [820, 1180],
      [1180, 820],
    ]) {
      await page.setViewportSize({width, height});
      for (const part of [
        side(page, 'Before').getByAltText('Progress photo'),
        side(page, 'After').getByAltText('Progress photo'),
        visibleText(page, /^(lost|gained)$/),
        visibleText(page, 'apart'),
        visibleText(page, /the waist$|not measured/),
      ]) {
        await expect(part).toBeInViewport({ratio: 0.99});
      }
    }
  });
});
