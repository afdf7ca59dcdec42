import { columnFields, type ColumnField, type PreviewColumn } from '@sikka/contract/stock';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, Icon, ListRow, MenuSheet, Page, Row, RowGroup, Text } from '../../components/ui';
import { useWords } from '../../i18n/format';
import { useIsNarrow } from '../../theme';
import { useStockText } from './useStockText';

interface Props {
  columns: PreviewColumn[];
  disabled: boolean;
  onMapColumn(columnIndex: number, field: ColumnField | null): void;
}

/** Shows the field that each column was read as, and lets the trader choose another. */
export function ColumnList({ columns, disabled, onMapColumn }: Props) {
  const { t } = useWords();
  const { formatField } = useStockText();
  const isNarrow = useIsNarrow();
  const [selectedColumn, setSelectedColumn] = useState<PreviewColumn>();
  const formatMapping = (field: ColumnField | null) =>
    field ? formatField(field) : t('stock.notImported');
  const renderMapping = ({ field }: PreviewColumn) => (
    <Badge label={formatMapping(field)} tone={field ? 'accent' : 'neutral'} style={styles.badge} />
  );

  return (
    <Page>
      <Text variant="small" color="muted">
        {t('stock.columnsHelp')}
      </Text>
      <RowGroup>
        {columns.map(column => (
          <ListRow
            key={column.index}
            label={column.heading}
            detail={column.example}
            accessibilityHint={formatMapping(column.field)}
            disabled={disabled}
            onPress={() => setSelectedColumn(column)}
            trailing={
              <Row gap="xs" style={styles.mapping}>
                {!isNarrow && renderMapping(column)}
                <Icon name="chevron-down" color="muted" />
              </Row>
            }
          >
            {isNarrow && <Row>{renderMapping(column)}</Row>}
          </ListRow>
        ))}
      </RowGroup>
      {selectedColumn && (
        <MenuSheet
          title={t('stock.readAs', { heading: selectedColumn.heading })}
          onClose={() => setSelectedColumn(undefined)}
          items={[null, ...columnFields].map(field => ({
            label: formatMapping(field),
            current: field === selectedColumn.field,
            onPress: () => onMapColumn(selectedColumn.index, field),
          }))}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ mapping: { maxWidth: '55%' }, badge: { flexShrink: 1 } });
