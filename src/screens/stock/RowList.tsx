import { FlashList } from '@shopify/flash-list';
import type { PreviewRow } from '@sikka/contract/stock';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { RowCard } from './RowCard';
import { RowDetailSheet } from './RowDetailSheet';
import type { ImportSelection } from './useImportSelection';

const Separator = () => <View style={styles.separator} />;

interface Props {
  rows: PreviewRow[];
  header: ReactElement;
  selection?: ImportSelection;
}

export function RowList({ rows, header, selection }: Props) {
  const [selectedRow, setSelectedRow] = useState<PreviewRow>();
  return (
    <>
      <FlashList
        data={rows}
        extraData={selection}
        keyExtractor={row => String(row.line)}
        renderItem={({ item }) => (
          <RowCard row={item} selection={selection} onPress={() => setSelectedRow(item)} />
        )}
        ItemSeparatorComponent={Separator}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        contentContainerStyle={styles.content}
        maintainVisibleContentPosition={{ disabled: true }}
      />
      {selectedRow && (
        <RowDetailSheet row={selectedRow} onClose={() => setSelectedRow(undefined)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.page, paddingBottom: space.xl },
  header: { paddingBottom: space.md },
  separator: { height: space.sm },
});
