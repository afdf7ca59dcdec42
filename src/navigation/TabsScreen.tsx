import { memo, useState, type ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '../hooks/useBackButton';
import { BottomBar } from './BottomBar';
import type { ScreenProps, Tab } from './routes';
import { tabs } from './tabs';

const TabContent = memo(({ Content }: { Content: ComponentType }) => <Content />);

/** A tab is built on its first visit and then kept, so that it holds its place. */
export function TabsScreen({ route, navigation }: ScreenProps<'Tabs'>) {
  const insets = useSafeAreaInsets();
  const current = tabs.find(({ tab }) => tab === route.params?.tab)?.tab ?? 'home';
  const [visited, setVisited] = useState([current]);
  if (!visited.includes(current)) setVisited([...visited, current]);

  const show = (tab: Tab) => navigation.setParams({ tab });
  useBackButton(current === 'home' ? undefined : () => show('home'));

  return (
    <>
      {/* The bar already clears the bottom of the phone. */}
      <SafeAreaInsetsContext value={{ ...insets, bottom: 0 }}>
        {tabs
          .filter(({ tab }) => visited.includes(tab))
          .map(({ tab, Content }) => (
            <View key={tab} style={tab === current ? styles.shown : styles.hidden}>
              <TabContent Content={Content} />
            </View>
          ))}
      </SafeAreaInsetsContext>
      <BottomBar current={current} onSelect={show} />
    </>
  );
}

const styles = StyleSheet.create({
  shown: { flex: 1 },
  hidden: { display: 'none' },
});
