import { interpretEndpoints } from '@sikka/contract/interpret';
import { searchEndpoints } from '@sikka/contract/search';
import { countries } from '../../server/src/interpret/cars/countries';
import { publishCar } from '../support/ads';
import { carPhrases, platePhrases } from '../support/buyerPhrases';
import { serverForFile } from '../support/server';

const server = await serverForFile();
const interpret = (q, kind = 'car') => server.guest.call(interpretEndpoints.interpret, { kind, q });

test.each([
  ...carPhrases.map(([q, filters, rest]) => [q, { kind: 'car', filters, ...rest }]),
  ...platePhrases.map(([q, filters, rest]) => [q, { kind: 'plate', filters, ...rest }]),
])('%s', async (q, expected) => {
  const sortLists = filters =>
    Object.fromEntries(
      Object.entries(filters).map(([name, value]) => [name, [value].flat().sort()]),
    );
  const reply = await interpret(q, expected.kind);
  expect({ ...reply, filters: sortLists(reply.filters) }).toEqual({
    ignored: expect.any(Array),
    ...expected,
    filters: sortLists(expected.filters),
  });
});

test("every country's makes are in the catalogue", () => {
  const names = Object.values(countries).flatMap(each => [...each.makes, ...each.rareMakes]);
  expect(names.filter(name => server.catalogue.findMake(name)?.name !== name)).toEqual([]);
});

describe('in descriptions', () => {
  const fullOption = ['FULL-OPTIONS', 'No accidents fully loaded', 'خليجي وفل أوبشن'];
  const sunroof = ['Sunroof no accidents', 'Panoramic roof', 'مع الفتحه'];
  const others = [
    ...['Mid option, full service', 'Not full option', 'مب فل ابشن', 'نص فل', 'Snorkel'],
    ...['No leather or sunroof', 'Sunroof: no', 'Sunroof not working', 'ما فيها فتحة'],
  ];
  const descriptionsById = new Map();

  beforeAll(async () => {
    for (const description of [...fullOption, ...sunroof, ...others]) {
      const { id } = await publishCar(server.member(), { description, equipment: [] });
      descriptionsById.set(id, description);
    }
  });

  test.each([
    ['full option', fullOption],
    ['فل ابشن', fullOption],
    ['sunroof', sunroof],
    ['فتحة', sunroof],
  ])('"%s" finds the ads that state it and none that denies it', async (q, expected) => {
    const { filters } = await interpret(q);
    const { items } = await server.guest.call(searchEndpoints.cars, { filters });
    expect(items.map(({ id }) => descriptionsById.get(id)).sort()).toEqual(expected.toSorted());
  });

  test('a keyword that no ad contains is ignored', async () => {
    expect(await interpret('toyota snorkel zeppelin')).toEqual({
      kind: 'car',
      filters: { makes: ['Toyota'], text: 'snorkel' },
      ignored: ['zeppelin'],
    });
  });

  test('such a keyword stays when it is the whole search', async () => {
    expect((await interpret('zeppelin')).filters).toEqual({ text: 'zeppelin' });
  });
});
