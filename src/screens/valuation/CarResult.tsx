import type { CarPriceSubject } from '@sikka/contract/carPrices';
import { useWords } from '../../i18n/format';
import { useVinLookup } from '../sell/car/useVinLookup';
import type { CarAnswers } from './answers';
import { CarDetailFields } from './CarDetailFields';
import { ResultPage } from './ResultPage';
import { ValueByYear } from './ValueByYear';
import { ValueCard } from './ValueCard';

interface Props {
  car: CarPriceSubject;
  vin: string | undefined;
  onChange(answers: CarAnswers): void;
}

export function CarResult({ car, vin, onChange }: Props) {
  const { format } = useWords();
  const { bodyType, fuel, transmission, engineL } = useVinLookup(vin)?.lookup ?? {};
  const { kind, ...answers } = car;
  const filters = { makes: [car.makeName], models: [car.modelName] };
  return (
    <ResultPage
      subject={car}
      draftValues={{ ...answers, vin, bodyType, fuel, transmission, engineL }}
    >
      {report => (
        <>
          <ValueCard
            estimate={report}
            search={{ kind, filters }}
            detail={format.km(car.mileageKm)}
          />
          <CarDetailFields car={car} onChange={onChange} />
          <ValueByYear values={report.valuesByYear} selectedYear={car.year} />
        </>
      )}
    </ResultPage>
  );
}
