import { ListRow } from '../../components/ui';
import { useWords } from '../../i18n/format';
import { useStack } from '../../navigation/routes';

export function BlockedPeopleRow() {
  const { t } = useWords();
  const stack = useStack();
  return (
    <ListRow
      icon="account-cancel-outline"
      label={t('chat.blockedPeople')}
      onPress={() => stack.navigate('Blocked')}
    />
  );
}
