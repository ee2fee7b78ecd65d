import {defineConfig} from '@playwright/test';
import {launchOptions, phone} from './scripts/support/browser';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  timeout: 120_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  use: {
    ...phone,
    launchOptions: launchOptions(),
    permissions: ['camera', 'microphone'],
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
