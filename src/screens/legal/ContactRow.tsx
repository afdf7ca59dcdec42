import { Linking } from 'react-native';
import { ListRow } from '../../components/ui';
import { useToast } from '../../hooks/useToast';
import { leftToRight, useWords } from '../../i18n/format';
import { moderationApi } from '../../store/api/moderation';

/** Shows the operator's address, and starts an e-mail to it. */
export function ContactRow() {
  const { t } = useWords();
  const toast = useToast();
  const { data, refetch } = moderationApi.useContactQuery();

  async function write() {
    const { contactEmail } = data ?? (await refetch().unwrap());
    await Linking.openURL(`mailto:${contactEmail}`).catch(() =>
      toast.show(t('report.noMailApp', { address: leftToRight(contactEmail) })),
    );
  }

  return (
    <ListRow
      role="link"
      icon="email-outline"
      label={t('report.contact')}
      detail={data?.contactEmail}
      onPress={() => write().catch(toast.error)}
    />
  );
}
