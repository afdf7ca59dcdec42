import { MIN_COMPARABLE_COUNT, MIN_SELLER_COUNT, type PriceEstimate } from '@sikka/contract/prices';

const MAX_ADS_PER_SELLER = 3;

export interface AskingPrice {
  adNum: number;
  /** Identifies the seller: the accounts of one mailbox count as one. */
  mailbox: string;
  priceAed: number;
}

export interface Valuation {
  estimate: PriceEstimate;
  /** The ads from which `estimate` is computed. Empty when there is no typical price. */
  comparables: AskingPrice[];
}

type LogPrices = Record<'typical' | 'low' | 'high' | 'caution', number>;

export const countSellers = (ads: AskingPrice[]) => new Set(ads.map(ad => ad.mailbox)).size;

export const hasEnoughComparables = (ads: AskingPrice[]) =>
  ads.length >= MIN_COMPARABLE_COUNT && countSellers(ads) >= MIN_SELLER_COUNT;

/** The weights of one seller's ads sum to 1, so posting more ads adds no influence. */
export const getSellerWeight = ({ mailbox }: AskingPrice, ads: AskingPrice[]) =>
  1 / ads.filter(ad => ad.mailbox === mailbox).length;

/** `acceptAd` is stateful: it accepts only the first `MAX_ADS_PER_SELLER` ads of each seller. */
export function createSellerQuota() {
  const adCounts = new Map<string, number>();
  const exhaustedMailboxes: string[] = [];
  return {
    exhaustedMailboxes,
    countSellers: () => adCounts.size,
    acceptAd({ mailbox }: AskingPrice) {
      const adCount = (adCounts.get(mailbox) ?? 0) + 1;
      adCounts.set(mailbox, adCount);
      if (adCount === MAX_ADS_PER_SELLER) exhaustedMailboxes.push(mailbox);
      return adCount <= MAX_ADS_PER_SELLER;
    },
  };
}

/** Three significant digits, because more would overstate the precision. */
const toRoundedAed = (logPrice: number) => Math.round(Number(Math.exp(logPrice).toPrecision(3)));

const countComparables = (ads: AskingPrice[]) => ({
  comparableCount: ads.length,
  sellerCount: countSellers(ads),
});

export const createEmptyValuation = (ads: AskingPrice[]): Valuation => ({
  estimate: { typicalAed: null, range: null, isRough: false, ...countComparables(ads) },
  comparables: [],
});

const toPrices = (logPrices: LogPrices) => ({
  typicalAed: toRoundedAed(logPrices.typical),
  range: {
    lowAed: toRoundedAed(logPrices.low),
    highAed: toRoundedAed(logPrices.high),
    cautionAed: toRoundedAed(logPrices.caution),
  },
});

export function createValuation(comparables: AskingPrice[], logPrices: LogPrices): Valuation {
  if (!hasEnoughComparables(comparables)) return createEmptyValuation(comparables);
  return {
    estimate: { ...toPrices(logPrices), isRough: false, ...countComparables(comparables) },
    comparables,
  };
}

/** A rough estimate calls no price implausible. */
export const createRoughValuation = (ads: AskingPrice[], logPrices: LogPrices): Valuation => ({
  estimate: {
    ...toPrices({ ...logPrices, caution: -Infinity }),
    isRough: true,
    ...countComparables(ads),
  },
  comparables: ads,
});
