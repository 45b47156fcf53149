import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

const MAC_APPS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

const onPath = (command: string): string[] =>
  (process.env.PATH ?? '')
    .split(delimiter)
    .map(folder => join(folder, command));

/** The browser that Playwright drives, so that it needn't download its own. */
export const chromiumPath = (): string => {
  const setting = process.env.CHROMIUM_PATH;
  const candidates = setting
    ? [setting]
    : [...COMMANDS.flatMap(onPath), ...MAC_APPS];
  const found = candidates.find(path => existsSync(path));
  if (!found) {
    throw new Error(
      setting
        ? `Nothing is at ${setting}. Set CHROMIUM_PATH to the full path of Chromium or Chrome.`
        : 'Chromium was not found. Install it or Chrome, or set CHROMIUM_PATH to its full path.',
    );
  }
  return found;
};
