import { MB } from '@sikka/contract/limits';
import { SECOND } from '@sikka/contract/time';
import type { RequestHandler } from 'express';
import { rmSync, statfsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Core } from '../core/core';
import { Refusal } from '../core/errors';
import type { Settings } from '../settings';

function requireWritableDisk({ dataDir, minFreeDiskMb }: Settings) {
  const { bavail, bsize } = statfsSync(dataDir);
  const freeMb = Math.floor((bavail * bsize) / MB);
  if (freeMb < minFreeDiskMb) {
    throw new Error(`DATA_DIR has ${freeMb} MB free, and MIN_FREE_DISK_MB is ${minFreeDiskMb}.`);
  }
  // Free space shows neither an exhausted quota nor a file system that was remounted read-only.
  const probePath = join(dataDir, 'write-probe');
  writeFileSync(probePath, 'probe');
  rmSync(probePath);
}

/** A job checks the disk, because every open app polls this route to test its connection. */
export function createHealthHandler({ db, jobs, log, settings }: Core): RequestHandler {
  let isDiskWritable = true;

  jobs.schedule({
    name: 'check the disk',
    intervalMs: 5 * SECOND,
    runBatch() {
      try {
        requireWritableDisk(settings);
        isDiskWritable = true;
      } catch (err) {
        if (isDiskWritable) log.error({ err }, 'disk check failed');
        isDiskWritable = false;
      }
      return false;
    },
  });

  return (_request, response) => {
    db.get('SELECT 1 FROM users LIMIT 1');
    response.set('Cache-Control', 'no-store');
    if (!isDiskWritable) throw new Refusal(503, 'diskFull', 'The disk is full or not writable.');
    response.json({ status: 'ok' });
  };
}
