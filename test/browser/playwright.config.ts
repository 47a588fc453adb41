import {defineConfig} from '@playwright/test';
import path from 'node:path';
import {getChromiumLaunchOptions} from '../../dev/screenshots/chromium';

const PREVIEW_PORT = 5391;
const BACKEND_PORT = 5392;

const serverDefaults = {
  cwd: path.join(__dirname, '../..'),
  env: {PORT: String(BACKEND_PORT)},
  timeout: 120_000,
};

export default defineConfig({
  outputDir: '../../out/browser-tests',
  reporter: 'list',
  workers: 1,
  timeout: 120_000,
  expect: {timeout: 30_000},
  use: {
    baseURL: `http://127.0.0.1:${PREVIEW_PORT}`,
    viewport: {width: 1000, height: 900},
    launchOptions: getChromiumLaunchOptions(),
  },
  // The two servers of `npm run dev`.
  webServer: [
    {
      ...serverDefaults,
      command: `npx vite --config dev/vite.config.mts --port ${PREVIEW_PORT} --strictPort`,
      url: `http://127.0.0.1:${PREVIEW_PORT}`,
    },
    {
      ...serverDefaults,
      command: 'npm run server',
      url: `http://127.0.0.1:${BACKEND_PORT}/health`,
    },
  ],
});
