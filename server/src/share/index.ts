import { maySee } from '@sikka/contract/adStatus';
import { appLinks } from '@sikka/contract/notifications';
import { shareEndpoints } from '@sikka/contract/share';
import { MINUTE } from '@sikka/contract/time';
import { languages } from '@sikka/contract/vocabulary';
import type { AdRow } from '../ads/adRow';
import { presentAd } from '../ads/details';
import type { Context, Feature } from '../feature';
import { route } from '../http/route';
import { createAppLinkRoutes } from './appLinks';
import { getRequestLanguage, sendMessagePage } from './messagePage';
import { createPageHeaders } from './pageHeaders';
import { pageStrings } from './pageStrings';
import { renderAdPage, renderNotFoundPage } from './pages';
import { createPreviewRenderer } from './previewImage';

/** Both routes ignore the caller's token: a link gives everyone the guest's view. */
const GUEST = undefined;
const PREVIEW_RATE = { limit: 600, windowMs: MINUTE };

/** Undefined if the description is empty, or in a language that the page does not support. */
const getAdLanguage = (ad: AdRow) =>
  ad.description ? languages.find(language => language === ad.language) : undefined;

export function shareFeature(context: Context): Feature {
  const { ads, settings } = context;
  const renderPreview = createPreviewRenderer(settings.dataDir);
  const pageHeaders = createPageHeaders(settings.publicUrl);

  return {
    routes: [
      ...createAppLinkRoutes(settings),

      route(shareEndpoints.page, ({ params, request, response }) => {
        response.set(pageHeaders);
        const ad = ads.find(params.id);
        if (!ad || !maySee(ad, GUEST)) {
          response.status(404).send(renderNotFoundPage(getRequestLanguage(request)));
          return;
        }
        const language = getRequestLanguage(request, getAdLanguage(ad));
        response.send(renderAdPage(presentAd(context, ad, GUEST), language, settings.publicUrl));
      }),

      route(shareEndpoints.openApp, ({ query, request, response }) => {
        const language = getRequestLanguage(request);
        sendMessagePage(response, language, {
          title: pageStrings[language].continueTitle,
          text: pageStrings[language].continueText,
          appLink: appLinks.home + query.path.slice(1),
        });
      }),

      route(
        shareEndpoints.previewImage,
        async ({ params, response }) => {
          const image = await renderPreview(ads.visible(params.id, GUEST));
          response.set({
            'Content-Type': shareEndpoints.previewImage.produces,
            // A shared cache would keep serving the image after the ad is hidden.
            'Cache-Control': 'private, max-age=300',
            'Cross-Origin-Resource-Policy': 'cross-origin',
          });
          response.send(image);
        },
        PREVIEW_RATE,
      ),
    ],
  };
}
