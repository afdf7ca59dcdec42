import type { Search } from '@sikka/contract/filters';
import { StyleSheet } from 'react-native';
import { useAppDispatch } from '../../hooks/store';
import { useSearchLine } from '../../hooks/useSearchText';
import { useShowResults } from '../../hooks/useShowResults';
import { useWords } from '../../i18n/format';
import type { Routes } from '../../navigation/routes';
import { historyChanged } from '../../store/recentSearches';
import { space, TOUCH_TARGET } from '../../theme';
import { Column, Icon, IconButton, Row, Tap, Text, type IconName } from '../ui';

interface Props {
  search: Search;
  /** Quieter text at the end, such as a count. */
  detail?: string;
  /** Smaller and quieter, for a screen that has more to show. */
  compact?: boolean;
}

interface RowProps extends Props {
  /** The search in words. */
  line: string;
  icon: IconName;
  resultsParams?: Omit<Routes['Results'], 'search'>;
}

/** A search in words, which opens its results. */
export function SearchRow({ search, line, icon, detail, compact, resultsParams }: RowProps) {
  const showResults = useShowResults();
  return (
    <Tap
      wide
      role="link"
      label={line}
      accessibilityHint={detail}
      onPress={() => showResults(search, resultsParams)}
      style={[styles.row, !compact && styles.roomy]}
    >
      <Icon name={icon} color="muted" />
      <Column grow>
        {/* Never truncated, because two searches may differ only at the end. */}
        <Text variant={compact ? 'small' : 'body'} color={compact ? 'muted' : 'text'}>
          {line}
        </Text>
      </Column>
      {!!detail && (
        <Text variant="small" color="muted">
          {detail}
        </Text>
      )}
    </Tap>
  );
}

export function RecentSearchRow(props: Props) {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const { search } = props;
  const line = useSearchLine(search);
  return (
    <Row gap="none">
      <Column grow>
        <SearchRow icon="history" line={line} {...props} />
      </Column>
      <IconButton
        look="plain"
        icon="close"
        color="muted"
        label={t('search.remove', { what: line })}
        onPress={() => dispatch(historyChanged({ action: 'remove', search }))}
        style={styles.remove}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: TOUCH_TARGET },
  roomy: { gap: space.md, paddingVertical: space.md },
  remove: { marginEnd: -space.md },
});
