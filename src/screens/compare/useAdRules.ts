import type { AdCard, CarAd, CarCard, PlateCard } from '@sikka/contract/ads';
import { formatSpec } from '@sikka/contract/formatSpecs';
import { getMonthlyPayment, isFinanceable } from '@sikka/contract/loan';
import { formatPlateCode } from '@sikka/contract/keySpecs';
import { patternsOf } from '@sikka/contract/plates';
import { getLoanLabel } from '@sikka/contract/specLabels';
import { carSpecs, type Spec } from '@sikka/contract/specs';
import { lowerIsBetter, through, type RowRule } from '../../components/compare/rows';
import { dotted, leftToRight, UNKNOWN, useWords } from '../../i18n/format';
import type { ComparedAd } from '../../store/api/compare';
import { useTrimRules } from './useTrimRules';

/** A saved card, with the rest of its ad once that has loaded. */
export type KnownAd = AdCard & Partial<Pick<ComparedAd, 'seller' | 'trim'>>;
type KnownCar = CarCard & Partial<CarAd>;

// What a card holds comes first, so that rows which load later do not push it down.
const cardSpecs = carSpecs.filter(spec => spec.isOnCard);
const detailSpecs = carSpecs.filter(spec => !spec.isOnCard && spec.type !== 'equipment');

const getCar = (ad: KnownAd): KnownCar | false => ad.kind === 'car' && ad;

const getPayment = (ad: KnownCar) => (isFinanceable(ad) ? getMonthlyPayment(ad.priceAed) : null);

/** The rows that compare ads. Those of the other kind know nothing, and so do not show. */
export function useAdRules(): RowRule<KnownAd>[] {
  const { t, format } = useWords();
  const { beyondAnAd, acceleration, equipmentRules } = useTrimRules();

  const createSpecRule = (spec: Spec): RowRule<KnownCar> => ({
    label: spec.label[format.language],
    text: ad => formatSpec(spec, ad, format.language) ?? UNKNOWN,
    score: ad => (spec.type === 'number' && spec.isHigherBetter ? ad[spec.name] : null),
  });

  const car: RowRule<KnownCar>[] = [
    {
      label: t('loan.title'),
      text: ad => format.aed(getPayment(ad)),
      score: ad => lowerIsBetter(getPayment(ad)),
    },
    { label: t('specs.year'), text: ad => String(ad.year ?? UNKNOWN), score: ad => ad.year },
    {
      label: t('specs.mileageKm'),
      text: ad => format.km(ad.mileageKm),
      score: ad => lowerIsBetter(ad.mileageKm),
    },
    { label: t('specs.trimName'), text: ad => (ad.trimName ? leftToRight(ad.trimName) : UNKNOWN) },
    ...cardSpecs.map(createSpecRule),
    { label: t('specs.city'), text: ad => format.label('city', ad.city) },
    {
      label: t('specs.hasLoan'),
      text: ({ hasLoan = null }) =>
        hasLoan === null ? UNKNOWN : getLoanLabel(hasLoan, format.language),
    },
    ...detailSpecs.map(createSpecRule),
    acceleration,
  ];

  const plate: RowRule<PlateCard>[] = [
    { label: t('specs.emirate'), text: ad => format.label('emirate', ad.emirate) },
    { label: t('specs.plateType'), text: ad => format.label('plateType', ad.plateType) },
    { label: t('specs.code'), text: ad => formatPlateCode(ad.code, format.language) },
    { label: t('specs.number'), text: ad => ad.number ?? UNKNOWN },
    {
      label: t('specs.digitCount'),
      text: ad => format.number(ad.number?.length),
      score: ad => lowerIsBetter(ad.number?.length),
    },
    {
      label: t('specs.platePattern'),
      text: ad =>
        dotted(...patternsOf(ad.number ?? '').map(key => format.label('platePattern', key))) ||
        UNKNOWN,
    },
  ];

  return [
    {
      label: t('specs.priceAed'),
      // With a breaking space, two prices fit side by side in large text.
      text: ad => format.aed(ad.priceAed).replace('\u00A0', ' '),
      score: ad => lowerIsBetter(ad.priceAed),
    },
    ...through(getCar, car),
    ...through((ad: KnownAd) => ad.kind === 'plate' && ad, plate),
    { label: t('specs.sellerType'), text: ad => format.label('sellerType', ad.seller?.sellerType) },
    {
      label: t('compare.sellerRating'),
      text: ad => ad.seller?.ratingAvg?.toFixed(1) ?? UNKNOWN,
      score: ad => ad.seller?.ratingAvg,
    },
    ...through((ad: KnownAd) => ad.trim, beyondAnAd),
    ...through(getCar, equipmentRules),
  ];
}
