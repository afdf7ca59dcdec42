import type { Review } from '@sikka/contract/reviews';
import { Icon, Row, Text } from '../../components/ui';
import { useWords } from '../../i18n/format';

const LABEL_STYLES = {
  confirmed: { icon: 'check-decagram', color: 'good' },
  unanswered: { icon: 'help-circle-outline', color: 'muted' },
  denied: { icon: 'alert-circle-outline', color: 'muted' },
  chatUnanswered: { icon: 'chat-remove-outline', color: 'muted' },
} as const;

/** How far the author dealt with the seller. */
export function ReviewLabel({ review }: { review: Review }) {
  const { t } = useWords();
  const label = review.purchase ?? (review.chatUnanswered ? 'chatUnanswered' : null);
  if (!label) return null;
  const { icon, color } = LABEL_STYLES[label];
  return (
    <Row gap="xs">
      <Icon name={icon} size={16} color={color} />
      <Text variant="caption" weight="medium" color={color}>
        {t(`seller.reviewLabels.${label}`)}
      </Text>
    </Row>
  );
}
