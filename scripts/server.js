/** Runs a tool of the server's virtual environment, such as `node scripts/server.js pytest`. */
const {runServerTool} = require('./lib/server');

runServerTool(process.argv.slice(2));
