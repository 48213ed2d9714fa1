const net = require('node:net');
const path = require('node:path');
const {setTimeout} = require('node:timers/promises');

const {BUNDLE_URL} = require('../dev/server/createPreviewHandler');
const {runServices} = require('./lib/runServices');
const {
  getBackendCommands,
  getServerOptions,
  runServerTool,
} = require('./lib/server');
const {PROJECT_ROOT, getLoopbackUrl, settings} = require('./lib/settings');

const PORT_SETTINGS = ['API_PORT', 'METRO_PORT', 'PREVIEW_PORT'];
const BEAT_SCHEDULE_PATH = path.join(
  PROJECT_ROOT,
  'node_modules/.celerybeat-schedule',
);

const API_URL = getLoopbackUrl(settings.API_PORT);
const PREVIEW_URL = getLoopbackUrl(settings.PREVIEW_PORT);
const ADDRESSES = `
Preview  ${PREVIEW_URL}
API      ${API_URL}
Metro    ${getLoopbackUrl(settings.METRO_PORT)}`;

function isPortFree(port) {
  return new Promise(resolve => {
    const server = net.createServer();
    server.once('error', () => resolve(false));
    server.listen(port, '127.0.0.1', () => server.close(() => resolve(true)));
  });
}

async function checkPorts() {
  for (const name of PORT_SETTINGS) {
    const port = Number(settings[name]);
    if (!(port > 0 && port < 65536 && (await isPortFree(port)))) {
      console.error(
        `${name}=${settings[name]} is not a free port. Set another one in .env.`,
      );
      process.exit(1);
    }
  }
}

/** Requests the bundle, so that it compiles before the first visit. */
async function compilePreview() {
  for (;;) {
    // An unreferenced timer lets the process exit when the services have stopped.
    await setTimeout(1000, undefined, {ref: false});
    const response = await fetch(PREVIEW_URL + BUNDLE_URL).catch(() => null);
    if (response) {
      return response.body.cancel();
    }
  }
}

async function startDevelopment() {
  await checkPorts();
  runServerTool(['python', '-m', 'dev.prepare']);

  console.log(`${ADDRESSES}
The preview compiles for a minute or two on the first start.
`);

  runServices([
    ...getBackendCommands(),
    {
      name: 'beat',
      command: `celery --quiet -A dev.worker beat --schedule "${BEAT_SCHEDULE_PATH}"`,
      ...getServerOptions(),
    },
    {
      name: 'metro',
      command: `react-native start --no-interactive --port ${settings.METRO_PORT}`,
      env: {CUELINE_API_URL: API_URL, ...settings},
    },
    {
      name: 'preview',
      command: `metro serve --config dev/metro.config.js --host 127.0.0.1 --port ${settings.PREVIEW_PORT}`,
    },
  ]);

  await compilePreview();
  console.log(`${ADDRESSES}\nReady. Press Ctrl-C to stop.\n`);
}

void startDevelopment();
