const { execFileSync } = require('node:child_process');

module.exports = () =>
  execFileSync(process.execPath, ['build.js'], { cwd: 'server', stdio: 'pipe' });
