import { useCallback, useDeferredValue, useState } from 'react';
import { StyleSheet } from 'react-native';
import { NameSearchField } from '../../components/catalogue/NameSearchField';
import { CompareTray } from '../../components/compare/CompareTray';
import { Card, Header, IconButton, ListRow, Loaded, Screen, Skeleton } from '../../components/ui';
import { useMakes } from '../../hooks/useMakes';
import { useWords } from '../../i18n/format';
import { useStack } from '../../navigation/routes';
import { space } from '../../theme';
import { MakeGrid } from './MakeGrid';
import { Matches } from './Matches';

export function CatalogueScreen() {
  const { t } = useWords();
  const stack = useStack();
  const query = useMakes();
  const [text, setText] = useState('');
  const sought = useDeferredValue(text.trim());
  const openMake = useCallback((make: string) => stack.navigate('Make', { make }), [stack]);

  const header = (
    <Header back={false} title={t('common.tabs.catalogue')} subtitle={t('catalogue.intro')}>
      <IconButton
        icon="compare-horizontal"
        label={t('catalogue.compareModels')}
        onPress={() => stack.navigate('CompareModels')}
      />
    </Header>
  );
  return (
    <Screen header={header} footer={<CompareTray list="trims" />}>
      <NameSearchField text={text} onChange={setText} />
      {!sought && (
        <Card flush style={styles.specSearch}>
          <ListRow
            icon="tune-variant"
            label={t('catalogue.findBySpecs')}
            detail={t('catalogue.findBySpecsHint')}
            onPress={() => stack.navigate('SpecSearch')}
          />
        </Card>
      )}
      <Loaded
        query={query}
        skeleton={<Skeleton inset columnCount={3} heights={[124, 124, 124, 124]} />}
      >
        {({ items }) =>
          sought ? (
            <Matches makes={items} text={sought} onText={setText} />
          ) : (
            <MakeGrid makes={items} onSelect={openMake} />
          )
        }
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  specSearch: { marginHorizontal: space.page, marginBottom: space.md },
});
