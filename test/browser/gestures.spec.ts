import {expect} from '@playwright/test';
import {DAY_MS} from '../../src/rules/time/days';
import {fingersOn} from './fingers';
import {loadSampleData, tap, test, visibleText} from './preview';

const chartOn = page => page.getByRole('img', {name: /^Weight chart/});

const daysOnShow = async page => {
  const dates = await visibleText(page, /^\d+ \w+ \d{4} to /).textContent();
  const [first, last] = dates
    .split(' to ')
    .map(date => Date.parse(`${date} UTC`) / DAY_MS);
  return {last, length: last - first};
};

/** Two fingers, each this far from the middle. */
const apart = pixels => [
  [-pixels, 0],
  [pixels, 0],
];

test.beforeEach(async ({page}) => {
  await loadSampleData(page);
  await tap(page, 'History', 'tab');
});

test('dragging the chart moves back through time', async ({page}) => {
  const {last} = await daysOnShow(page);
  const fingers = await fingersOn(chartOn(page));

  await fingers.slide([[-60, 0]], [[60, 0]]);

  await expect
    .poll(async () => last - (await daysOnShow(page)).last)
    .toBeGreaterThan(25);
});

test('a flick carries on after the finger lifts', async ({page}) => {
  const {last, length} = await daysOnShow(page);
  const fingers = await fingersOn(chartOn(page));

  await fingers.slide([[-130, 0]], [[130, 0]]);
  await fingers.lift();

  await expect
    .poll(async () => last - (await daysOnShow(page)).last)
    .toBeGreaterThan(length);
});

test('spreading two fingers zooms in', async ({page}) => {
  const {length} = await daysOnShow(page);
  const fingers = await fingersOn(chartOn(page));

  await fingers.slide(apart(20), apart(110));

  await expect
    .poll(async () => (await daysOnShow(page)).length)
    .toBeLessThan(length / 2);
});

test('touching and holding reads out a weigh-in', async ({page}) => {
  const fingers = await fingersOn(chartOn(page));

  await fingers.press([[0, 0]]);

  await expect(visibleText(page, /AM · \d+\.\d kg$/)).toBeVisible();
});

test('tapping the chart opens a weigh-in', async ({page}) => {
  await chartOn(page).tap();

  await expect(visibleText(page, 'Edit weigh-in')).toBeVisible();
});

test('after a pinch, the list follows to the chart’s last days', async ({
  page,
}) => {
  const newestRow = page.getByTestId('weigh-in').first();
  const before = await newestRow.textContent();
  const fingers = await fingersOn(chartOn(page));

  await fingers.slide(apart(20), apart(110));
  await fingers.lift();

  await expect(newestRow).not.toHaveText(before);
  // The middle of a pinch stays still, which mustn't pass for a tap.
  await expect(visibleText(page, 'Edit weigh-in')).toHaveCount(0);
});

test('a tap that stops a glide opens nothing', async ({page}) => {
  const newestRow = page.getByTestId('weigh-in').first();
  const before = await newestRow.textContent();
  const fingers = await fingersOn(chartOn(page));
  await fingers.slide([[-130, 0]], [[130, 0]]);
  await fingers.lift();

  await fingers.press([[0, 0]]);
  await fingers.lift();

  await expect(newestRow).not.toHaveText(before);
  await expect(visibleText(page, 'Edit weigh-in')).toHaveCount(0);
});

test('a list shows behind the bar, and its end scrolls clear of it', async ({
  page,
}) => {
  const bar = await page
    .getByRole('tablist')
    .filter({visible: true})
    .boundingBox();
  const end = page.getByRole('button', {name: 'Show earlier'});
  await tap(page, 'Weeks', 'radio');
  const behindBar = ({x, y}) =>
    document
      .elementsFromPoint(x + 100, y + 30)
      .some(({dataset}) => dataset.testid === 'period');
  await expect.poll(() => page.evaluate(behindBar, bar)).toBe(true);

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    const {y, height} = await end.boundingBox();
    expect(y + height).toBeLessThanOrEqual(bar.y);
  }).toPass();
});

test('a scrolled list starts again at a day chosen in the calendar', async ({
  page,
}) => {
  await chartOn(page).hover();
  await page.mouse.wheel(0, 700);
  await expect(chartOn(page)).not.toBeInViewport();
  await tap(page, 'Show calendar');
  await tap(page, 'Previous year');

  await tap(page, 'Show chart');

  await expect(chartOn(page)).toBeInViewport();
});

test('an upward drag on the chart scrolls the list', async ({page}) => {
  const {y} = await chartOn(page).boundingBox();
  const fingers = await fingersOn(chartOn(page));

  await fingers.slide([[0, 80]], [[0, -80]]);

  await expect
    .poll(async () => (await chartOn(page).boundingBox()).y)
    .toBeLessThan(y - 80);
});

const swipeRow = async (page, index) => {
  const fingers = await fingersOn(page.getByTestId('weigh-in').nth(index));
  await fingers.slide([[100, 0]], [[-100, 0]]);
  await fingers.lift();
};

test('swiping a second row closes the first', async ({page}) => {
  await swipeRow(page, 0);

  await swipeRow(page, 1);

  await expect(page.getByRole('button', {name: 'Delete'})).toHaveCount(1);
});

test('swiping a row reveals a Delete that works', async ({page}) => {
  await swipeRow(page, 0);

  await tap(page, 'Delete');

  await expect(visibleText(page, /^Deleted/)).toBeVisible();
});
