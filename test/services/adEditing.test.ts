import { adEndpoints } from '@sikka/contract/ads';
import { mediaEndpoints } from '@sikka/contract/media';
import { getBlocker } from '../../src/store/adEdit';
import { selectClosedDrafts } from '../../src/store/adEdits';
import { myAdsApi } from '../../src/store/api/myAds';
import { openEditor } from '../support/adEditing';
import { draftCar, photoFile, publishCar } from '../support/ads';
import { startApp, startSignedInApp } from '../support/appStore';
import { ACCORD, onlyAd, withWidths } from '../support/selling';
import { serverForFile } from '../support/server';
import { waitUntil } from '../support/waitUntil';

const server = await serverForFile();
/** `otherPhone` calls the API as the same seller as `app`. */
let app, otherPhone;

beforeEach(async () => {
  otherPhone = server.member();
  app = await startSignedInApp(server, otherPhone);
});

const expectOnlyAd = expected => onlyAd(server, otherPhone, expected);

const editOnOtherPhone = ({ id }, fields) => otherPhone.call(adEndpoints.update, { id, ...fields });

const uploadPhotos = (...widths) =>
  Promise.all(
    widths.map(async width => {
      const file = await photoFile({ width });
      return (await otherPhone.call(mediaEndpoints.upload, { file })).mediaKey;
    }),
  );

const waitForUploads = editor =>
  waitUntil(() => expect(editor.getEdit().files.every(file => file.media)).toBe(true));

describe('two phones', () => {
  test("a save keeps the other phone's price and photo", async () => {
    const [first, second] = await uploadPhotos(301, 302);
    const ad = await publishCar(otherPhone, { mediaKeys: [first] });
    const editor = openEditor(app, ad);
    await editOnOtherPhone(ad, { priceAed: 70_000, mediaKeys: [first, second] });

    editor.setValues({ description: 'New tyres' });
    await editor.save();

    await expectOnlyAd({ priceAed: 70_000, description: 'New tyres', ...withWidths(301, 302) });
  });

  test('photos that both phones add are all kept', async () => {
    const [first, second] = await uploadPhotos(301, 302);
    const ad = await draftCar(otherPhone, { mediaKeys: [first] });
    const editor = openEditor(app, ad);
    await editOnOtherPhone(ad, { mediaKeys: [first, second] });

    await editor.addPhoto(303);

    await expectOnlyAd(withWidths(301, 302, 303));
  });

  describe('that both change the price and the cover', () => {
    let editor;
    beforeEach(async () => {
      const [first, second, third] = await uploadPhotos(301, 302, 303);
      const ad = await publishCar(otherPhone, { mediaKeys: [first, second, third] });
      editor = openEditor(app, ad);
      editor.setValues({ priceAed: '72k', description: 'New tyres' });
      editor.setCover(2);
      await editOnOtherPhone(ad, { priceAed: 70_000, mediaKeys: [second, first, third] });
      await editor.save();
    });

    test('save nothing until the conflict is resolved', async () => {
      expect(await editor.save()).toBeUndefined();
      expect(editor.getEdit().conflicts).toEqual(['priceAed', 'mediaKeys']);
      await expectOnlyAd({ priceAed: 70_000, description: '' });
    });

    test.each([
      ['local', { priceAed: 72_000, ...withWidths(303, 301, 302) }],
      ['remote', { priceAed: 70_000, ...withWidths(302, 301, 303) }],
    ])('can keep the %s values, with the other changes', async (winner, expected) => {
      editor.resolveConflicts(winner);
      await editor.save();
      await expectOnlyAd({ ...expected, description: 'New tyres' });
    });
  });

  test('an autosave does not change a draft that the other phone has published', async () => {
    const draft = await draftCar(otherPhone);
    const editor = openEditor(app, draft);
    await otherPhone.call(adEndpoints.publish, { id: draft.id });

    editor.setValues({ priceAed: '7' });
    await editor.autosave();

    expect(editor.getEdit()).toMatchObject({ isDraft: false, changes: { priceAed: '7' } });
    await expectOnlyAd({ priceAed: 75_000 });
  });

  test('a draft that the other phone has deleted can be kept as a new draft', async () => {
    const editor = openEditor(app);
    editor.setValues({ vin: ACCORD });
    const { id } = await editor.save();
    await otherPhone.call(adEndpoints.remove, { id });
    editor.setValues({ priceAed: '42000' });
    await editor.addPhoto(301);
    await editor.close();
    expect(getBlocker(editor.getEdit())).toBe('deleted');

    editor.keepAsNewDraft();

    await expectOnlyAd({ status: 'draft', vin: ACCORD, priceAed: 42_000, ...withWidths(301) });
  });
});

