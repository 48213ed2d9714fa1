/** Usage: npm run screenshots -- [title pattern] [--variants light,dark,narrow,large-text,ru,ru-large-text,axe] */
const {spawnSync} = require('node:child_process');
const {parseArgs} = require('node:util');

const {values, positionals} = parseArgs({
  allowPositionals: true,
  options: {variants: {type: 'string'}},
});

const {status} = spawnSync(
  'playwright',
  [
    ...['test', '--config', 'test/screenshots/playwright.config.ts'],
    ...(positionals.length > 0 ? ['--grep', positionals.join('|')] : []),
  ],
  {
    env: {...process.env, SCREENSHOT_VARIANTS: values.variants},
    stdio: 'inherit',
  },
);
process.exitCode = status ?? 1;
