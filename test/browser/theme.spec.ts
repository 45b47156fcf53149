import {expect} from '@playwright/test';
import {tap, test} from './preview';

test('the System theme follows the device into dark mode', async ({page}) => {
  await tap(page, 'Settings', 'tab');
  await tap(page, 'System', 'radio');

  await page.emulateMedia({colorScheme: 'dark'});

  await expect(page.getByRole('heading', {name: 'Settings'})).toHaveCSS(
    'color',
    'rgb(245, 247, 248)',
  );
});
