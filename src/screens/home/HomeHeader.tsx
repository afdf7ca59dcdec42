import { Bell } from '../../components/saved/Bell';
import { Header, IconButton } from '../../components/ui';
import { useUser } from '../../hooks/store';
import { useWords } from '../../i18n/format';
import { useStack } from '../../navigation/routes';
import { useIsNarrow } from '../../theme';

export function HomeHeader() {
  const { t } = useWords();
  const stack = useStack();
  const user = useUser();
  const isNarrow = useIsNarrow();
  // A trader's name is a firm's, which has no first name.
  const name = user?.sellerType === 'private' ? user.displayName.split(' ')[0] : user?.displayName;
  const title = name ? t('home.hello', { name }) : t('home.welcome');
  return (
    <Header back={false} title={title} subtitle={isNarrow ? undefined : t('home.tagline')}>
      <IconButton
        icon="heart-outline"
        label={t('saved.favourites')}
        onPress={() => stack.navigate('Favourites')}
      />
      <Bell />
    </Header>
  );
}
