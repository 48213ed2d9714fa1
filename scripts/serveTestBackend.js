/** Starts the API and a worker for Playwright on a fresh database: empty, or seeded with `--seeded`. */
const {runServices} = require('./lib/runServices');
const {
  getBackendCommands,
  getSiblingDatabaseUrl,
  runServerTool,
} = require('./lib/server');
const {settings} = require('./lib/settings');

const overrides = {
  API_PORT: settings.E2E_API_PORT,
  DATABASE_URL: getSiblingDatabaseUrl('e2e'),
};

runServerTool(
  process.argv.includes('--seeded')
    ? ['python', '-m', 'dev.copy_seed']
    : ['python', '-m', 'dev.prepare', '--reset', '--no-seed'],
  overrides,
);
runServices(getBackendCommands(overrides));
