import { memo, useMemo, useState, type ComponentType } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '../hooks/useBackButton';
import { BottomBar } from './BottomBar';
import { RefreshOnFocus } from './RefreshOnFocus';
import type { ScreenProps, Tab } from './routes';
import { tabs } from './tabs';

const TabContent = memo(({ Content }: { Content: ComponentType }) => <Content />);

/** A tab mounts on its first visit and stays mounted, so that it keeps its scroll offset. */
export function TabsScreen({ route, navigation }: ScreenProps<'Tabs'>) {
  const screenInsets = useSafeAreaInsets();
  // The bottom bar applies the bottom inset.
  const tabInsets = useMemo(() => ({ ...screenInsets, bottom: 0 }), [screenInsets]);
  const current = tabs.find(({ tab }) => tab === route.params?.tab)?.tab ?? 'home';
  const [visited, setVisited] = useState([current]);
  if (!visited.includes(current)) setVisited([...visited, current]);

  function showTab(tab: Tab) {
    Keyboard.dismiss();
    navigation.setParams({ tab });
  }
  useBackButton(current === 'home' ? undefined : () => showTab('home'));

  return (
    <>
      <View style={styles.panels}>
        <SafeAreaInsetsContext value={tabInsets}>
          {tabs
            .filter(({ tab }) => visited.includes(tab))
            .map(({ tab, getComponent }) => (
              <View
                key={tab}
                role="tabpanel"
                aria-hidden={tab !== current}
                collapsable={false}
                style={[StyleSheet.absoluteFill, tab !== current && styles.hidden]}
              >
                <RefreshOnFocus isSelected={tab === current}>
                  <TabContent Content={getComponent()} />
                </RefreshOnFocus>
              </View>
            ))}
        </SafeAreaInsetsContext>
      </View>
      <BottomBar current={current} onSelect={showTab} />
    </>
  );
}

const styles = StyleSheet.create({
  panels: { flex: 1 },
  // Under `display: 'none'` every row measures zero, so a list would mount all of its rows.
  hidden: { opacity: 0, pointerEvents: 'none' },
});
