import { adChanges, publishProblems } from '@sikka/contract/adFields';
import { listSearchPatterns, plateCodeProblem } from '@sikka/contract/plates';
import { priceSubject, ratePrice } from '@sikka/contract/prices';
import { choicesOf } from '@sikka/contract/vocabulary';
import { popularModels } from '../../dev/samples/carModels';
import { sampleListings } from '../../dev/samples/listings';
import { createCarProfile } from '../../server/src/prices/cars/carProfile';
import { estimateCarPrice } from '../../server/src/prices/cars/estimateCarPrice';
import { loadMarketEffects } from '../../server/src/prices/cars/marketEffects';
import { getCarAttributes } from '../../server/src/prices/cars/segments';
import { estimatePlatePrice, getPlateSegmentKey } from '../../server/src/prices/plateValuation';
import { serverForFile } from '../support/server';

const server = await serverForFile();
const listings = sampleListings();
const onSale = listings.filter(({ actions }) => actions.at(-1) === 'publish');
const fieldsOf = kind => onSale.filter(ad => ad.kind === kind).map(ad => ad.fields);
const cars = fieldsOf('car');
const plates = fieldsOf('plate');

test('the samples are the same every time', () => {
  expect(sampleListings()).toEqual(listings);
});

test('every sample is complete and valid', () => {
  for (const { kind, fields } of listings) {
    expect(publishProblems({ ...adChanges[kind].parse(fields), kind }, 1)).toEqual({});
  }
  expect(
    plates.filter(plate => plateCodeProblem(plate.emirate, plate.code, plate.plateType)),
  ).toEqual([]);
  expect(new Set(cars.map(car => car.vin)).size).toBe(cars.length);
});

test("cars have the catalogue's spelling", () => {
  for (const { makeName, modelName } of cars) {
    expect(server.catalogue.findModel(makeName, modelName)).toMatchObject({
      makeName,
      name: modelName,
    });
  }
});

test.each([
  ...['bodyType', 'color', 'fuel', 'transmission', 'city'].map(topic => [
    topic,
    cars.map(car => car[topic]),
  ]),
  ['emirate', plates.map(plate => plate.emirate)],
  ['platePattern', plates.flatMap(plate => listSearchPatterns(plate.number))],
])('every %s is on sale', (topic, choices) => {
  expect(new Set(choices)).toEqual(new Set(choicesOf(topic)));
});

test.each([...new Set(popularModels.map(([, , model]) => model))])(
  'the price guide has enough of the %s to compare',
  model => {
    const ads = onSale.filter(({ fields }) => fields.modelName === model);
    expect(ads.length).toBeGreaterThanOrEqual(12);
    expect(new Set(ads.map(ad => ad.seller)).size).toBeGreaterThanOrEqual(5);
  },
);

describe('sample prices', () => {
  const askingPrices = onSale.map(({ kind, fields, seller }) => ({
    ...priceSubject.parse({ ...fields, kind }),
    mailbox: seller.email,
    priceAed: fields.priceAed,
  }));
  const listCompetitors = ad => askingPrices.filter(other => other.mailbox !== ad.mailbox);

  function createProfile(car) {
    const attributes = getCarAttributes(car, server.catalogue.identify(car).variantName);
    const model = server.catalogue.findModel(car.makeName, car.modelName);
    return createCarProfile(attributes, model, loadMarketEffects(server));
  }

  function rateCar(car) {
    const candidates = listCompetitors(car)
      .filter(other => other.modelName === car.modelName)
      .map(other => ({ ...other, profile: createProfile(other) }));
    const { range } = estimateCarPrice(createProfile(car), candidates).estimate;
    return range && ratePrice(car.priceAed, range);
  }

  test('cover every rating', () => {
    const ratings = askingPrices.filter(ad => ad.kind === 'car').map(rateCar);
    expect(new Set(ratings)).toEqual(new Set(['good', 'fair', 'high', 'tooLow', null]));
  });

  test('give the newest plate a range', () => {
    const plate = askingPrices.findLast(ad => ad.kind === 'plate');
    const candidates = listCompetitors(plate)
      .filter(
        other => other.kind === 'plate' && getPlateSegmentKey(other) === getPlateSegmentKey(plate),
      )
      .toReversed();
    expect(estimatePlatePrice(plate, candidates).estimate.range).not.toBeNull();
  });

  test('include a reduction', () => {
    expect(onSale.some(ad => ad.firstPriceAed > ad.fields.priceAed)).toBe(true);
  });
});
