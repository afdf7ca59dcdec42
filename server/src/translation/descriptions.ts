import type { Named } from '@sikka/contract/catalogue';
import type { TextLanguage } from '@sikka/contract/textLanguage';
import type { UserRow } from '../accounts/userRow';
import type { AdChange, AdRow } from '../ads/adRow';
import type { Catalogue } from '../catalogue/catalogue';
import type { Context } from '../feature';
import type { Queue } from './queue';

const SOURCE_FIELDS = ['description', 'makeName', 'modelName', 'trimName'] as const;

const readAlike = (one: AdRow, other: AdRow) =>
  SOURCE_FIELDS.every(field => one[field] === other[field]);

const asTyped = (name?: string | null) => (name ? { name, nameAr: null, aliases: [] } : []);

export function namesOf(catalogue: Catalogue, ad: Partial<AdRow> | undefined): Named[] {
  if (!ad?.makeName) return [];
  return [
    catalogue.findMake(ad.makeName) ?? asTyped(ad.makeName),
    catalogue.findModel(ad.makeName, ad.modelName ?? '') ?? asTyped(ad.modelName),
    asTyped(ad.trimName),
  ].flat();
}

/** Ads' translated descriptions, each kept until the ad is edited. */
export function createDescriptions({ db, ads, catalogue, now }: Context, queue: Queue) {
  async function translate(id: string, language: TextLanguage, reader?: UserRow): Promise<string> {
    const ad = ads.visible(id, reader);
    const [cached] = db.column<string>(
      'SELECT descriptionText FROM translations WHERE adId = ? AND language = ?',
      id,
      language,
    );
    if (cached !== undefined) return cached;

    const passage = { text: ad.description, names: namesOf(catalogue, ad) };
    const text = await queue.translate(passage, language, reader);
    // The seller may have edited the ad while the model worked.
    if (!readAlike(ad, ads.visible(id, reader))) return translate(id, language, reader);
    if (text !== ad.description) {
      db.run('INSERT OR IGNORE INTO translations VALUES (?, ?, ?, ?)', id, language, now(), text);
    }
    return text;
  }

  function forgetIfEdited({ before, after }: AdChange) {
    if (before && after && !readAlike(before, after)) {
      db.run('DELETE FROM translations WHERE adId = ?', after.id);
    }
  }

  return { translate, forgetIfEdited };
}
