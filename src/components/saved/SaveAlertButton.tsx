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
  /** Words in place of the bell, where there is room. */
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
  const isSaved = !disabled && alerts?.some(alert => alert.active && searchKey(alert) === key);

  async function save() {
    const { error } = await create(search);
    if (error) return toast.error(error);
    device.haptic('success');
    toast.show(t('saved.alertCreated'));
  }

  const control = isSaved
    ? { label: t('saved.alertSaved'), onPress: () => stack.navigate('Alerts') }
    : {
        label: t('saved.saveAlert'),
        accessibilityHint: online ? undefined : t('common.offline'),
        disabled: disabled || isLoading || !online,
        onPress: () => withAccount(save),
      };

  if (worded) return <Button look="tinted" {...control} />;
  if (isSaved) return <IconButton look="tinted" icon="bell-check" {...control} />;
  return <IconButton icon="bell-plus-outline" {...control} />;
}
