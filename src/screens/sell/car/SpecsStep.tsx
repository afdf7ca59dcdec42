import { Divider } from '../../../components/ui';
import { OwnerNotices } from '../../ad/OwnerNotices';
import type { StepProps } from '../editor/step';
import { StepPage } from '../editor/StepPage';
import { AdNumber } from '../fields';
import { CatalogueSpecFields } from './CatalogueSpecFields';
import { LookupNotice } from './LookupNotice';
import { MakeAndModel } from './MakeAndModel';
import { ModelCandidates } from './ModelCandidates';
import { OwnAdNotice } from './OwnAdNotice';
import { SpecFields } from './SpecFields';
import { TrimField } from './TrimField';

export function SpecsStep(props: StepProps) {
  const { ad, autofill } = props;
  return (
    <StepPage step="specs">
      {autofill.lookupStatus && <LookupNotice status={autofill.lookupStatus} />}
      <OwnAdNotice {...props} />
      {ad && <OwnerNotices ad={ad} />}
      <ModelCandidates {...autofill} />
      <MakeAndModel {...autofill} />
      <AdNumber name="year" />
      <TrimField {...autofill} />
      <SpecFields group="basic" />
      <Divider />
      <CatalogueSpecFields ad={ad} />
      <Divider />
      <SpecFields group="history" />
    </StepPage>
  );
}
