import { defineConfig } from '@playwright/test';
import which from 'which';

const PREVIEW_PORT = 4173;
/** Set PREVIEW_URL to use a running `npm run dev` in place of the static build. */
const externalUrl = process.env.PREVIEW_URL;
/**
 * Chromium 156's renderer can deadlock when its thread pool is saturated while it rasterizes an
 * off-screen layer, such as an opening sheet. These switches reduce the load on that pool.
 */
const THREAD_POOL_ARGS = ['--js-flags=--single-threaded', '--num-raster-threads=1'];

export default defineConfig({
  forbidOnly: true,
  fullyParallel: true,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: externalUrl ?? `http://127.0.0.1:${PREVIEW_PORT}`,
    actionTimeout: 20_000,
    timezoneId: 'America/New_York',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: ['--autoplay-policy=no-user-gesture-required', ...THREAD_POOL_ARGS],
    },
  },
  webServer: externalUrl
    ? undefined
    : {
        command: `serve dev/dist --single --no-clipboard --no-request-logging --listen tcp://127.0.0.1:${PREVIEW_PORT}`,
        env: { NO_UPDATE_CHECK: '1' },
        port: PREVIEW_PORT,
      },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'e2e', testMatch: 'screenshots.ts' },
    { name: 'benchmark', testDir: 'benchmarks', testMatch: '*.benchmark.ts' },
  ],
});
