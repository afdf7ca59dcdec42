import { adChanges, type CarFields } from '@sikka/contract/adFields';
import { catalogueEndpoints } from '@sikka/contract/catalogue';
import { createTrims } from '../../server/src/catalogue/trims';
import { sampleListings, type Listing } from './listings';
import { logins } from './logins';
import { signUpPeople } from './people';
import { uploadPhotos } from './photos';
import { askingPrice } from './prices';
import type { Market, SampleServer } from './types';

/** A reduction from more than this multiple of the final price is made in two steps. */
const TWO_STEP_REDUCTION_RATIO = 1.07;

/** The catalogue's trim for a car, which gives its ad the factory specs and equipment. */
function catalogueTrim(
  server: SampleServer,
  { makeName, modelName, trimName, year }: Partial<CarFields>,
) {
  if (!makeName || !modelName || !year) return undefined;
  const query = catalogueEndpoints.trims.query.parse({ make: makeName, model: modelName, year });
  return createTrims(server)
    .list(query)
    .items.find(trim => trim.name === trimName);
}

function place(server: SampleServer, listing: Listing, mediaKeys: string[] = []) {
  const { ads, users, backdate } = server;
  const { kind, seller, fields, age, firstPriceAed, actions } = listing;
  const trimId = catalogueTrim(server, fields)?.id;
  const firstWritten = adChanges[kind].parse({
    ...fields,
    ...(trimId && { trimId }),
    mediaKeys,
    priceAed: firstPriceAed,
  });
  backdate(age);
  let ad = ads.create(users.findOrCreate(seller.email).id, { ...firstWritten, kind });
  const [publish, ending] = actions;
  if (publish) ad = ads.act(ad, publish);
  backdate(age * 0.75);
  if (firstPriceAed > fields.priceAed * TWO_STEP_REDUCTION_RATIO) {
    ad = ads.update(ad, { priceAed: askingPrice((firstPriceAed + fields.priceAed) / 2) });
  }
  backdate(age / 2);
  if (ad.priceAed !== fields.priceAed) ad = ads.update(ad, { priceAed: fields.priceAed });
  backdate(age / 4);
  return ending ? ads.act(ad, ending) : ad;
}

/** Fills an empty server with people and their ads, which are returned newest first. */
export async function loadMarket(server: SampleServer): Promise<Market> {
  const people = signUpPeople(server);
  server.backdate(0);
  const listings = sampleListings();
  const mediaKeys = await uploadPhotos(server, listings);
  const ads = listings.map((listing, index) => place(server, listing, mediaKeys[index])).reverse();
  // Cars of one shape share their drawings. Random hashes keep them from being flagged as copies.
  server.db.run(
    `INSERT INTO photo_hashes
     SELECT key, holderId, createdAt, lower(hex(randomblob(16))), lower(hex(randomblob(16)))
     FROM media WHERE holderId IS NOT NULL`,
  );
  server.backdate(0);

  const account = (role: keyof typeof logins) => server.users.findOrCreate(logins[role].email);
  return {
    people,
    ads,
    logins: {
      buyer: account('buyer'),
      seller: account('seller'),
      trader: account('trader'),
      moderator: account('moderator'),
    },
  };
}
