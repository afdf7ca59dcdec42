import { Divider, Notice } from '../../../components/ui';
import { useWords } from '../../../i18n/format';
import { OwnerNotices } from '../../ad/OwnerNotices';
import type { StepProps } from '../editor/step';
import { StepPage } from '../editor/StepPage';
import { AdChoice, AdNumber } from '../fields';
import { ColorField } from './ColorField';
import { MakeAndModel } from './MakeAndModel';
import { TrimField } from './TrimField';
import { useTrims } from './useTrims';

const outcomeLooks = {
  pending: { icon: 'magnify' },
  partial: { tone: 'warning' },
  complete: { tone: 'good', icon: 'check-circle-outline' },
} as const;

export function SpecsStep({ ad, vinLookup: { specs, outcome } }: StepProps) {
  const { t } = useWords();
  const trims = useTrims(specs);
  return (
    <StepPage step="specs">
      {outcome && <Notice {...outcomeLooks[outcome]} text={t(`sell.lookup.${outcome}`)} />}
      {ad && <OwnerNotices ad={ad} />}
      <MakeAndModel clearTrim={() => trims.setTrim()} />
      <AdNumber name="year" />
      <TrimField {...trims} />
      <AdChoice name="bodyType" />
      <AdChoice name="fuel" />
      <AdChoice name="transmission" />
      <AdNumber
        name="engineL"
        inputMode="decimal"
        placeholder={t('sell.optional')}
        suffix={t('sell.units.litres')}
      />
      <ColorField />
      <Divider />
      <AdChoice optional name="regionalSpecs" />
      <AdChoice optional name="accidentHistory" />
      <AdChoice optional name="serviceHistory" />
      <AdChoice optional name="warranty" />
    </StepPage>
  );
}
