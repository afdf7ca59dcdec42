import { accountEndpoints } from '@sikka/contract/accounts';
import { adEndpoints } from '@sikka/contract/ads';
import { publishCar, uploadPhoto } from '../support/ads';
import { serverForFile } from '../support/server';

const server = await serverForFile();
const seller = server.member();

describe('an ad whose price another request has changed', () => {
  const baseline = { priceAed: 75_000, description: '' };
  let id;
  beforeEach(async () => {
    ({ id } = await publishCar(seller, baseline));
    await seller.call(adEndpoints.update, { id, priceAed: 70_000 });
  });

  test('keeps that price if the edit repeats its baseline', async () => {
    const edit = { id, priceAed: 75_000, description: 'New tyres', baseline };
    const ad = await seller.call(adEndpoints.update, edit);
    expect(ad).toMatchObject({ priceAed: 70_000, description: 'New tyres' });
  });

  test('accepts the same price again', async () => {
    const ad = await seller.call(adEndpoints.update, { id, priceAed: '70k', baseline });
    expect(ad.priceAed).toBe(70_000);
  });

  test('rejects the whole edit if it has a third price', async () => {
    const edit = { id, priceAed: 72_000, description: 'New tyres', baseline };
    expect(await seller.refusal(adEndpoints.update, edit)).toMatchObject({
      status: 409,
      code: 'editConflict',
      fields: { priceAed: 'editConflict' },
    });
    expect((await seller.call(adEndpoints.get, { id })).description).toBe('');
  });

  test('is overwritten by an edit with no baseline', async () => {
    const ad = await seller.call(adEndpoints.update, { id, priceAed: 72_000 });
    expect(ad.priceAed).toBe(72_000);
  });
});

test('an edit made to a draft is rejected once the ad is published', async () => {
  const { id } = await publishCar(seller);
  const edit = { id, priceAed: 7, baseline: { status: 'draft' } };
  const { fields } = await seller.refusal(adEndpoints.update, edit);
  expect(fields).toEqual({ status: 'editConflict' });
});

describe('photos', () => {
  const uploadKeys = count =>
    Promise.all(Array.from({ length: count }, async () => (await uploadPhoto(seller)).mediaKey));

  test('additions, removals and one reordering merge', async () => {
    const [a, b, c, d] = await uploadKeys(4);
    const baseline = { mediaKeys: [a, b, c] };
    const { id } = await publishCar(seller, baseline);
    await seller.call(adEndpoints.update, { id, mediaKeys: [a, c, d] });

    const { media } = await seller.call(adEndpoints.update, { id, mediaKeys: [c, a, b], baseline });

    expect(media.map(({ mediaKey }) => mediaKey)).toEqual([c, a, d]);
  });

  test('two different reorderings conflict', async () => {
    const [a, b, c] = await uploadKeys(3);
    const baseline = { mediaKeys: [a, b, c] };
    const { id } = await publishCar(seller, baseline);
    await seller.call(adEndpoints.update, { id, mediaKeys: [b, a, c] });

    const error = await seller.refusal(adEndpoints.update, { id, mediaKeys: [c, a, b], baseline });

    expect(error.fields).toEqual({ mediaKeys: 'editConflict' });
  });
});

test('a profile edit conflicts with a newer phone number', async () => {
  const user = server.member({ phone: '+971501111111' });
  const edit = { phone: '0502222222', baseline: { phone: null } };
  const { fields } = await user.refusal(accountEndpoints.update, edit);
  expect(fields).toEqual({ phone: 'editConflict' });
});
