import { EmptyState } from '../../components/ui';
import { useWords } from '../../i18n/format';
import { useOpenModel } from './useOpenModel';

export function NoSpecs({ make, model }: { make: string; model?: string }) {
  const { t } = useWords();
  const open = useOpenModel();
  return (
    <EmptyState
      icon="book-open-variant"
      title={t('catalogue.noSpecs')}
      text={t('catalogue.noSpecsIntro')}
      action={{ label: t('catalogue.viewAds'), onPress: () => open.ads(make, model) }}
    />
  );
}
