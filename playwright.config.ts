import {defineConfig} from '@playwright/test';
import {chromiumPath} from './dev/chromiumPath';

const PORT = 5273;

export default defineConfig({
  testDir: 'test/browser',
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 15_000},
  workers: 2,
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: {width: 390, height: 844},
    hasTouch: true,
    isMobile: true,
    locale: 'en-NZ',
    timezoneId: 'UTC',
    launchOptions: {executablePath: chromiumPath()},
  },
  webServer: {
    // A server of the tests' own, which may run beside the one you have open.
    command: `npm run dev -- --port ${PORT} --strictPort --bypass-lock`,
    port: PORT,
  },
});
