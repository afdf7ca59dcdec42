import { APP_VERSION_HEADER, appVersion, appVersionEndpoints } from '@sikka/contract/appVersion';
import type { RequestHandler } from 'express';
import { z } from 'zod';
import { parseInput, Refusal } from '../core/errors';
import type { Settings } from '../settings';

const versionHeaders = z.object({ [APP_VERSION_HEADER]: appVersion.optional() });
const compareVersions = new Intl.Collator('en', { numeric: true }).compare;

/** A client that sends no version, such as a script, is never outdated. */
export const isAppOutdated = ({ minAppVersion }: Settings, version: string | undefined) =>
  version !== undefined && compareVersions(version, minAppVersion) < 0;

/** Refuses an outdated app on every route except the one that its update screen needs. */
export const createVersionCheck =
  (settings: Settings): RequestHandler =>
  (request, _response, next) => {
    const version = request.get(APP_VERSION_HEADER);
    parseInput(versionHeaders, { [APP_VERSION_HEADER]: version });
    if (isAppOutdated(settings, version) && request.path !== appVersionEndpoints.get.path) {
      const message = `App version ${version} is below the minimum, ${settings.minAppVersion}.`;
      throw new Refusal(426, 'updateRequired', message);
    }
    next();
  };
