import { Divider, ListRow } from '../../components/ui';
import { useWords } from '../../i18n/format';
import { useStack } from '../../navigation/routes';

/** Profile's ways into what a buyer has saved. */
export function SavedRows() {
  const { t } = useWords();
  const stack = useStack();
  return (
    <>
      <ListRow
        icon="heart-outline"
        label={t('saved.favourites')}
        onPress={() => stack.navigate('Favourites')}
      />
      <Divider />
      <ListRow
        icon="bell-ring-outline"
        label={t('saved.alertsAndFollowing')}
        onPress={() => stack.navigate('Alerts')}
      />
    </>
  );
}
