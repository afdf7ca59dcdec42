import { screen } from '@testing-library/react-native';
import { screens } from '../../src/navigation/screens';
import { tabs } from '../../src/navigation/tabs';
import {
  describeInEachLanguage,
  fixture,
  openApp,
  setUpNativeTests,
  t,
  waitForSkeletons,
  waitForText,
} from '../support/native/app';
import { listNativeDefects } from '../support/native/defects';

setUpNativeTests();

// Each case returns the link's `path`, a `text` that proves the data has loaded, and app options.
const screenCases = {
  Tabs: () => ({ path: '', user: null, text: '75,000' }),
  Search: () => ({ path: 'search', text: t('search.try') }),
  Filters: () => ({ path: 'filters', text: `${t('search.showResults')} (6)` }),
  Results: () => ({ path: 'results', text: '75,000' }),
  Ad: () => ({ path: `ad/${fixture.car.id}`, text: t('ad.similar.car') }),
  SellCar: () => ({ path: 'sell/car', text: t('sell.questions.vin') }),
  SellPlate: () => ({ path: 'sell/plate', text: t('sell.questions.plate') }),
  MyAds: () => ({ path: 'my-ads', user: 'seller', text: '75,000' }),
  ImportStock: () => ({ path: 'stock/import', user: 'seller', text: t('stock.headline') }),
  PublishDrafts: () => ({ path: 'stock/publish', user: 'seller', text: t('ad.actions.publish') }),
  StockPhotos: () => ({ path: 'stock/photos', user: 'seller', text: t('stockPhotos.headline') }),
  PublishStock: () => ({ path: 'stock/drafts', user: 'seller', text: t('publishStock.showPhone') }),
  Make: () => ({ path: 'catalogue/Toyota', text: t('catalogue.otherModels') }),
  Model: () => ({ path: 'catalogue/Toyota/Camry', text: t('catalogue.tickHint') }),
  Valuation: () => ({
    path: 'worth?makeName=Toyota&modelName=Camry&year=2019&mileageKm=60000',
    text: t('valuation.rangeMeaning.car'),
  }),
  SpecSearch: () => ({ path: 'specs', text: /Toyota|تويوتا/ }),
  Trim: () => ({ path: `trim/${fixture.trims[0].id}`, text: fixture.trims[0].name }),
  Compare: () => ({
    path: 'compare',
    state: { compare: { ads: [fixture.car, fixture.comparables[0]] } },
    text: t('specs.sellerType'),
  }),
  CompareModels: () => ({
    path: 'compare/models',
    state: { compare: { trims: fixture.trims } },
    text: fixture.trims[1].name,
  }),
  Chat: () => ({ path: `chat/${fixture.chat.id}`, text: 'When can I see it?' }),
  ArchivedChats: () => ({ path: 'archived-chats', text: t('inbox.noArchivedTitle') }),
  SavedReplies: () => ({ path: 'saved-replies', text: t('inbox.addReply') }),
  Blocked: () => ({ path: 'settings/blocked', text: 'Omar Nasser' }),
  Favourites: () => ({ path: 'favourites', text: '75,000' }),
  Alerts: () => ({ path: 'alerts', text: '90,000' }),
  Notifications: () => ({ path: 'notifications', text: 'Dune Motors' }),
  Seller: () => ({ path: `seller/${fixture.car.sellerId}`, text: '75,000' }),
  WriteReview: () => ({ path: `seller/${fixture.car.sellerId}/review`, text: 'Dune Motors' }),
  Moderation: () => ({ path: 'moderation', user: 'moderator', text: 'Dune Motors' }),
  Case: () => ({
    path: `moderation/ad/${fixture.car.id}`,
    user: 'moderator',
    text: 'Asked for a deposit',
  }),
  SignIn: () => ({ path: 'sign-in', user: null, text: t('auth.sendCode') }),
  EditProfile: () => ({ path: 'profile/edit', text: t('account.addPhoto') }),
  EditShop: () => ({ path: 'profile/shop', user: 'seller', text: t('shop.openingHours') }),
  Licence: () => ({ path: 'profile/licence', user: 'seller', text: t('licence.sendPdf') }),
  LicenceQueue: () => ({
    path: 'moderation/licences',
    user: 'moderator',
    text: t('licence.queue.emptyTitle'),
  }),
  Settings: () => ({ path: 'settings', text: t('notifications.switches.priceDrops') }),
  DeleteAccount: () => ({ path: 'settings/delete-account', text: t('leaving.action') }),
  Safety: () => ({ path: 'safety', text: 'hello@sikka.example' }),
  Terms: () => ({ path: 'terms', text: 'hello@sikka.example' }),
  Privacy: () => ({ path: 'privacy', text: 'hello@sikka.example' }),
};

const tabCases = {
  home: () => ({ text: '75,000' }),
  catalogue: () => ({ text: /Toyota|تويوتا/ }),
  sell: () => ({ user: 'seller', text: t('myAds.unfinished') }),
  chats: () => ({ text: 'Dune Motors' }),
  profile: () => ({ text: 'Layla Haddad' }),
};

const PLATE_QUERY = `search=${encodeURIComponent('{"kind":"plate","filters":{}}')}`;

const plateCases = {
  Filters: () => ({ path: `filters?${PLATE_QUERY}`, text: `${t('search.showResults')} (1)` }),
  Results: () => ({ path: `results?${PLATE_QUERY}`, text: '9,000' }),
  Ad: () => ({ path: `ad/${fixture.plate.id}`, text: 'Dune Motors' }),
};

async function expectToRender(component, { path, text, ...options }) {
  await openApp(path, options);
  await waitForText(text);
  await waitForSkeletons();
  expect(screen.UNSAFE_queryAllByType(component).length).toBe(1);
  expect(listNativeDefects()).toEqual([]);
}

test('every screen has a case', () => {
  expect(Object.keys(screens).filter(name => !screenCases[name])).toEqual([]);
});

describeInEachLanguage(() => {
  test.each(Object.keys(screens))('the %s screen renders', name =>
    expectToRender(screens[name].getComponent(), screenCases[name]()),
  );

  test.each(Object.keys(plateCases))('the %s screen renders for plates', name =>
    expectToRender(screens[name].getComponent(), plateCases[name]()),
  );

  test.each(tabs)('the $tab tab renders', ({ tab, getComponent }) =>
    expectToRender(getComponent(), { path: tab, ...tabCases[tab]() }),
  );
});
