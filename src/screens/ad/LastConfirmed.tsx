import type { Ad } from '@sikka/contract/ads';
import { Icon, Row, Text } from '../../components/ui';
import { useWords } from '../../i18n/format';

export function LastConfirmed({ ad }: { ad: Ad }) {
  const { t, format } = useWords();
  if (ad.status !== 'active' || !ad.confirmedAt) return null;
  return (
    <Row>
      <Icon name="clock-check-outline" size={18} color="muted" />
      <Text variant="small" color="muted">
        {t('adConfirmation.lastConfirmed', { when: format.ago(ad.confirmedAt) })}
      </Text>
    </Row>
  );
}
