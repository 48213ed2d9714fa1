/** Builds the preview once, in production mode, and serves it as static files for Playwright. */
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const http = require('node:http');
const path = require('node:path');

const {
  PROJECT_ROOT,
  getLoopbackUrl,
  settings,
} = require('../../scripts/lib/settings');
const {createPreviewHandler, getStaticUrl} = require('./createPreviewHandler');

const bundlePath = path.join(
  PROJECT_ROOT,
  'node_modules/.cache/preview/preview.js',
);

fs.mkdirSync(path.dirname(bundlePath), {recursive: true});
execFileSync(
  path.join(PROJECT_ROOT, 'node_modules/.bin/metro'),
  [
    ...['build', 'dev/index.tsx', '--config', 'dev/metro.config.js'],
    ...['--platform', 'web', '--no-dev', '--no-minify', '--out', bundlePath],
  ],
  {cwd: PROJECT_ROOT, stdio: 'inherit'},
);

const pageOptions = {
  apiBaseUrl: getLoopbackUrl(settings.E2E_API_PORT),
  bundleUrl: getStaticUrl(bundlePath),
  isPanelVisible: false,
};
http
  .createServer(createPreviewHandler(pageOptions, [bundlePath]))
  .listen(Number(settings.E2E_PREVIEW_PORT), '127.0.0.1');
