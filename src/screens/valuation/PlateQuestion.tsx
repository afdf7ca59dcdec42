import type { AdValues } from '@sikka/contract/adValues';
import { platePriceSubject, type PlatePriceSubject } from '@sikka/contract/platePrices';
import { cleanPlateText } from '@sikka/contract/plates';
import { FormProvider, useForm } from 'react-hook-form';
import { Button, Column, Footer, FormText, Page, Row } from '../../components/ui';
import { useWords } from '../../i18n/format';
import { resolverFor } from '../sell/adForm';
import { AdChoice } from '../sell/fields';
import { CodeField } from '../sell/plate/CodeField';
import { LivePlate } from '../sell/plate/LivePlate';

const DEFAULT_VALUES: AdValues = { emirate: 'dubai', plateType: 'car' };

export function PlateQuestion({ onAnswer }: { onAnswer(plate: PlatePriceSubject): void }) {
  const { t } = useWords();
  const form = useForm({ resolver: resolverFor('plate'), defaultValues: DEFAULT_VALUES });

  async function submitPlate() {
    const values = form.getValues();
    // Unlike an ad, a valuation needs no code.
    const isValid = await form.trigger(values.code ? ['code', 'number'] : 'number', {
      shouldFocus: true,
    });
    if (isValid) onAnswer(platePriceSubject.parse({ ...values, kind: 'plate' }));
  }

  return (
    <FormProvider {...form}>
      <LivePlate />
      <Page>
        <AdChoice name="emirate" />
        <AdChoice name="plateType" />
        <Row gap="md" align="flex-start">
          <Column grow>
            <CodeField />
          </Column>
          <Column grow>
            <FormText
              latin
              control={form.control}
              name="number"
              label={t('specs.number')}
              inputMode="numeric"
              onChangeText={text =>
                form.setValue('number', cleanPlateText(text), { shouldValidate: true })
              }
              onSubmitEditing={submitPlate}
            />
          </Column>
        </Row>
      </Page>
      <Footer>
        <Button label={t('valuation.showValue')} onPress={submitPlate} />
      </Footer>
    </FormProvider>
  );
}
