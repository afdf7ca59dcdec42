import type { AdKind } from '@sikka/contract/adFields';
import { searchKey } from '@sikka/contract/searchEdits';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { RecentSearchRow } from '../../components/search/SearchRow';
import { Button, Chip, Column, Row, Section, useConfirm } from '../../components/ui';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useWords } from '../../i18n/format';
import { historyChanged } from '../../store/recentSearches';
import { space } from '../../theme';
import { useTypedSearch } from './useTypedSearch';

interface Props {
  kind: AdKind;
}

function RecentSearches({ kind }: Props) {
  const { t } = useWords();
  const confirm = useConfirm();
  const dispatch = useAppDispatch();
  const searches = useAppSelector(state => state.recentSearches.searches);
  if (!searches.length) return null;

  async function clear() {
    const question = { title: t('search.clearTitle'), action: t('common.clear') };
    if (await confirm({ ...question, destructive: true })) {
      dispatch(historyChanged({ action: 'clear' }));
    }
  }

  return (
    <Section
      title={t('search.recent')}
      action={<Button small look="plain" label={t('search.clearAll')} onPress={clear} />}
    >
      <View style={styles.rows}>
        {searches.map(search => (
          <RecentSearchRow
            key={searchKey(search)}
            search={search}
            detail={search.kind === kind ? undefined : t(`common.kinds.${search.kind}`)}
          />
        ))}
      </View>
    </Section>
  );
}

function Examples({ kind }: Props) {
  const { t } = useWords();
  const { submit } = useTypedSearch(kind);
  return (
    <Section title={t('search.try')}>
      <Row wrap>
        {t(`search.examples.${kind}`, { returnObjects: true }).map(example => (
          <Chip key={example} label={example} onPress={() => submit(example)} />
        ))}
      </Row>
    </Section>
  );
}

/** What the Search screen offers before anything is typed. */
export const Starters = memo(({ kind }: Props) => (
  <Column gap="xl" style={styles.sections}>
    <RecentSearches kind={kind} />
    <Examples kind={kind} />
  </Column>
));

const styles = StyleSheet.create({
  sections: { paddingTop: space.sm },
  rows: { marginVertical: -space.sm },
});
