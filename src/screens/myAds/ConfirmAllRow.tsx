import { ListRow, RowGroup, useConfirm } from '../../components/ui';
import { useToast } from '../../hooks/useToast';
import { useWords } from '../../i18n/format';
import { adConfirmationApi } from '../../store/api/adConfirmation';

/** Confirms every active ad, not only those asked about, so that the next reminder covers them all. */
export function ConfirmAllRow() {
  const { t } = useWords();
  const toast = useToast();
  const confirm = useConfirm();
  const count = adConfirmationApi.useUnconfirmedAdCountQuery().data?.count ?? 0;
  const [confirmAllAds, { isLoading }] = adConfirmationApi.useConfirmAllAdsMutation();
  if (count === 0) return null;

  async function askToConfirmAll() {
    const question = {
      title: t('adConfirmation.all.question'),
      text: t('adConfirmation.all.hint'),
      action: t('adConfirmation.all.action'),
    };
    if (!(await confirm(question))) return;
    await confirmAllAds().unwrap();
    toast.show(t('adConfirmation.all.done'));
  }

  return (
    <RowGroup>
      <ListRow
        icon="clock-check-outline"
        label={t('adConfirmation.all.title')}
        detail={t('adConfirmation.all.pendingCount', { count })}
        disabled={isLoading}
        onPress={() => askToConfirmAll().catch(toast.error)}
      />
    </RowGroup>
  );
}
