import { useWords } from '../i18n/format';
import { Badge } from './ui';

export function LicenceBadge() {
  const { t } = useWords();
  return <Badge tone="good" icon="check-decagram" label={t('licence.checked')} />;
}
