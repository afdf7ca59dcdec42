import { MINUTE } from '@sikka/contract/time';
import { createServer } from 'node:http';
import type { Settings } from '../settings';

export const createHttpServer = ({ idleTimeoutMs }: Settings) =>
  createServer({
    // Node's default of 5 minutes would abort a 100 MB video on any uplink under 3 Mbit/s.
    requestTimeout: 60 * MINUTE,
    // Longer than a proxy's own, so that the proxy never reuses a connection as it closes.
    keepAliveTimeout: 3 * MINUTE,
  }).setTimeout(idleTimeoutMs);
