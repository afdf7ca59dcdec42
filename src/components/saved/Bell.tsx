import { useUser } from '../../hooks/store';
import { useWords } from '../../i18n/format';
import { useStack } from '../../navigation/routes';
import { POLLED } from '../../store/api/api';
import { notificationsApi } from '../../store/api/notifications';
import { IconButton } from '../ui';

export function Bell() {
  const { t } = useWords();
  const stack = useStack();
  const { currentData } = notificationsApi.useInboxUnreadQuery(undefined, {
    ...POLLED,
    skip: !useUser(),
  });
  const unread = currentData?.count;
  return (
    <IconButton
      icon="bell-outline"
      label={unread ? t('notifications.withUnread', { unread }) : t('notifications.title')}
      count={unread}
      onPress={() => stack.navigate('Notifications')}
    />
  );
}
