import { appVersionEndpoints } from '@sikka/contract/appVersion';
import type { Context, Feature } from '../feature';
import { route } from '../http/route';

export const appVersionFeature = ({ settings }: Context): Feature => ({
  routes: [
    route(appVersionEndpoints.get, () => ({
      minVersion: settings.minAppVersion,
      appStoreUrl: settings.appStoreUrl ?? null,
      playStoreUrl: settings.playStoreUrl ?? null,
    })),
  ],
});
