import { alertEndpoints } from '@sikka/contract/alerts';
import { searchEndpoints } from '@sikka/contract/search';
import { importTrims } from '../../server/src/catalogue/importTrims';
import { publishCar } from '../support/ads';
import { inboxOf } from '../support/inbox';
import { serverForFile } from '../support/server';

const server = await serverForFile();
const { db, ads, jobs, guest } = server;
const seller = server.member();

/** Publishes a car with its names stored unresolved, as 0.1.0 stored those that it did not know. */
async function publishUnresolvedCar(makeName, modelName, trimName = null) {
  const { id } = await publishCar(seller, { modelName: 'Unlisted' });
  db.run('UPDATE ads SET makeName = ?, modelName = ?, trimName = ? WHERE id = ?', [
    makeName,
    modelName,
    trimName,
    id,
  ]);
  return id;
}

function changeCatalogueRevision() {
  db.run('UPDATE catalogue_state SET revision = revision + 1');
  return jobs.runAll();
}

async function importTrim(line) {
  await importTrims(db, Buffer.from(`make,model,generation,trim,yearFrom\n${line}`));
  await jobs.runAll();
}

const findIds = async filters =>
  (await guest.call(searchEndpoints.cars, { filters })).items.map(({ id }) => id);

test('a stored ad gains its model and variant, and nothing else changes', async () => {
  const id = await publishUnresolvedCar('Mercedes-Benz', 'G 63 AMG', 'Edition 1');
  const before = ads.find(id);
  await changeCatalogueRevision();
  expect(ads.find(id)).toEqual({
    ...before,
    modelName: 'G-Class',
    trimName: 'G 63 AMG Edition 1',
    variantName: 'G 63',
  });
  expect(await findIds({ variants: ['G 63'] })).toEqual([id]);
});

test.each([
  ['Chevrolet', 'Silverado 1500'],
  ['Mercedes-Benz', 'GLE-Class'],
  ['Dodge', 'Ram 1500'],
  ['Geely', 'X7'],
])('a stored search for %s "%s" still finds its ad', async (make, model) => {
  const id = await publishUnresolvedCar(make, model);
  await changeCatalogueRevision();
  expect(await findIds({ makes: [make], models: [model] })).toEqual([id]);
});

test('a stored alert for an unresolved model name still fires', async () => {
  const buyer = server.member();
  const filters = { makes: ['Lexus'], models: ['RX Series'] };
  await buyer.call(alertEndpoints.create, { kind: 'car', filters });
  const { id } = await publishCar(seller, { makeName: 'Lexus', modelName: 'RX Series' });
  expect(await inboxOf(server, buyer)).toMatchObject([{ adId: id }]);
});

test('an import resolves the ads of the model that it adds', async () => {
  const { id } = await publishCar(seller, { makeName: 'zenith', modelName: 'dune sport' });
  await importTrim('Zenith,Dune,D1,Base,2018');
  expect(ads.find(id)).toMatchObject({ makeName: 'Zenith', modelName: 'Dune', trimName: 'sport' });
});

test("an import with wrong years does not clear an ad's generation", async () => {
  const generationId = server.catalogue.resolveName('camry xv70').generation.id;
  const { id } = await publishCar(seller, { generationId, year: 2019 });
  await importTrim('Toyota,Camry,XV70,SE 2.5,2021');
  expect(ads.find(id).generationId).toBe(generationId);
});

test('the job resumes from its stored position', async () => {
  const pendingId = await publishUnresolvedCar('Ford', 'F-150 Raptor');
  const passedId = await publishUnresolvedCar('Ford', 'F-150 Raptor');
  db.run('UPDATE ad_resolution SET nextNum = ?', ads.find(pendingId).num);
  await jobs.runAll();
  expect([pendingId, passedId].map(id => ads.find(id).variantName)).toEqual(['Raptor', null]);
});
