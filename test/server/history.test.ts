import { historyEndpoints } from '@sikka/contract/history';
import { serverForFile } from '../support/server';

const server = await serverForFile();

const cars = filters => ({ kind: 'car', filters });
const add = search => ({ action: 'add', search });
const searchesOf = ({ items }) => items.map(item => item.search);
const change = async (user, ...changes) =>
  searchesOf(await user.call(historyEndpoints.change, { changes }));

test('keeps the last 20 searches, newest first', async () => {
  const user = server.member();
  const searches = Array.from({ length: 23 }, (_, at) => cars({ priceTo: at }));
  await change(user, ...searches.map(add));
  expect(searchesOf(await user.call(historyEndpoints.list))).toEqual(searches.slice(3).reverse());
});

test('a repeat in another order or case moves to the top', async () => {
  const plates = { kind: 'plate', filters: { digitCounts: [3] } };
  const again = cars({ text: 'SUNROOF', makes: ['Kia', 'BMW'], cities: [] });
  const searches = [cars({ makes: ['BMW', 'Kia'], text: 'sunroof' }), plates, again];
  expect(await change(server.member(), ...searches.map(add))).toEqual([again, plates]);
});

test("removing and clearing touch nobody else's history", async () => {
  const [user, other] = [server.member(), server.member()];
  const [bmw, kia] = [cars({ makes: ['BMW'] }), cars({ makes: ['Kia'] })];
  await change(other, add(bmw));
  expect(await change(user, add(bmw), add(kia), { action: 'remove', search: bmw })).toEqual([kia]);
  expect(await change(user, { action: 'clear' })).toEqual([]);
  expect(await change(other)).toEqual([bmw]);
});

test('a guest has no history here, and one bad change stores none', async () => {
  const user = server.member();
  expect(await server.guest.refusal(historyEndpoints.list)).toMatchObject({ status: 401 });
  const changes = [add(cars({ priceTo: 1 })), add(cars({ doors: 2 }))];
  expect(await user.refusal(historyEndpoints.change, { changes })).toMatchObject({
    status: 400,
    fields: { 'changes.1.search.filters.doors': 'unknownField' },
  });
  expect(await change(user)).toEqual([]);
});

test('deleting the account deletes its history', async () => {
  const user = server.member();
  await change(user, add(cars({ priceTo: 1 })));
  await user.fetch('DELETE', '/me');
  expect(server.db.all('SELECT * FROM search_history WHERE userId = ?', user.id)).toEqual([]);
});
