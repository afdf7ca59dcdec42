import type { Generation, Trim } from '@sikka/contract/catalogue';
import { limits } from '@sikka/contract/limits';
import { useEffect } from 'react';
import { useTrimWords } from '../../../components/catalogue/useTrimWords';
import { Chip, Column, Field, FormText, Row, Text } from '../../../components/ui';
import { useWords } from '../../../i18n/format';
import { setFields, useAdForm } from '../adForm';
import type { Autofill } from './useAutofill';

const generationsOf = (trims: Trim[]) => [
  ...new Map(trims.map(({ generation }) => [generation.id, generation])).values(),
];

/** The catalogue's generations and trims for the make, model and year. A trim can be typed too. */
export function TrimField({ year, trims, selectTrim }: Autofill) {
  const { t } = useWords();
  const words = useTrimWords();
  const form = useAdForm();
  const { control, formState, setValue } = form;
  const { modelName: model, generationId, trimId } = form.watch();
  const generations = generationsOf(trims);
  const generation =
    generations.length === 1 ? generations[0] : generations.find(({ id }) => id === generationId);

  // Only looking at a published ad must not count as a change to it.
  const { defaultValues: opened } = formState;
  const suggestedId =
    model !== opened?.modelName || year !== opened?.year ? generation?.id : undefined;
  useEffect(() => {
    if (suggestedId) setValue('generationId', suggestedId);
  }, [setValue, suggestedId]);

  function pickGeneration({ id }: Generation) {
    if (id === generationId) return;
    if (trimId) selectTrim();
    setValue('generationId', id);
  }

  return (
    <>
      {generations.length > 1 && (
        <Field label={t('specs.generation')} hint={t('sell.generationHint', { year })}>
          <Row wrap role="radiogroup" aria-label={t('specs.generation')}>
            {generations.map(each => (
              <Chip
                key={each.id}
                role="radio"
                label={words.generationName(each)}
                detail={words.years(each)}
                selected={each === generation}
                onPress={() => pickGeneration(each)}
              />
            ))}
          </Row>
        </Field>
      )}
      <Column gap="sm">
        <FormText
          control={control}
          name="trimName"
          label={t('specs.trimName')}
          placeholder={t('sell.optional')}
          maxLength={limits.nameLength}
          autoCorrect={false}
          onChangeText={trimName => setFields(form, { trimName, trimId: null })}
        />
        {generation && (
          <>
            <Text variant="caption" color="muted">
              {t('sell.trimHint', {
                name: words.generationName(generation),
                years: words.years(generation),
              })}
            </Text>
            <Row wrap role="radiogroup" aria-label={t('specs.trimName')}>
              {trims
                .filter(trim => trim.generation.id === generation.id)
                .map(trim => (
                  <Chip
                    key={trim.id}
                    role="radio"
                    label={words.name(trim)}
                    selected={trim.id === trimId}
                    onPress={() => selectTrim(trim)}
                  />
                ))}
            </Row>
          </>
        )}
      </Column>
    </>
  );
}