describe('a restart', () => {
  test("keeps a draft's offline photo removal and new cover", async () => {
    const draft = await draftCar(otherPhone, { mediaKeys: await uploadPhotos(301, 302, 303) });
    app.setOnline(false);
    const editor = openEditor(app, draft);
    editor.removePhoto(0);
    editor.setCover(1);
    await editor.close();

    app = await app.restart();
    const reopened = openEditor(app, draft, editor.key);
    expect(reopened.getEdit().files.map(file => file.media.width)).toEqual([303, 302]);
    app.setOnline(true);
    await reopened.publish();

    await expectOnlyAd({ status: 'active', ...withWidths(303, 302) });
  });

  test("keeps a published ad's unsaved price and photos", async () => {
    const ad = await publishCar(otherPhone, { mediaKeys: await uploadPhotos(301, 302) });
    const editor = openEditor(app, ad);
    editor.setValues({ priceAed: '70000' });
    await editor.addPhoto(303);
    editor.removePhoto(0);
    editor.setCover(1);

    const reopened = openEditor(await app.restart(), ad, editor.key);
    await waitForUploads(reopened);
    await expectOnlyAd({ priceAed: 75_000, ...withWidths(301, 302) });
    await reopened.save();

    await expectOnlyAd({ priceAed: 70_000, ...withWidths(303, 302) });
  });

  test('offline lists a saved draft whose editor was open', async () => {
    const editor = openEditor(app);
    editor.setValues({ vin: ACCORD });
    const { id } = await editor.save();
    app.setOnline(false);

    app = await app.restart();

    expect(Object.values(selectClosedDrafts(app.getState()))).toMatchObject([{ adId: id }]);
  });

  test('offline lists a saved draft whose editor was closed', async () => {
    const editor = openEditor(app);
    editor.setValues({ vin: ACCORD });
    await editor.close();
    app.setOnline(false);

    app = await app.restart();

    const query = myAdsApi.endpoints.myAdsFirstPage.initiate({ status: 'draft' });
    expect((await app.dispatch(query)).data.items).toHaveLength(1);
  });

  test('saves the unsaved edits of saved state 1', async () => {
    const savedKeys = await uploadPhotos(301, 302, 303);
    const { id, media, updatedAt } = await draftCar(otherPhone, { mediaKeys: savedKeys });
    const files = [media[2], media[1]].map(item => ({
      id: item.mediaKey,
      kind: 'photo',
      media: item,
    }));
    const edit = { kind: 'car', adId: id, isDraft: true, files, savedKeys, savedAt: updatedAt };
    const values = { priceAed: '42k', mileageKm: 'low' };
    const { disk } = await app.restart();
    const version1State = JSON.stringify({
      edits: JSON.stringify({ key: edit }),
      pendingChanges: JSON.stringify({ key: { title: '', values, fields: { priceAed: 42_000 } } }),
      _persist: JSON.stringify({ version: 1, rehydrated: true }),
    });

    app = await startApp(server, { disk: new Map(disk).set('sikka.adEdits', version1State) });

    await expectOnlyAd({ priceAed: 42_000, makeName: 'Toyota', ...withWidths(303, 302) });
    expect(app.getState().adEdits.edits.key.changes.mileageKm).toBe('low');
  });
});

describe('a lost reply', () => {
  test('to Publish still counts as published', async () => {
    const editor = openEditor(app, await draftCar(otherPhone));
    app.setFault('dropReply', adEndpoints.publish);
    expect(await editor.publish()).toMatchObject({ status: 'active' });
  });

  test('to Publish does not let an autosave change the published ad', async () => {
    const editor = openEditor(app, await draftCar(otherPhone));
    app.setFault('dropReply');
    await expect(editor.publish()).rejects.toMatchObject({ code: 'network' });
    app.setFault();

    editor.setValues({ priceAed: '7' });
    await editor.autosave();

    expect(editor.getEdit().isDraft).toBe(false);
    await expectOnlyAd({ status: 'active', priceAed: 75_000 });
  });

  test.each([72_000, 75_000])(
    'to a save does not block changing the price to %d',
    async priceAed => {
      const editor = openEditor(app, await draftCar(otherPhone, { priceAed: 75_000 }));
      app.setFault('dropReply');
      editor.setValues({ priceAed: '7' });
      await editor.autosave();

      editor.setValues({ priceAed });
      app.setFault();
      await editor.autosave();

      await expectOnlyAd({ priceAed });
    },
  );

  test('to the first save makes no second draft', async () => {
    const editor = openEditor(app);
    app.setFault('dropReply');
    editor.setValues({ vin: ACCORD, priceAed: '7' });
    await editor.autosave();

    editor.setValues({ priceAed: '70000' });
    app.setFault();
    await editor.autosave();

    await expectOnlyAd({ vin: ACCORD, priceAed: 70_000 });
  });
});

test('part of a VIN alone makes no draft', async () => {
  const editor = openEditor(app);
  editor.setValues({ vin: ACCORD.slice(0, 8) });

  await editor.close();

  expect(editor.getEdit()).toBeUndefined();
  expect(server.db.column('SELECT id FROM ads WHERE sellerId = ?', otherPhone.id)).toEqual([]);
});
