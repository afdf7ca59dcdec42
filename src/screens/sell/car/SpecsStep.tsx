import { Divider } from '../../../components/ui';
import { useWords } from '../../../i18n/format';
import { OwnerNotices } from '../../ad/OwnerNotices';
import type { StepProps } from '../editor/step';
import { StepPage } from '../editor/StepPage';
import { AdChoice, AdNumber } from '../fields';
import { ColorField } from './ColorField';
import { LookupNotice } from './LookupNotice';
import { MakeAndModel } from './MakeAndModel';
import { ModelCandidates } from './ModelCandidates';
import { OwnAdNotice } from './OwnAdNotice';
import { TrimField } from './TrimField';

export function SpecsStep(props: StepProps) {
  const { ad, autofill } = props;
  const { t } = useWords();
  return (
    <StepPage step="specs">
      {autofill.lookupStatus && <LookupNotice status={autofill.lookupStatus} />}
      <OwnAdNotice {...props} />
      {ad && <OwnerNotices ad={ad} />}
      <ModelCandidates {...autofill} />
      <MakeAndModel {...autofill} />
      <AdNumber name="year" />
      <TrimField {...autofill} />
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
