import { fileURLToPath } from 'node:url';

/** A file that ships with the server. This module is one folder deep both as source and built. */
export const shippedPath = (relative: string) =>
  fileURLToPath(new URL(`../${relative}`, import.meta.url));
