import type { Search } from '@sikka/contract/filters';
import { searchKey } from '@sikka/contract/searchEdits';
import { useOnline, useUser } from '../../hooks/store';
import { useDevice } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { useWithAccount } from '../../hooks/useWithAccount';
import { useWords } from '../../i18n/format';
import { useStack } from '../../navigation/routes';
import { alertsApi } from '../../store/api/alerts';
import { Button, IconButton } from '../ui';

interface Props {
  search: Search;
  /** With its words, where there is room for more than the bell. */
  worded?: boolean;
  disabled?: boolean;
}

/** Saves a search as an alert. Once it is one, the button leads to the list of alerts. */
export function SaveAlertButton({ search, worded, disabled }: Props) {
  const { t } = useWords();
  const stack = useStack();
  const toast = useToast();
  const device = useDevice();
  const online = useOnline();
  const withAccount = useWithAccount();
  const alerts = alertsApi.useAlertsQuery(undefined, { skip: !useUser() }).currentData?.items;
  const [create, { isLoading }] = alertsApi.useCreateAlertMutation();
  const key = searchKey(search);
  const isSaved = alerts?.some(alert => alert.active && searchKey(alert) === key);

  async function save() {
    const { error } = await create(search);
    if (error) return toast.error(error);
    device.haptic('success');
    toast.show(t('saved.alertCreated'));
  }

  const Control = worded ? Button : IconButton;
  return isSaved && !disabled ? (
    <Control
      look="tinted"
      icon="bell-check"
      label={t('saved.alertSaved')}
      onPress={() => stack.navigate('Alerts')}
    />
  ) : (
    <Control
      look={worded ? 'tinted' : 'quiet'}
      icon="bell-plus-outline"
      label={t('saved.saveAlert')}
      accessibilityHint={online ? undefined : t('common.offline')}
      disabled={disabled || isLoading || !online}
      onPress={() => withAccount(save)}
    />
  );
}
