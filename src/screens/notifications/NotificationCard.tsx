import { useLinkTo } from '@react-navigation/native';
import { appLinks, pathOfLink, type Notification } from '@sikka/contract/notifications';
import { memo } from 'react';
import { View } from 'react-native';
import { AdThumbnail } from '../../components/ad/AdPicture';
import { Avatar, Card, Column, Icon, IconDisc, Row, Tap, Text } from '../../components/ui';
import { useOpenAd } from '../../hooks/useOpenAd';
import { useOpenStorePage } from '../../hooks/useOpenStorePage';
import { dotted, useWords } from '../../i18n/format';
import { notificationsApi } from '../../store/api/notifications';
import { radius, space, themedStyles } from '../../theme';
import { kindIcons } from './kindIcons';

const PICTURE_WIDTH = 64;

function Picture({ ad, sender, kind }: Notification) {
  if (ad) return <AdThumbnail ad={ad} width={PICTURE_WIDTH} />;
  return sender ? (
    <Avatar user={sender} size={48} />
  ) : (
    <IconDisc name={kindIcons[kind]} size={48} />
  );
}

interface Props {
  notification: Notification;
}

function NotificationRow({ notification, onOpen }: Props & { onOpen?(): void }) {
  const { t, format } = useWords();
  const styles = useStyles();
  const [markRead] = notificationsApi.useReadInboxMutation();
  const { id, kind, title, body, sender, read, createdAt } = notification;

  function open() {
    if (!read) void markRead({ id });
    onOpen?.();
  }

  return (
    <Tap
      wide
      role="link"
      label={dotted(!read && t('notifications.unread'), title, body)}
      accessibilityHint={format.ago(createdAt)}
      onPress={open}
    >
      <Card gap="md" style={styles.card}>
        <View style={styles.picture}>
          <Picture {...notification} />
        </View>
        <Column grow>
          <Text variant="label" weight={read ? 'medium' : 'bold'} numberOfLines={3}>
            {title}
          </Text>
          <Text
            variant="small"
            color={read ? 'muted' : 'text'}
            numberOfLines={sender ? 2 : undefined}
            written={!!sender}
          >
            {body}
          </Text>
          <Row gap="xs">
            <Icon name={kindIcons[kind]} size={14} color="muted" />
            <Text variant="caption" color="muted">
              {format.ago(createdAt)}
            </Text>
          </Row>
        </Column>
        {!read && <View style={styles.dot} />}
      </Card>
    </Tap>
  );
}

function SupportedNotification({ notification }: Props) {
  const linkTo = useLinkTo();
  const openAd = useOpenAd();
  const { ad, link } = notification;
  const openTarget = () =>
    ad && link === appLinks.ad(ad.id) ? openAd(ad) : linkTo(pathOfLink(link));
  return <NotificationRow notification={notification} onOpen={openTarget} />;
}

/** Its link may name a screen that this version lacks, so it opens the app store instead. */
function UnsupportedNotification({ notification }: Props) {
  const { t } = useWords();
  const body = t('update.unsupportedNotification');
  return <NotificationRow notification={{ ...notification, body }} onOpen={useOpenStorePage()} />;
}

export const NotificationCard = memo(({ notification }: Props) =>
  notification.kind === 'unsupported' ? (
    <UnsupportedNotification notification={notification} />
  ) : (
    <SupportedNotification notification={notification} />
  ),
);

const useStyles = themedStyles(colors => ({
  card: { flexDirection: 'row', alignItems: 'center', padding: space.md },
  picture: { width: PICTURE_WIDTH, alignItems: 'center' },
  dot: { width: 10, height: 10, borderRadius: radius.full, backgroundColor: colors.accent },
}));
