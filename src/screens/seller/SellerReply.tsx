import type { Review, ReviewReply } from '@sikka/contract/reviews';
import { ReportMenu } from '../../components/report/ReportMenu';
import {
  Column,
  MenuButton,
  Notice,
  Row,
  Text,
  useConfirm,
  type MenuItem,
} from '../../components/ui';
import { useIsMine } from '../../hooks/store';
import { useToast } from '../../hooks/useToast';
import { dotted, useWords } from '../../i18n/format';
import { sellersApi } from '../../store/api/sellers';
import { space, themedStyles } from '../../theme';
import { ReviewText } from './ReviewText';

interface Props {
  review: Review;
  reply: ReviewReply;
  onEdit(): void;
}

function ReplyMenu({ review, reply, onEdit }: Props) {
  const { t } = useWords();
  const toast = useToast();
  const confirm = useConfirm();
  const isOwnReply = useIsMine(review.sellerId);
  const [removeReply] = sellersApi.useRemoveReplyMutation();
  const title = t('seller.replyTo', { name: review.author.displayName });
  const button = { title, label: title, look: 'plain', color: 'muted' } as const;
  if (!isOwnReply)
    return <ReportMenu {...button} target={{ targetType: 'reply', targetId: reply.id }} />;

  async function askToRemoveReply() {
    const question = {
      title: t('seller.deleteReplyTitle'),
      action: t('common.delete'),
      destructive: true,
    };
    if (!(await confirm(question))) return;
    await removeReply({ id: review.id }).unwrap();
    toast.show(t('seller.replyDeleted'));
  }

  const items: MenuItem[] = [
    { icon: 'pencil-outline', label: t('common.edit'), onPress: onEdit },
    {
      icon: 'trash-can-outline',
      label: t('common.delete'),
      destructive: true,
      onPress: () => askToRemoveReply().catch(toast.error),
    },
  ];
  return <MenuButton {...button} items={items} />;
}

export function SellerReply(props: Props) {
  const { review, reply } = props;
  const { t, format } = useWords();
  const styles = useStyles();
  return (
    <Column gap="xs" style={styles.reply}>
      <Row>
        <Column grow>
          <Text variant="label">{t('seller.sellerReply')}</Text>
          <Text variant="caption" color="muted">
            {dotted(format.ago(reply.createdAt), reply.edited && t('seller.edited'))}
          </Text>
        </Column>
        <ReplyMenu {...props} />
      </Row>
      <ReviewText source="reply" id={review.id} text={reply.text} />
      {!!reply.hiddenReason && (
        <Notice written tone="danger" title={t('seller.replyHidden')} text={reply.hiddenReason} />
      )}
    </Column>
  );
}

const useStyles = themedStyles(colors => ({
  reply: {
    marginTop: space.xs,
    paddingStart: space.md,
    borderStartWidth: 2,
    borderStartColor: colors.accent,
  },
}));
