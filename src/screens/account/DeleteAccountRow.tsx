import { ListRow } from '../../components/ui';
import { useWords } from '../../i18n/format';
import { useStack } from '../../navigation/routes';

export function DeleteAccountRow() {
  const { t } = useWords();
  const stack = useStack();
  return (
    <ListRow
      destructive
      icon="account-remove-outline"
      label={t('leaving.title')}
      onPress={() => stack.navigate('DeleteAccount')}
    />
  );
}
