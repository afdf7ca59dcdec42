import type { AdKind } from '@sikka/contract/adFields';
import { StyleSheet } from 'react-native';
import { CompareGrid, type GridProps } from '../../components/compare/CompareGrid';
import { useCompare } from '../../components/compare/useCompare';
import {
  Button,
  Column,
  EmptyState,
  Header,
  IconButton,
  Row,
  Screen,
  Text,
  type Query,
} from '../../components/ui';
import { useOnline } from '../../hooks/store';
import { useWords } from '../../i18n/format';
import { errorText } from '../../i18n/wording';
import { COMPARE_LIMIT } from '../../store/compare';
import { space } from '../../theme';

interface Props extends GridProps {
  kind: AdKind | 'trim';
  /** The request that brings the saved items up to date. */
  latest: Query<unknown>;
  onAdd(): void;
}

function RefreshFailed({ error, isFetching, refetch }: Query<unknown>) {
  const { t } = useWords();
  if (!useOnline() || !error || isFetching) return null;
  return (
    <Row role="alert" style={styles.failure}>
      <Column grow>
        <Text variant="caption" color="warning">
          {errorText(error)} {t('compare.stale')}
        </Text>
      </Column>
      <Button small look="tinted" label={t('common.retry')} onPress={() => refetch()} />
    </Row>
  );
}

/** The screen around the grid, for ads and for trims alike. */
export function Comparison({ kind, latest, onAdd, ...grid }: Props) {
  const { t } = useWords();
  const { clear } = useCompare();
  const list = kind === 'trim' ? 'trims' : 'ads';
  const held = grid.columns.length;
  const add = { label: t(`compare.${list}.add`), onPress: onAdd };

  if (held === 0) {
    return (
      <Screen header={<Header title={t('compare.title')} />}>
        <EmptyState
          icon="compare-horizontal"
          title={t(`compare.${list}.emptyTitle`)}
          text={t(`compare.${list}.emptyIntro`)}
          action={add}
        />
      </Screen>
    );
  }

  const header = (
    <Header
      title={t('compare.title')}
      subtitle={t(`compare.held.${kind}`, { held, limit: COMPARE_LIMIT })}
    >
      {held > 1 && held < COMPARE_LIMIT && <IconButton look="tinted" icon="plus" {...add} />}
      <IconButton icon="trash-can-outline" label={t('compare.clear')} onPress={() => clear(list)} />
    </Header>
  );
  return (
    <Screen header={header}>
      <RefreshFailed {...latest} />
      <CompareGrid {...grid} add={add} />
    </Screen>
  );
}

const styles = StyleSheet.create({ failure: { paddingHorizontal: space.page } });
