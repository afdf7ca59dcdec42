import { ListRow } from '../../components/ui';
import { useWords } from '../../i18n/format';
import { useStack } from '../../navigation/routes';

export function MyAdsRow() {
  const { t } = useWords();
  const stack = useStack();
  return (
    <ListRow
      icon="tag-multiple-outline"
      label={t('myAds.title')}
      onPress={() => stack.navigate('MyAds')}
    />
  );
}
