import { appLinkEndpoints, getShareUrl, getShopUrl } from '@sikka/contract/share';
import { notFound } from '../core/errors';
import { route } from '../http/route';
import type { Settings } from '../settings';

const APPLICATION_ID = 'ae.sikka.app';

/** The files that each platform fetches before it lets the app open this server's share links. */
export const createAppLinkRoutes = ({
  androidCertFingerprints,
  appleTeamId,
  publicUrl,
}: Settings) => [
  route(appLinkEndpoints.android, () => {
    if (!androidCertFingerprints) throw notFound('file, because ANDROID_CERT_SHA256 is not set');
    const target = {
      namespace: 'android_app',
      package_name: APPLICATION_ID,
      sha256_cert_fingerprints: androidCertFingerprints,
    };
    return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
  }),

  route(appLinkEndpoints.apple, () => {
    if (!appleTeamId) throw notFound('file, because APPLE_TEAM_ID is not set');
    const appIDs = [`${appleTeamId}.${APPLICATION_ID}`];
    const components = [getShareUrl, getShopUrl].map(getUrl => ({
      '/': new URL(getUrl(publicUrl, '*')).pathname,
    }));
    return { applinks: { details: [{ appIDs, components }] } };
  }),
];
