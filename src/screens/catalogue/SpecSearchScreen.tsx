import type { Search } from '@sikka/contract/filters';
import { withoutFilters, type AnyFilters } from '@sikka/contract/searchEdits';
import { StyleSheet } from 'react-native';
import { Column, EmptyState, Header, PagedList, Screen } from '../../components/ui';
import { useWords } from '../../i18n/format';
import { catalogueApi } from '../../store/api/catalogue';
import { space } from '../../theme';
import { MoreFilters } from '../search/filters/MoreFilters';
import { ChoiceSection } from '../search/filters/options';
import { ResetFiltersButton } from '../search/filters/ResetFiltersButton';
import {
  CountSection,
  EquipmentSection,
  PerformanceSections,
} from '../search/filters/SpecSections';
import { useFilterDraft } from '../search/filters/useFilterDraft';
import { SpecMatchCard } from './SpecMatchCard';

const ALL_CARS: Search = { kind: 'car', filters: {} };

/** The catalogue's generations by their specs, with the number of each on sale. */
export function SpecSearchScreen() {
  const { t, format } = useWords();
  const form = useFilterDraft(ALL_CARS);
  const filters: AnyFilters = form.settledSearch.filters;
  const query = catalogueApi.useBySpecsInfiniteQuery({ filters });
  const total = query.currentData?.pages[0]?.total;

  const header = (
    <Header
      title={t('catalogue.findBySpecs')}
      subtitle={
        total === undefined
          ? ' '
          : t('catalogue.generations', { count: total, number: format.number(total) })
      }
    >
      <ResetFiltersButton form={form} />
    </Header>
  );

  const sections = (
    <Column gap="lg" style={styles.sections}>
      <CountSection isScrollable {...form.getListProps('seatCounts')} />
      <CountSection isScrollable {...form.getListProps('cylinderCounts')} />
      <ChoiceSection isScrollable {...form.getListProps('drives')} />
      <MoreFilters
        search={withoutFilters(form.search, ['seatCounts', 'cylinderCounts', 'drives'])}
        placeholder={t('catalogue.moreSpecs')}
      >
        <PerformanceSections form={form} />
        <EquipmentSection form={form} />
      </MoreFilters>
    </Column>
  );

  return (
    <Screen header={header}>
      <PagedList
        query={query}
        rowHeight={120}
        ListHeaderComponent={sections}
        renderItem={({ item }) => <SpecMatchCard match={item} filters={filters} />}
        empty={
          <EmptyState
            icon="car-search-outline"
            title={t('catalogue.noSpecMatch')}
            text={t('search.noMatchIntro')}
            action={{ label: t('search.clearFilters'), onPress: form.reset }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ sections: { paddingBottom: space.xl } });
