import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {chromium} from '@playwright/test';
import {PALETTES} from '../src/theme/palettes';
import {chromiumPath} from './chromiumPath';
import {PICTURES, type Picture} from './icons/pictures';

const ROOT = join(__dirname, '..');
const MARK = readFileSync(join(ROOT, 'src/assets/mark.svg'), 'utf8');

const htmlOf = ({markWidth, theme, finish}: Picture): string => {
  const {backdropStart, backdropEnd, primary} = PALETTES[theme];
  return `<!doctype html>
    <style>
      body {margin: 0; height: 100vh; display: grid; place-items: center}
      svg {width: ${markWidth}px}
      .backdrop {background: linear-gradient(135deg, ${backdropStart}, ${backdropEnd})}
      .silhouette svg * {fill: white}
    </style>
    <body class="${finish}">${MARK.replaceAll(PALETTES.light.primary, primary)}</body>`;
};

const makeIcons = async (): Promise<void> => {
  const browser = await chromium.launch({executablePath: chromiumPath()});
  try {
    const page = await browser.newPage();
    for (const picture of PICTURES) {
      await page.setViewportSize({width: picture.side, height: picture.side});
      await page.setContent(htmlOf(picture));
      // An opaque screenshot has no alpha channel, as the App Store requires.
      await page.screenshot({
        path: join(ROOT, picture.path),
        omitBackground: picture.finish !== 'backdrop',
      });
    }
  } finally {
    await browser.close();
  }
  console.log(`Drew ${PICTURES.length} pictures from src/assets/mark.svg.`);
};

makeIcons().catch(error => {
  console.error(error);
  process.exitCode = 1;
});
