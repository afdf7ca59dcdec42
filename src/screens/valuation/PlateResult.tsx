import type { PlatePriceSubject } from '@sikka/contract/platePrices';
import { Plate } from '../../components/ad/Plate';
import { PlateRarity } from '../../components/ad/PlateRarity';
import { ResultPage } from './ResultPage';
import { ValueCard } from './ValueCard';

export function PlateResult({ plate }: { plate: PlatePriceSubject }) {
  const { kind, emirate, plateType, code = null, number } = plate;
  const values = { emirate, plateType, code, number };
  const filters = { emirates: [emirate], plateTypes: [plateType], digitCounts: [number.length] };
  const header = (
    <>
      <Plate plate={values} />
      <PlateRarity number={number} />
    </>
  );
  return (
    <ResultPage subject={plate} draftValues={values} header={header}>
      {report => <ValueCard estimate={report} search={{ kind, filters }} />}
    </ResultPage>
  );
}
