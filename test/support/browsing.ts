import { waitUntil } from './waitUntil';

/** The link to Results or Filters for a search. */
export const linkTo = (screen, kind, filters = {}) =>
  `/${screen}?search=${encodeURIComponent(JSON.stringify({ kind, filters }))}`;

/** The labels of the controls in view, from top to bottom. A list reuses its rows out of order. */
async function labelsOf(app, role, name) {
  await app.waitUntilIdle();
  return app
    .getByRole(role, { name })
    .filter({ visible: true })
    .evaluateAll(controls =>
      controls
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map(control => control.ariaLabel),
    );
}

export const listedTitles = async app =>
  (await labelsOf(app, 'link', /, (AED |.* درهم)/)).map(label => label.split(', ')[0]);

export const expectListed = (app, titles) =>
  waitUntil(async () => expect(await listedTitles(app)).toEqual(titles));

/** What can be removed: the chips on Results, or the recent searches on Home and Search. */
export const expectRemovable = (app, expected) =>
  waitUntil(async () => {
    const verb = /^(Remove|إزالة) /;
    const labels = await labelsOf(app, 'button', verb);
    expect(labels.map(label => label.replace(verb, ''))).toEqual(expected);
  });

/** From Home to Results, through the search bar. */
export async function searchFor(app, text, label = 'Search') {
  await app.push(label);
  await app.field(label).fill(text);
  await app.field(label).press('Enter');
  await app.waitForURL(/\/results/);
}
