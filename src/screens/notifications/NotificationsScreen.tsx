import type { Notification } from '@sikka/contract/notifications';
import { useEffect } from 'react';
import { SignInPrompt } from '../../components/SignInPrompt';
import { EmptyState, Header, IconButton, PagedList, Screen } from '../../components/ui';
import { useUser } from '../../hooks/store';
import { useDevice } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { useWords } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routes';
import { POLLED } from '../../store/api/api';
import { notificationsApi } from '../../store/api/notifications';
import { NotificationCard } from './NotificationCard';

const renderCard = ({ item }: { item: Notification }) => <NotificationCard notification={item} />;

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>) {
  const { t } = useWords();
  const user = useUser();
  const { tray } = useDevice();
  const toast = useToast();
  const [markRead] = notificationsApi.useReadInboxMutation();
  // An ad that is deleted or hidden takes its notifications with it, and no frame says so.
  const options = { ...POLLED, skip: !user };
  const query = notificationsApi.useInboxInfiniteQuery(undefined, options);
  const unread = notificationsApi.useInboxUnreadQuery(undefined, options).currentData?.count;
  const intro = { icon: 'bell-outline', text: t('notifications.intro') } as const;
  const toAlerts = {
    label: t('notifications.setUp'),
    onPress: () => navigation.navigate('Alerts'),
  };

  useEffect(() => {
    void tray.clear();
  }, [tray]);

  const header = (
    <Header
      title={t('notifications.title')}
      subtitle={unread ? t('notifications.unreadCount', { unread }) : undefined}
    >
      {!!unread && (
        <IconButton
          icon="check-all"
          label={t('notifications.markAllRead')}
          onPress={() => markRead({}).unwrap().catch(toast.error)}
        />
      )}
      {user && !unread && (
        <IconButton
          icon="cog-outline"
          label={t('account.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      )}
    </Header>
  );

  return (
    <Screen header={header}>
      {user ? (
        <PagedList
          query={query}
          rowHeight={88}
          renderItem={renderCard}
          empty={<EmptyState {...intro} title={t('notifications.none')} action={toAlerts} />}
        />
      ) : (
        <SignInPrompt {...intro} title={t('notifications.signIn')} />
      )}
    </Screen>
  );
}
