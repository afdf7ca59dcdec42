import type { AdKind } from '@sikka/contract/adFields';
import type { Search } from '@sikka/contract/filters';
import { hasFilters } from '@sikka/contract/searchEdits';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { CompareTray } from '../../components/compare/CompareTray';
import { KindSwitch } from '../../components/search/KindSwitch';
import { SearchLauncher } from '../../components/search/SearchLauncher';
import { Button, Column, RowGroup, Screen, Section } from '../../components/ui';
import { useWords } from '../../i18n/format';
import { useStack } from '../../navigation/routes';
import { space } from '../../theme';
import { ValuationRow } from '../valuation/ValuationRow';
import { HomeHeader } from './HomeHeader';
import { LatestSearches } from './LatestSearches';
import { NewestAds } from './NewestAds';
import { QuickFilters } from './QuickFilters';
import { RecentlyViewed } from './RecentlyViewed';
import { SellBanner } from './SellBanner';

export function HomeScreen() {
  const { t } = useWords();
  const stack = useStack();
  const [search, setSearch] = useState<Search>({ kind: 'car', filters: {} });
  const showAll = (kind: AdKind) => setSearch({ kind, filters: {} });

  const seeAll = (
    <Button
      small
      look="plain"
      label={t('common.seeAll')}
      onPress={() => stack.navigate('Results', { search })}
    />
  );

  return (
    <Screen header={<HomeHeader />} footer={<CompareTray />}>
      <NewestAds search={search} onShowAll={() => showAll(search.kind)}>
        <Column gap="lg" style={styles.top}>
          <KindSwitch value={search.kind} onChange={showAll} />
          <SearchLauncher search={search} />
          <QuickFilters key={search.kind} search={search} onChange={setSearch} />
          {/* A chosen chip moves the list that it narrows up into view. */}
          {!hasFilters(search) && (
            <>
              <LatestSearches kind={search.kind} />
              <SellBanner kind={search.kind} />
              <RowGroup>
                <ValuationRow kind={search.kind} />
              </RowGroup>
              <RecentlyViewed kind={search.kind} />
            </>
          )}
          <Section title={t(`home.newest.${search.kind}`)} action={seeAll} />
        </Column>
      </NewestAds>
    </Screen>
  );
}

const styles = StyleSheet.create({ top: { paddingBottom: space.md } });
