import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SignInPrompt } from '../../components/SignInPrompt';
import { Header, Screen, Segmented } from '../../components/ui';
import { useUser } from '../../hooks/store';
import { useWords } from '../../i18n/format';
import { space } from '../../theme';
import { AlertList } from './AlertList';
import { FollowedSellers } from './FollowedSellers';

const lists = ['alerts', 'following'] as const;

export function AlertsScreen() {
  const { t } = useWords();
  const user = useUser();
  const [list, setList] = useState<(typeof lists)[number]>('alerts');
  const title = t('saved.alertsAndFollowing');

  return (
    <Screen header={<Header title={title} />}>
      {user ? (
        <>
          <View style={styles.switcher}>
            <Segmented
              label={title}
              options={lists}
              labelOf={option => t(`saved.lists.${option}`)}
              value={list}
              onChange={chosen => setList(chosen)}
            />
          </View>
          {list === 'alerts' ? <AlertList /> : <FollowedSellers />}
        </>
      ) : (
        <SignInPrompt
          icon="bell-plus-outline"
          title={t('saved.signInForAlerts')}
          text={t('saved.alertsIntro')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  switcher: { paddingHorizontal: space.page, paddingBottom: space.md },
});
