import type { Review } from '@sikka/contract/reviews';
import { memo } from 'react';
import { ReportMenu } from '../../components/report/ReportMenu';
import { Stars } from '../../components/Stars';
import { Avatar, Button, Card, Column, MenuButton, Notice, Row, Text } from '../../components/ui';
import { useIsMine } from '../../hooks/store';
import { dotted, useWords } from '../../i18n/format';
import { PurchaseQuestion } from './PurchaseQuestion';
import { ReviewLabel } from './ReviewLabel';
import { ReviewText } from './ReviewText';
import { SellerReply } from './SellerReply';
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

interface Props {
  review: Review;
  onReply?(review: Review): void;
}

export const ReviewCard = memo(({ review, onReply }: Props) => {
  const { t, format } = useWords();
  const isSeller = useIsMine(review.sellerId);
  const { id, text, reply } = review;
  const editReply = () => onReply?.(review);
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
      <ReviewLabel review={review} />
      {/* The keys reset a translation when the list recycles this card for another review. */}
      {!!text && <ReviewText key={id} source="review" id={id} text={text} />}
      {isSeller && review.purchase === 'unanswered' && <PurchaseQuestion review={review} />}
      {reply && <SellerReply key={reply.id} review={review} reply={reply} onEdit={editReply} />}
      {isSeller && !reply && (
        <Row>
          <Button
            small
            look="tinted"
            icon="comment-text-outline"
            label={t('seller.reply')}
            onPress={editReply}
          />
        </Row>
      )}
      {!!review.hiddenReason && (
        <Notice written tone="danger" title={t('seller.reviewHidden')} text={review.hiddenReason} />
      )}
    </Card>
  );
});
