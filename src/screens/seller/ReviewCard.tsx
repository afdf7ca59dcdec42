import type { Review } from '@sikka/contract/reviews';
import { memo } from 'react';
import { ReportMenu } from '../../components/report/ReportMenu';
import { Stars } from '../../components/Stars';
import { Avatar, Card, Column, MenuButton, Notice, Row, Text } from '../../components/ui';
import { useIsMine } from '../../hooks/store';
import { dotted, useWords } from '../../i18n/format';
import { useAuthorMenu } from './useAuthorMenu';

function ReviewMenu({ review }: { review: Review }) {
  const { t } = useWords();
  const authorMenu = useAuthorMenu(review);
  const title = t('seller.reviewBy', { name: review.author.displayName });
  const button = { title, label: title, look: 'plain', color: 'muted' } as const;
  return useIsMine(review.authorId) ? (
    <MenuButton {...button} items={authorMenu} />
  ) : (
    <ReportMenu {...button} target={{ targetType: 'review', targetId: review.id }} />
  );
}

export const ReviewCard = memo(({ review }: { review: Review }) => {
  const { t, format } = useWords();
  return (
    <Card gap="sm">
      <Row gap="md">
        <Avatar user={review.author} size={40} />
        <Column grow>
          <Text variant="label" numberOfLines={1}>
            {review.author.displayName}
          </Text>
          <Row wrap gap="xs">
            <Stars rating={review.stars} size={14} />
            <Text variant="caption" color="muted">
              {dotted(format.ago(review.createdAt), review.edited && t('seller.edited'))}
            </Text>
          </Row>
        </Column>
        <ReviewMenu review={review} />
      </Row>
      {!!review.text && (
        <Text variant="small" written selectable>
          {review.text}
        </Text>
      )}
      {!!review.hiddenReason && (
        <Notice written tone="danger" title={t('seller.reviewHidden')} text={review.hiddenReason} />
      )}
    </Card>
  );
});
