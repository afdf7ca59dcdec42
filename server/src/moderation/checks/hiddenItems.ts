import { adTitle } from '@sikka/contract/adTitle';
import type { MatchKind } from '@sikka/contract/moderation';
import { HIDDEN_CODE } from '@sikka/contract/plates';
import { HIDDEN_ITEM_DAYS } from '@sikka/contract/reports';
import { plainDigits } from '@sikka/contract/text';
import { DAY, HOUR, isoTime } from '@sikka/contract/time';
import { max } from 'd3-array';
import type { UserRow } from '../../accounts/userRow';
import type { AdRow } from '../../ads/adRow';
import { keyedHash, readPermanentSecret } from '../../core/secrets';
import type { Context } from '../../feature';
import { raiseFlag } from '../flags';
import type { PhotoCopy } from './checkPhotos';

const UAE_PHONE =
  /(?<!\d)(?:(?:00)?971[ ()-]*0?|0)[ ()-]*((?:5[ -]?\d|[234679])(?:[ ().-]{0,2}\d){7})(?!\d)/g;

interface HiddenItem {
  id: string;
  adTitle: string | null;
  ownerId: string | null;
  exemptSellerId: string | null;
  reason: string;
}

interface Identifier {
  kind: MatchKind;
  value: string;
}

const listPhones = (...texts: (string | null)[]): Identifier[] =>
  [...plainDigits(texts.join('\n')).matchAll(UAE_PHONE)].map(([, number = '']) => ({
    kind: 'phone',
    value: number.replace(/\D/g, ''),
  }));

// If either plate hides its code, the two match whatever their codes are. A flag is observable, so
// comparing the actual codes would confirm a guess.
const ANY_CODE = '*';
const listStoredCodes = (ad: AdRow) => [ad.code, ANY_CODE];
const listLookupCodes = (ad: AdRow) => (ad.hideCode ? [ANY_CODE] : [ad.code, HIDDEN_CODE]);

function listIdentifiers(
  ad: AdRow,
  codes: AdRow['code'][],
  sellerPhone: string | null,
): Identifier[] {
  const phones = listPhones(ad.description, sellerPhone);
  if (ad.kind === 'plate') {
    const plates = codes.map((code): Identifier => ({
      kind: 'plate',
      value: [ad.emirate, ad.plateType, code, ad.number].join(' '),
    }));
    return [...plates, ...phones];
  }
  return ad.vin ? [{ kind: 'vin', value: ad.vin }, ...phones] : phones;
}

export type HiddenItems = ReturnType<typeof createHiddenItems>;

/** Remembers what moderators have hidden, so that it is recognised when it is published again. */
export function createHiddenItems(context: Context) {
  const { db, ads, users, jobs, now } = context;
  const secret = readPermanentSecret(db);
  const hashIdentifier = ({ kind, value }: Identifier) => keyedHash(secret, kind, value);

  jobs.schedule({
    name: 'delete expired hidden items',
    intervalMs: HOUR,
    runBatch: () =>
      db.run(
        'DELETE FROM hidden_items WHERE hiddenAt <= ? LIMIT 100',
        now() - HIDDEN_ITEM_DAYS * DAY,
      ).changes > 0,
  });

  function addItem(item: HiddenItem, identifiers: Identifier[]) {
    const { changes, lastInsertRowid } = db.run(
      `INSERT OR IGNORE INTO hidden_items (id, adTitle, ownerId, exemptSellerId, reason, hiddenAt)
       VALUES (:id, :adTitle, :ownerId, :exemptSellerId, :reason, :now)`,
      { ...item, now: now() },
    );
    if (changes === 0) return;
    db.run('INSERT OR IGNORE INTO hidden_identifiers SELECT value, ? FROM json_each(?)', [
      lastInsertRowid,
      JSON.stringify(identifiers.map(hashIdentifier)),
    ]);
  }

  /** One hidden ad does not make its seller's phone number suspect in their own other ads. */
  const findItemNum = (identifier: Identifier, sellerId: string) =>
    db.number(
      `SELECT num FROM hidden_identifiers CROSS JOIN hidden_items ON num = itemNum
       WHERE hash = :hash AND exemptSellerId IS NOT :sellerId
         AND (:kind != 'phone' OR ownerId IS NOT :sellerId)
       ORDER BY itemNum DESC LIMIT 1`,
      { hash: hashIdentifier(identifier), kind: identifier.kind, sellerId },
    );

  return {
    addAd(ad: AdRow) {
      const { id, sellerId: ownerId, hiddenReason: reason, publishedAt } = ad;
      if (reason === null || publishedAt === null) return;
      const twin = ads.duplicateOf(ad);
      const exemptSellerId = twin && twin.num < ad.num ? twin.sellerId : null;
      const shownPhone = ad.showPhone ? (users.find(ownerId)?.phone ?? null) : null;
      const title = adTitle(context.cards.of(ad), 'en');
      addItem(
        { id, adTitle: title, ownerId, exemptSellerId, reason },
        listIdentifiers(ad, listStoredCodes(ad), shownPhone),
      );
    },

    addUser({ id, phone, hiddenReason: reason }: UserRow) {
      if (reason === null || phone === null) return;
      addItem({ id, adTitle: null, ownerId: id, exemptSellerId: null, reason }, listPhones(phone));
    },

    remove: (id: string) => db.run('DELETE FROM hidden_items WHERE id = ?', id),

    /** Flags an ad for the latest hidden item that it has something in common with. */
    checkAd(ad: AdRow, seller: UserRow, photoCopies: PhotoCopy[]) {
      const matches = [
        ...photoCopies.map(copy => ({ kind: 'photo' as const, itemNum: copy.hiddenItemNum })),
        ...listIdentifiers(ad, listLookupCodes(ad), seller.phone).map(identifier => ({
          kind: identifier.kind,
          itemNum: findItemNum(identifier, seller.id),
        })),
      ];
      const itemNum = max(matches, match => match.itemNum);
      if (!itemNum) return;

      const item = db.one<HiddenItem & { hiddenAt: number }>(
        'SELECT * FROM hidden_items WHERE num = ?',
        itemNum,
      );
      const kinds = matches.filter(match => match.itemNum === itemNum).map(match => match.kind);
      raiseFlag(context, {
        targetType: 'ad',
        targetId: ad.id,
        reason: 'hiddenMatch',
        findingKey: item.id,
        twinId: item.id,
        evidence: {
          photos: photoCopies.filter(copy => copy.hiddenItemNum === itemNum),
          hiddenItem: {
            adTitle: item.adTitle,
            reason: item.reason,
            hiddenAt: isoTime(item.hiddenAt),
            matches: [...new Set(kinds)],
          },
        },
      });
    },
  };
}
