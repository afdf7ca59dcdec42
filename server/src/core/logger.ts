import { pino } from 'pino';
import type { Settings } from '../settings';

/**
 * Logs JSON lines to standard output, and drops a line that cannot be written. Pino's default
 * destination would stop the server when the log file's disk is full.
 */
export function createLogger({ logLevel }: Settings) {
  process.stdout.on('error', () => {});
  return pino({ level: logLevel }, process.stdout);
}
