import { waitFor } from '@testing-library/react-native';
import {
  describeInEachLanguage,
  fixture,
  getDialogLabels,
  openApp,
  pressControl,
  setUpNativeTests,
  t,
  waitForSkeletons,
  waitForText,
} from '../support/native/app';
import { listNativeDefects } from '../support/native/defects';

setUpNativeTests();

const getAdPath = () => `ad/${fixture.car.id}`;
const getChatPath = () => `chat/${fixture.chat.id}`;

// Each case returns a link's `path`, the `controls` to press, and the `title` of what they open.
const sheetCases = {
  sort: () => ({
    path: 'results',
    controls: [t('search.sorts.newest')],
    title: t('search.sortBy'),
  }),
  'make picker': () => ({
    path: 'filters',
    controls: [`${t('specs.makeName')}: ${t('search.any.makes')}`],
    title: t('specs.makeName'),
  }),
  'photo viewer': () => {
    const title = t('ad.photoOf', { position: 1, total: 2 });
    return { path: getAdPath(), controls: [title], title };
  },
  report: () => ({
    path: getAdPath(),
    controls: [t('common.more'), t('report.title.ad')],
    title: t('report.title.ad'),
  }),
  loan: () => ({ path: getAdPath(), controls: [/^\D*75,000\D*, /], title: t('loan.title') }),
  comparables: () => {
    const title = t('price.similar.car', { count: fixture.comparables.length });
    return { path: getAdPath(), controls: [title], title };
  },
  'trim picker': () => ({
    path: 'compare/models',
    controls: [t('compare.trims.add')],
    title: t('compare.trims.add'),
  }),
  'location picker': () => ({
    path: getChatPath(),
    controls: [t('chat.attach'), t('chat.kinds.location')],
    title: t('chat.shareLocation'),
  }),
  'VIN scanner': () => ({ path: 'sell/car', controls: [t('sell.scan')], title: t('sell.scan') }),
  statistics: () => ({
    path: 'my-ads',
    user: 'seller',
    controls: [`${t('myAds.metrics.chats')}: 1`],
    title: t('myAds.allAds'),
  }),
  decision: () => ({
    path: `moderation/ad/${fixture.car.id}`,
    user: 'moderator',
    controls: [t('moderation.verdicts.hide')],
    title: t('moderation.hide.ad'),
  }),
  confirmation: () => ({
    path: 'settings',
    controls: [t('account.signOut')],
    title: t('account.signOutTitle'),
  }),
};

test.each([
  ['Make an offer', 'Send offer'],
  ['Propose a viewing', 'Propose this time'],
  ['Saved replies', 'When would you like to meet?'],
])('the "%s" sheet renders', async (title, text) => {
  await openApp(getChatPath(), { user: 'seller' });
  await pressControl(title);
  await waitForText(text);

  expect(getDialogLabels()).toEqual([title]);
  expect(listNativeDefects()).toEqual([]);
});

describeInEachLanguage(() => {
  test.each(Object.keys(sheetCases))('the %s sheet renders', async name => {
    const { path, controls, title, user } = sheetCases[name]();
    await openApp(path, { user });

    for (const label of controls) await pressControl(label);

    await waitFor(() => expect(getDialogLabels()).toEqual([title]));
    await waitForSkeletons();
    expect(listNativeDefects()).toEqual([]);
  });
});
