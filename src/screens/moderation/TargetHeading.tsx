import type { CaseSummary } from '@sikka/contract/moderation';
import { AdThumbnail } from '../../components/ad/AdPicture';
import { Avatar, Column, Icon, IconDisc, Row, Text } from '../../components/ui';
import { useWords } from '../../i18n/format';

type Props = Pick<CaseSummary, 'targetType' | 'ad' | 'owner'> &
  Partial<Pick<CaseSummary, 'content'>>;

function Picture({ targetType, ad, owner }: Props) {
  if (ad) return <AdThumbnail ad={ad} />;
  if (targetType === 'user') return <Avatar user={owner} size={48} />;
  return (
    <IconDisc size={48} name={targetType === 'ad' ? 'tag-off-outline' : 'comment-quote-outline'} />
  );
}

/** What a target is, and whose. */
export function TargetHeading(props: Props) {
  const { t, format } = useWords();
  const { targetType, ad, owner, content } = props;

  function title() {
    if (ad) return format.title(ad);
    if (targetType === 'user') return owner.displayName;
    if (!content) return t(`moderation.deleted.${targetType}`);
    return t('moderation.reviewOf', { name: content.title });
  }

  return (
    <Row gap="md">
      <Picture {...props} />
      <Column grow>
        <Text variant="strong" numberOfLines={2}>
          {title()}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={2}>
          {targetType === 'user'
            ? t('account.memberSince', { month: format.month(owner.createdAt) })
            : t('moderation.by', { name: owner.displayName })}
        </Text>
      </Column>
      {content !== null && <Icon name="chevron-right" color="muted" />}
    </Row>
  );
}
