import { catalogueSpecNames } from '@sikka/contract/specs';
import { Button, Column, Text } from '../../../components/ui';
import { useWords } from '../../../i18n/format';
import { useAdForm } from '../adForm';
import type { StepProps } from '../editor/step';
import { SpecFields } from './SpecFields';
import { useCatalogueSpecs } from './useCatalogueSpecs';

/** The form holds only the seller's corrections, so a derived value is never saved as a change. */
export function CatalogueSpecFields({ ad }: Pick<StepProps, 'ad'>) {
  const { t } = useWords();
  const form = useAdForm();
  const derived = useCatalogueSpecs(ad);
  const hasCorrections = form.watch(catalogueSpecNames).some(value => (value ?? '') !== '');

  function clearCorrections() {
    for (const name of catalogueSpecNames) form.setValue(name, null);
  }

  return (
    <>
      <Column gap="xs">
        <Text variant="heading" role="heading">
          {t('sell.catalogueSpecs')}
        </Text>
        <Text variant="caption" color="muted">
          {t('sell.catalogueSpecsHint')}
        </Text>
      </Column>
      <SpecFields group="catalogue" derived={derived} />
      {hasCorrections && (
        <Button look="tinted" label={t('sell.resetSpecs')} onPress={clearCorrections} />
      )}
    </>
  );
}
