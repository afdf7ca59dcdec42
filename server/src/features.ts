import { accountsFeature } from './accounts';
import { adConfirmationFeature } from './adConfirmation';
import { adsFeature } from './ads';
import { adStatsFeature } from './adStats';
import { alertsFeature } from './alerts';
import { appVersionFeature } from './appVersion';
import { catalogueFeature } from './catalogue';
import { chatFeature } from './chat';
import { favouritesFeature } from './favourites';
import type { Context, Feature } from './feature';
import { followsFeature } from './follows';
import { historyFeature } from './history';
import { interpretFeature } from './interpret';
import { licencesFeature } from './licences';
import { mediaFeature } from './media';
import { moderationFeature } from './moderation';
import { myAdsFeature } from './myAds';
import { notificationsFeature } from './notifications';
import { pricesFeature } from './prices';
import { reviewsFeature } from './reviews';
import { salesFeature } from './sales';
import { searchFeature } from './search';
import { sellersFeature } from './sellers';
import { shareFeature } from './share';
import { similarAdsFeature } from './similarAds';
import { stockFeature } from './stock';
import { stockPublishingFeature } from './stockPublishing';
import { translationFeature } from './translation';
import { vinFeature } from './vin';

/** Routes are matched, and events heard, in this order. */
export const allFeatures: ((context: Context) => Feature)[] = [
  searchFeature,
  mediaFeature,
  adsFeature,
  adConfirmationFeature,
  salesFeature,
  catalogueFeature,
  accountsFeature,
  chatFeature,
  myAdsFeature,
  adStatsFeature,
  sellersFeature,
  shareFeature,
  similarAdsFeature,
  reviewsFeature,
  moderationFeature,
  licencesFeature,
  favouritesFeature,
  followsFeature,
  alertsFeature,
  notificationsFeature,
  pricesFeature,
  translationFeature,
  vinFeature,
  stockFeature,
  stockPublishingFeature,
  interpretFeature,
  historyFeature,
  appVersionFeature,
];
