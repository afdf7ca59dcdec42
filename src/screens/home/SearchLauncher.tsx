import type { Search } from '@sikka/contract/filters';
import { Icon, IconButton, Row, Tap, Text } from '../../components/ui';
import { useWords } from '../../i18n/format';
import { useStack } from '../../navigation/routes';
import { radius, space, themedStyles } from '../../theme';

/** Looks like a search field, and opens the screen that has the real one. */
export function SearchLauncher({ search }: { search: Search }) {
  const { t } = useWords();
  const stack = useStack();
  const styles = useStyles();
  return (
    <Row gap="xs" style={styles.box}>
      <Tap
        wide
        label={t('common.search')}
        accessibilityHint={t(`search.placeholder.${search.kind}`)}
        onPress={() => stack.navigate('Search', { kind: search.kind })}
        style={styles.field}
      >
        <Icon name="magnify" color="muted" />
        <Text variant="small" color="muted" numberOfLines={1}>
          {t(`search.placeholder.${search.kind}`)}
        </Text>
      </Tap>
      <IconButton
        look="filled"
        icon="tune-variant"
        label={t('search.filters')}
        onPress={() => stack.navigate('Filters', { search })}
        style={styles.filters}
      />
    </Row>
  );
}

const useStyles = themedStyles(colors => ({
  box: { paddingEnd: space.xs, borderRadius: radius.card, backgroundColor: colors.quiet },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 52,
    paddingStart: 14,
  },
  filters: { borderRadius: radius.field },
}));
