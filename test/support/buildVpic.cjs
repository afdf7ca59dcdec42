const { execFileSync } = require('node:child_process');

const scriptPath = require.resolve('../../server/vpic/build.js');

module.exports = () => execFileSync(process.execPath, [scriptPath], { stdio: 'inherit' });
