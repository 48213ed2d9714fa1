const net = require('node:net');
const path = require('node:path');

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

async function startDevelopment() {
  await checkPorts();
  runServerTool(['python', '-m', 'dev.prepare']);

  const apiUrl = getLoopbackUrl(settings.API_PORT);
  console.log(`
Preview  ${getLoopbackUrl(settings.PREVIEW_PORT)}  (the first load compiles for about a minute)
API      ${apiUrl}
Metro    ${getLoopbackUrl(settings.METRO_PORT)}
Press Ctrl-C to stop.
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
      env: {CUELINE_API_URL: apiUrl, ...settings},
    },
    {
      name: 'preview',
      command: 'metro serve --config dev/metro.config.js --host 127.0.0.1',
    },
  ]);
}

void startDevelopment();
