import type { Search } from '@sikka/contract/filters';
import { useWords } from '../../i18n/format';
import { useStack } from '../../navigation/routes';
import { radius, space, themedStyles, useIsNarrow } from '../../theme';
import { Icon, IconButton, Row, Tap, Text } from '../ui';

/** Looks like a search field, and opens the screen that has the real one. */
export function SearchLauncher({ search, phrase }: { search: Search; phrase?: string }) {
  const { t } = useWords();
  const stack = useStack();
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const { sellerId } = search.filters;
  const placeholder = t(sellerId ? 'shop.searchStock' : `search.placeholder.${search.kind}`);
  return (
    <Row gap="xs" style={styles.box}>
      <Tap
        wide
        label={t('common.search')}
        accessibilityHint={phrase ?? placeholder}
        onPress={() => stack.navigate('Search', { kind: search.kind, phrase, sellerId })}
        style={styles.field}
      >
        <Icon name="magnify" color="muted" />
        <Text
          variant="small"
          color={phrase ? 'text' : 'muted'}
          numberOfLines={1}
          written={!!phrase}
        >
          {phrase ?? (isNarrow ? t('common.search') : placeholder)}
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
