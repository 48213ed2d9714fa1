const {concurrently} = require('concurrently');

/** Runs long-lived commands with prefixed output. When one exits, or on Ctrl-C, all stop. */
function runServices(commands) {
  concurrently(commands, {
    killOthersOn: ['failure', 'success'],
    padPrefix: true,
    prefixColors: ['auto'],
  }).result.catch(() => {
    process.exitCode = 1;
  });
}

module.exports = {runServices};
