const { execSync } = require('node:child_process');

// Without this, Vite would take Jest's NODE_ENV and build React's slow development version.
const env = { ...process.env, NODE_ENV: 'production' };

module.exports = () => execSync('npm run --silent build:web', { stdio: 'inherit', env });
