const {spawnSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const {PROJECT_ROOT, settings} = require('./settings');

const SERVER_DIRECTORY = path.join(PROJECT_ROOT, 'server');
const TOOL_DIRECTORY = path.join(SERVER_DIRECTORY, '.venv/bin');

/** Options for a child process that runs in `server/` with its virtual environment on PATH. */
function getServerOptions(overrides = {}) {
  if (!fs.existsSync(path.join(TOOL_DIRECTORY, 'flask'))) {
    console.error(
      "The server's packages are missing from server/.venv. Run: poetry -C server install",
    );
    process.exit(1);
  }
  return {
    cwd: SERVER_DIRECTORY,
    env: {
      ...settings,
      PATH: `${TOOL_DIRECTORY}${path.delimiter}${settings.PATH}`,
      PYTHONUNBUFFERED: '1',
      ...overrides,
    },
  };
}

/** Runs a server tool to completion and exits with its status if it fails. */
function runServerTool([tool, ...toolArguments], overrides) {
  const {status, error} = spawnSync(tool, toolArguments, {
    ...getServerOptions(overrides),
    stdio: 'inherit',
  });
  if (error) {
    throw error;
  }
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}

/** DATABASE_URL with `_<suffix>` appended to the database name. */
function getSiblingDatabaseUrl(suffix) {
  return settings.DATABASE_URL.replace(/(\?|$)/, `_${suffix}$1`);
}

function getBackendCommands(overrides) {
  const options = getServerOptions(overrides);
  return [
    {name: 'api', command: 'python -m dev.serve', ...options},
    {
      name: 'worker',
      command:
        'celery --quiet -A dev.worker worker --pool solo --without-mingle --without-gossip',
      ...options,
    },
  ];
}

module.exports = {
  getBackendCommands,
  getServerOptions,
  getSiblingDatabaseUrl,
  runServerTool,
};
