const { execFileSync } = require('node:child_process');
const { existsSync, statfsSync } = require('node:fs');

const MEMORY_DIRECTORY = '/dev/shm';
const MIN_FREE_BYTES = 2 ** 31;

function getFreeBytes(directory) {
  if (!existsSync(directory)) return 0;
  const { bavail, bsize } = statfsSync(directory);
  return bavail * bsize;
}

module.exports = () => {
  // On a disk, a test server spends a third of its time in fsync.
  if (getFreeBytes(MEMORY_DIRECTORY) >= MIN_FREE_BYTES) process.env.TMPDIR ??= MEMORY_DIRECTORY;
  execFileSync(process.execPath, ['build.js'], { cwd: 'server', stdio: 'pipe' });
};
