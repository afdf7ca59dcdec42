import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CountBadge, Icon, Tap, Text } from '../components/ui';
import { useWords } from '../i18n/format';
import { radius, space, themedStyles } from '../theme';
import type { Tab } from './routes';
import { tabs, type TabEntry } from './tabs';

interface Props {
  current: Tab;
  onSelect(tab: Tab): void;
}

function BarItem({ tab, icon, useCount = () => 0, current, onSelect }: TabEntry & Props) {
  const { t } = useWords();
  const styles = useStyles();
  const count = useCount();
  const selected = tab === current;
  const color = selected ? 'accent' : 'muted';
  const label = t(`common.tabs.${tab}`);

  return (
    <Tap
      role="tab"
      label={count > 0 ? `${label}, ${count}` : label}
      aria-selected={selected}
      onPress={() => onSelect(tab)}
      style={[styles.item, selected && styles.selected]}
    >
      <View style={styles.icon}>
        <Icon name={icon} size={24} color={color} />
        <CountBadge count={count} style={styles.badge} />
      </View>
      <Text
        variant="caption"
        weight="medium"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
      >
        {label}
      </Text>
    </Tap>
  );
}

export function BottomBar(props: Props) {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, space.sm);
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom }]}>
      {tabs.map(entry => (
        <BarItem key={entry.tab} {...entry} {...props} />
      ))}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    paddingTop: space.sm,
    paddingHorizontal: space.sm,
    // Hides the side borders, which are there only to carry the top one round the corners.
    marginHorizontal: -1,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  item: { flex: 1, alignItems: 'center', paddingVertical: 6, borderRadius: radius.field },
  selected: { backgroundColor: colors.accentTint },
  // In a column, Yoga caps the absolute badge at the icon's width, which truncates two digits.
  icon: { flexDirection: 'row' },
  badge: { position: 'absolute', top: -4, start: 14 },
}));
