import type { Search } from '@sikka/contract/filters';
import { searchKey } from '@sikka/contract/searchEdits';
import { StyleSheet } from 'react-native';
import { Header, Page, Screen } from '../../../components/ui';
import { useWords } from '../../../i18n/format';
import type { ScreenProps } from '../../../navigation/routes';
import { space } from '../../../theme';
import { useRouteSearch } from '../useRouteSearch';
import { CarSections } from './CarSections';
import { FiltersFooter } from './FiltersFooter';
import { MoreCarSections } from './MoreCarSections';
import { PlateSections } from './PlateSections';
import { ResetFiltersButton } from './ResetFiltersButton';
import { KeywordsSection } from './TypedFilter';
import { useFilterForm } from './useFilterForm';

function FilterForm({ initial }: { initial: Search }) {
  const { t } = useWords();
  const form = useFilterForm(initial);

  const header = (
    <Header title={t('search.filters')} subtitle={t(`common.kinds.${form.kind}`)}>
      <ResetFiltersButton form={form} />
    </Header>
  );

  return (
    <Screen header={header} footer={<FiltersFooter form={form} />}>
      {/* New counts can wrap the chips above differently, which must not move what is in view. */}
      <Page
        contentContainerStyle={styles.sections}
        maintainVisibleContentPosition={{ minIndexForVisible: 0 }}
      >
        {form.kind === 'car' ? <CarSections form={form} /> : <PlateSections form={form} />}
        <KeywordsSection form={form} />
        {form.kind === 'car' && <MoreCarSections form={form} />}
      </Page>
    </Screen>
  );
}

export function FiltersScreen({ route }: ScreenProps<'Filters'>) {
  const search = useRouteSearch(route);
  return <FilterForm key={searchKey(search)} initial={search} />;
}

const styles = StyleSheet.create({ sections: { gap: space.xxl, paddingTop: space.md } });
