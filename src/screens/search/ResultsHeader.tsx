import type { Search } from '@sikka/contract/filters';
import { hasFilters, withoutFilters } from '@sikka/contract/searchEdits';
import { searchLine } from '@sikka/contract/searchWords';
import { StyleSheet } from 'react-native';
import { SearchLauncher } from '../../components/search/SearchLauncher';
import { Column, IconButton, Row } from '../../components/ui';
import { useGoBack } from '../../hooks/useGoBack';
import { useMakes } from '../../hooks/useMakes';
import { useWords } from '../../i18n/format';
import { space } from '../../theme';

/** The search field, with the typed `phrase` or else the filters in words. */
export function ResultsHeader({ search, phrase }: { search: Search; phrase?: string }) {
  const { t, format } = useWords();
  const { makes } = useMakes();
  const goBack = useGoBack();
  // The line can be edited and read as a phrase, which cannot name a seller.
  const typeableSearch = withoutFilters(search, ['sellerId']);
  const line = hasFilters(typeableSearch)
    ? searchLine(typeableSearch, format.language, makes)
    : undefined;
  return (
    <Row style={styles.header}>
      <IconButton icon="arrow-left" label={t('common.back')} onPress={goBack} />
      <Column grow>
        <SearchLauncher search={search} phrase={phrase || line} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.page, paddingTop: 10, paddingBottom: space.xs },
});
