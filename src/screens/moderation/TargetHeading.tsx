import type { CaseSummary } from '@sikka/contract/moderation';
import { AdThumbnail } from '../../components/ad/AdPicture';
import { Avatar, Column, Icon, IconDisc, Row, Text } from '../../components/ui';
import { useWords } from '../../i18n/format';

const PICTURE_WIDTH = 56;

type Props = Pick<CaseSummary, 'targetType' | 'ad' | 'owner'> &
  Partial<Pick<CaseSummary, 'content' | 'reviewedSeller' | 'ownerDeletedAt'>>;

function Picture({ targetType, ad, owner }: Props) {
  if (ad) return <AdThumbnail ad={ad} width={PICTURE_WIDTH} />;
  if (targetType === 'user') return <Avatar user={owner} size={PICTURE_WIDTH} />;
  return (
    <IconDisc
      size={PICTURE_WIDTH}
      name={targetType === 'ad' ? 'tag-off-outline' : 'comment-quote-outline'}
    />
  );
}

/** What a target is, and whose. */
export function TargetHeading(props: Props) {
  const { t, format } = useWords();
  const { targetType, ad, content, reviewedSeller } = props;
  const owner = props.ownerDeletedAt ? null : props.owner;
  const ownerName = owner?.displayName ?? t('chat.deletedUser');

  function title() {
    if (ad) return format.title(ad);
    if (targetType === 'user') return ownerName;
    if (!reviewedSeller) return t(`moderation.deleted.${targetType}`);
    if (targetType === 'reply') return t('moderation.replyToReview');
    const name = reviewedSeller.displayName;
    return t(targetType === 'review' ? 'moderation.reviewOf' : 'moderation.reviewsOf', { name });
  }

  function getSubtitle() {
    if (targetType === 'reviewBurst') {
      return t('moderation.burstSize', { total: content?.reviewCount ?? 0 });
    }
    if (targetType !== 'user') return t('moderation.by', { name: ownerName });
    return owner && t('account.memberSince', { month: format.month(owner.createdAt) });
  }

  return (
    <Row gap="md">
      <Picture {...props} owner={owner} />
      <Column grow>
        <Text variant="strong" numberOfLines={3}>
          {title()}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={2}>
          {getSubtitle()}
        </Text>
      </Column>
      {content !== null && <Icon name="chevron-right" color="muted" />}
    </Row>
  );
}
