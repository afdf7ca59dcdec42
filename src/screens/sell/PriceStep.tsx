import { limits } from '@sikka/contract/limits';
import { FormText } from '../../components/ui';
import { dotted, useWords } from '../../i18n/format';
import { OwnerNotices } from '../ad/OwnerNotices';
import { useAdForm } from './adForm';
import { StockNumberField } from './car/StockNumberField';
import type { StepProps } from './editor/step';
import { Anchor, StepPage } from './editor/StepPage';
import { AdChoice, AdNumber } from './fields';
import { LoanField } from './LoanField';
import { PhoneToggle } from './PhoneToggle';
import { PriceAdvice } from './PriceAdvice';

export function PriceStep({ kind, ad }: StepProps) {
  const { t, format } = useWords();
  const { control, watch } = useAdForm();
  const used = format.number(watch('description')?.length ?? 0);

  return (
    <StepPage step="price">
      {ad && <OwnerNotices ad={ad} />}
      {/* Mileage comes first, because the typical range depends on it. */}
      {kind === 'car' && (
        <AdNumber
          name="mileageKm"
          suffix={t('sell.units.km')}
          hint={t('sell.mileageHint')}
          readBack={format.km}
        />
      )}
      <AdNumber
        name="priceAed"
        suffix={t('sell.units.aed')}
        hint={t('sell.priceHint')}
        readBack={format.aed}
      />
      <PriceAdvice kind={kind} />
      {kind === 'car' && <AdChoice name="city" />}
      <Anchor name="description">
        <FormText
          multiline
          control={control}
          name="description"
          label={t('specs.description')}
          placeholder={t(`sell.descriptionIdeas.${kind}`)}
          hint={t('sell.descriptionHint', { used, limit: format.number(limits.textLength) })}
        />
      </Anchor>
      {kind === 'car' && <LoanField />}
      <AdNumber
        name="minOfferAed"
        suffix={t('sell.units.aed')}
        hint={t('ad.minOfferHint')}
        readBack={amountAed => dotted(format.aed(amountAed), t('ad.minOfferHint'))}
      />
      {kind === 'car' && <StockNumberField />}
      <PhoneToggle />
    </StepPage>
  );
}
