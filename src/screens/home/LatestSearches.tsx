import type { AdKind } from '@sikka/contract/adFields';
import { searchKey } from '@sikka/contract/searchEdits';
import { StyleSheet, View } from 'react-native';
import { RecentSearchRow } from '../../components/search/SearchRow';
import { useAppSelector } from '../../hooks/store';
import { space } from '../../theme';

// The Search screen has them all. More here would push the ads off the screen.
const SHOWN = 2;

export function LatestSearches({ kind }: { kind: AdKind }) {
  const searches = useAppSelector(state => state.recentSearches.searches);
  const latest = searches.filter(search => search.kind === kind).slice(0, SHOWN);
  if (!latest.length) return null;
  return (
    <View style={styles.rows}>
      {latest.map(search => (
        <RecentSearchRow compact key={searchKey(search)} search={search} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ rows: { marginVertical: -space.md } });
