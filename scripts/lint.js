const {execSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const {concurrently} = require('concurrently');

const {getServerOptions, getSiblingDatabaseUrl} = require('./lib/server');
const {PROJECT_ROOT} = require('./lib/settings');

const CLIENT_DIRECTORY = path.join(PROJECT_ROOT, 'src/data/api/generated');

function readGeneratedFiles() {
  return [
    path.join(PROJECT_ROOT, 'server/openapi.json'),
    ...fs
      .readdirSync(CLIENT_DIRECTORY)
      .map(name => path.join(CLIENT_DIRECTORY, name)),
  ]
    .map(filePath => fs.readFileSync(filePath, 'utf8'))
    .join('');
}

function checkApiDrift() {
  const previousContent = readGeneratedFiles();
  execSync('npm run --silent generate:api', {stdio: 'inherit'});
  if (readGeneratedFiles() !== previousContent) {
    console.error(
      'server/openapi.json or src/data/api/generated was out of date. Both are regenerated; commit them.',
    );
    process.exitCode = 1;
  }
}

function runLinters() {
  const serverOptions = getServerOptions({
    DATABASE_URL: getSiblingDatabaseUrl('lint'),
  });
  const commands = [
    {name: 'eslint', command: 'eslint --cache --max-warnings 0 .'},
    {name: 'tsc', command: 'tsc && tsc --project dev'},
    {name: 'mypy', command: 'mypy', ...serverOptions},
    {name: 'prettier', command: 'prettier --cache --check .'},
    {
      name: 'ruff',
      command: 'ruff check && ruff format --check',
      ...serverOptions,
    },
    {name: 'imports', command: 'lint-imports', ...serverOptions},
    {
      name: 'migrations',
      command:
        'python -m dev.prepare --reset --no-seed && flask --app dev.app db check',
      ...serverOptions,
    },
  ];
  concurrently(commands, {group: true, maxProcesses: '100%'}).result.catch(
    () => {
      process.exitCode = 1;
    },
  );
}

checkApiDrift();
runLinters();
