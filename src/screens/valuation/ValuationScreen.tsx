import { platePriceSubject } from '@sikka/contract/platePrices';
import { carPriceSubject } from '@sikka/contract/carPrices';
import { Header, Screen } from '../../components/ui';
import { useWords } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routes';
import { useCarTitle } from '../sell/car/useCarTitle';
import { carAnswers, useSubmitAnswers, type CarAnswers } from './answers';
import { CarResult } from './CarResult';
import { FirstQuestion } from './FirstQuestion';
import { MileageQuestion } from './MileageQuestion';
import { ModelQuestion } from './ModelQuestion';
import { PlateResult } from './PlateResult';
import { YearQuestion } from './YearQuestion';

/** Shows the first question that the route's params leave open, or else the value. */
export function ValuationScreen({ route: { params }, navigation }: ScreenProps<'Valuation'>) {
  const { t } = useWords();
  const formatTitle = useCarTitle();
  const submitAnswers = useSubmitAnswers();
  const { makeName, modelName, year, vin } = carAnswers.parse(params);
  const addAnswer = (answer: CarAnswers) => submitAnswers({ ...params, ...answer });

  function renderStep() {
    const plate = platePriceSubject.safeParse(params).data;
    if (plate) return <PlateResult plate={plate} />;
    if (!makeName)
      return <FirstQuestion initialKind={params?.kind === 'plate' ? 'plate' : 'car'} />;
    if (!modelName) return <ModelQuestion makeName={makeName} onAnswer={addAnswer} />;
    if (!year) return <YearQuestion onAnswer={addAnswer} />;
    const car = carPriceSubject.safeParse({ ...params, kind: 'car' }).data;
    if (!car) return <MileageQuestion onAnswer={addAnswer} />;
    return <CarResult car={car} vin={vin} onChange={navigation.setParams} />;
  }

  const subtitle = makeName && formatTitle({ makeName, modelName, year });
  return (
    <Screen header={<Header title={t('valuation.title')} subtitle={subtitle} />}>
      {renderStep()}
    </Screen>
  );
}
