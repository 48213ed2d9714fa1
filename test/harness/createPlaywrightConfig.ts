import fs from 'node:fs';
import path from 'node:path';

import {defineConfig} from '@playwright/test';

import {PROJECT_ROOT, settings} from '../../scripts/lib/settings';
import {API_URL, PREVIEW_URL} from './urls';

// In order of preference. The headless shell opens a context faster, because it has no browser UI.
const BROWSER_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];
const STARTUP_TIMEOUT_MS = 600_000;

function findChromium() {
  const candidatePaths = BROWSER_NAMES.flatMap(name =>
    settings.PATH.split(path.delimiter).map(directory =>
      path.join(directory, name),
    ),
  );
  const executablePath =
    settings.CHROMIUM_PATH ?? candidatePaths.find(fs.existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Install it or set CHROMIUM_PATH.',
    );
  }
  return executablePath;
}

export function createPlaywrightConfig({testDirectory, isSeeded}) {
  return defineConfig({
    testDir: path.join(PROJECT_ROOT, testDirectory),
    testMatch: '*.{spec,shots}.ts',
    outputDir: path.join(PROJECT_ROOT, 'test-results'),
    fullyParallel: true,
    forbidOnly: Boolean(settings.CI),
    workers: Number(settings.E2E_WORKERS),
    reporter: 'list',
    timeout: 120_000,
    expect: {timeout: 20_000},
    use: {
      actionTimeout: 20_000,
      baseURL: PREVIEW_URL,
      contextOptions: {reducedMotion: 'reduce'},
      launchOptions: {executablePath: findChromium(), args: ['--disable-gpu']},
      locale: 'en-GB',
      screenshot: 'only-on-failure',
      timezoneId: 'Europe/London',
      viewport: {width: 390, height: 844},
    },
    webServer: [
      {
        command: 'node dev/server/serveTestPreview.js',
        url: PREVIEW_URL,
        cwd: PROJECT_ROOT,
        timeout: STARTUP_TIMEOUT_MS,
      },
      {
        command: `node scripts/serveTestBackend.js${isSeeded ? ' --seeded' : ''}`,
        url: `${API_URL}/health`,
        cwd: PROJECT_ROOT,
        timeout: STARTUP_TIMEOUT_MS,
        stdout: settings.E2E_SERVER_LOGS ? 'pipe' : 'ignore',
      },
    ],
  });
}
