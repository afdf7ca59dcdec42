import { zodResolver } from '@hookform/resolvers/zod';
import { carPriceSubject } from '@sikka/contract/carPrices';
import { useForm } from 'react-hook-form';
import { Button, Field, Footer, FormText, Page, Text } from '../../components/ui';
import { useWords } from '../../i18n/format';
import type { CarAnswers } from './answers';
import { NumberGrid } from './NumberGrid';

const ROUND_MILEAGES_KM = [0, 10, 20, 40, 60, 80, 100, 125, 150, 200, 250, 300].map(
  thousands => thousands * 1000,
);
const resolver = zodResolver(carPriceSubject.pick({ mileageKm: true }));

export function MileageQuestion({ onAnswer }: { onAnswer(answer: CarAnswers): void }) {
  const { t, format } = useWords();
  const { control, handleSubmit, formState } = useForm({
    resolver,
    defaultValues: { mileageKm: '' },
  });
  const submitTypedMileage = handleSubmit(answer => onAnswer(answer));
  return (
    <>
      <Page>
        <Text variant="display" role="heading">
          {t('valuation.questions.mileage')}
        </Text>
        <FormText
          latin
          control={control}
          name="mileageKm"
          label={t('valuation.exactMileage')}
          inputMode="numeric"
          onSubmitEditing={submitTypedMileage}
        />
        <Field label={t('valuation.roundMileage')}>
          <NumberGrid
            values={ROUND_MILEAGES_KM}
            formatValue={format.number}
            onSelect={mileageKm => onAnswer({ mileageKm })}
          />
        </Field>
      </Page>
      {formState.isDirty && (
        <Footer>
          <Button label={t('valuation.showValue')} onPress={submitTypedMileage} />
        </Footer>
      )}
    </>
  );
}
