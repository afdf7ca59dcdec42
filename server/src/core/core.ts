import type { Logger } from 'pino';
import type { Settings } from '../settings';
import type { Db } from './db';
import type { EventBus } from './events';
import type { Jobs } from './jobs';
import type { Mailer } from './mailer';

/** What every part of the server stands on. */
export interface Core {
  settings: Settings;
  log: Logger;
  /** The time in milliseconds. Handed in, so that tests can move it. */
  now(): number;
  mailer: Mailer;
  db: Db;
  events: EventBus;
  jobs: Jobs;
}
