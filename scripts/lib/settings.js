const fs = require('node:fs');
const path = require('node:path');
const {parseEnv} = require('node:util');

const PROJECT_ROOT = path.resolve(__dirname, '../..');

function readEnvFile(fileName) {
  const filePath = path.join(PROJECT_ROOT, fileName);
  return fs.existsSync(filePath)
    ? parseEnv(fs.readFileSync(filePath, 'utf8'))
    : {};
}

/** The process environment, over `.env`, over the defaults in `.env.example`. */
const settings = {
  ...readEnvFile('.env.example'),
  ...readEnvFile('.env'),
  ...process.env,
};

function getLoopbackUrl(port) {
  return `http://127.0.0.1:${port}`;
}

module.exports = {PROJECT_ROOT, getLoopbackUrl, settings};
