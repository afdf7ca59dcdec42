import { Button } from '../../../components/ui';
import { useWords } from '../../../i18n/format';
import type { DraftProps } from './useFilterDraft';

export function ResetFiltersButton({ form }: DraftProps) {
  const { t } = useWords();
  const isEmpty = Object.keys(form.typed).length === 0;
  return (
    <Button small look="plain" label={t('search.reset')} disabled={isEmpty} onPress={form.reset} />
  );
}
