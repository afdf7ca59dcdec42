import { adEndpoints } from '@sikka/contract/ads';
import { catalogueEndpoints } from '@sikka/contract/catalogue';
import { interpretEndpoints } from '@sikka/contract/interpret';
import { searchEndpoints } from '@sikka/contract/search';
import { vinEndpoints } from '@sikka/contract/vin';
import { publishCar, uploadPhoto } from '../support/ads';
import { serverForFile } from '../support/server';
import { buildVin } from '../support/vins';

const server = await serverForFile();

/** Publishes a car whose names and specs come only from its VIN and the trim called `trimName`. */
async function publishByVin(vin, trimName) {
  const seller = server.member();
  const { makeName, modelName, year } = await seller.call(vinEndpoints.decode, { vin });
  const trims = await seller.call(catalogueEndpoints.trims, {
    make: makeName,
    model: modelName,
    year,
  });
  const {
    id: trimId,
    bodyType,
    fuel,
    transmission,
    engineL,
  } = trims.items.find(trim => trim.name === trimName);
  const { mediaKey } = await uploadPhoto(seller);
  const { id } = await seller.call(adEndpoints.create, {
    kind: 'car',
    ...{ vin, makeName, modelName, year },
    ...{ trimId, trimName, bodyType, fuel, transmission, engineL },
    ...{ color: 'white', priceAed: 90_000, mileageKm: 50_000, city: 'dubai' },
    mediaKeys: [mediaKey],
  });
  return seller.call(adEndpoints.publish, { id });
}

async function searchAdIds(q) {
  const { filters } = await server.guest.call(interpretEndpoints.interpret, { kind: 'car', q });
  const { items } = await server.guest.call(searchEndpoints.cars, { filters });
  return items.map(ad => ad.id);
}

// A search for the G 63 must not find this one.
await publishCar(server.member(), {
  makeName: 'Mercedes-Benz',
  modelName: 'G-Class',
  trimName: 'G 500',
});

test.each([
  ['land cruiser', 'لاندكروزر', 'JTMAUCBJ_P4', 'GXR 4.0'],
  ['prado', 'برادو', 'JTEBU3FJ_LK', 'GXR 4.0'],
  ['sunny', 'صني', 'MDHBN8AD_NG', 'SV 1.6'],
  ['pajero', 'باجيرو', 'JMYLYV97WGJ', 'GLS 3.8'],
  ['tucson', 'توسان', 'KMHJB81B_PU', 'Smart 2.0'],
  ['g63', 'جي 63', 'W1NYC7GJ_NX', 'AMG G 63'],
])(
  'a Gulf car sold by its VIN is found by "%s" and "%s"',
  async (englishName, arabicName, vinStart, trimName) => {
    const ad = await publishByVin(buildVin(vinStart), trimName);
    expect(await searchAdIds(englishName)).toEqual([ad.id]);
    expect(await searchAdIds(arabicName)).toEqual([ad.id]);
  },
);
