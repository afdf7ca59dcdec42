import { stockFields, type PreviewRow, type StockField } from '@sikka/contract/stock';
import { StyleSheet, View } from 'react-native';
import { Column, RowGroup, Sheet, Text } from '../../components/ui';
import { dotted, useWords } from '../../i18n/format';
import { getRowOutcome } from '../../services/stockImport';
import { space, useIsNarrow } from '../../theme';
import { useStockText } from './useStockText';

function ValueLine({ row, field }: { row: PreviewRow; field: StockField }) {
  const { t } = useWords();
  const { formatField, formatValue } = useStockText();
  const isNarrow = useIsNarrow();
  const align = isNarrow ? 'start' : 'end';
  const cellText = row.cells[field];
  const value = row.ad?.[field];
  const valueText = value === undefined ? cellText : formatValue(field, value);
  const change = row.changes.find(candidate => candidate.field === field);
  const hasError =
    value === undefined && [...row.errors, ...row.warnings].some(issue => issue.field === field);
  const note = dotted(
    row.vinFields.includes(field) && t('stock.fromVin'),
    field !== 'description' &&
      !!cellText &&
      ![valueText, String(value)].includes(cellText) &&
      t('stock.fromCell', { text: cellText }),
    change && t('stock.previousValue', { value: formatValue(field, change.from) }),
  );

  return (
    <View accessible style={[styles.line, !isNarrow && styles.row]}>
      <Text variant="small" color="muted">
        {formatField(field)}
      </Text>
      <Column grow={!isNarrow}>
        <Text variant="label" align={align} color={hasError ? 'danger' : 'text'}>
          {valueText}
        </Text>
        {!!note && (
          <Text variant="caption" align={align} color="muted">
            {note}
          </Text>
        )}
      </Column>
    </View>
  );
}

/** Every value of one row, with the cell or the VIN that it came from. */
export function RowDetailSheet({ row, onClose }: { row: PreviewRow; onClose(): void }) {
  const { t } = useWords();
  const fields = stockFields.filter(field => (row.ad?.[field] ?? row.cells[field]) !== undefined);
  const title = dotted(
    t('stock.row', { line: row.line }),
    t(`stock.actions.${getRowOutcome(row)}`),
  );
  return (
    <Sheet title={title} onClose={onClose}>
      {fields.length === 0 ? (
        <Text color="muted">{t('stock.problems.carUnidentified')}</Text>
      ) : (
        <RowGroup>
          {fields.map(field => (
            <ValueLine key={field} row={row} field={field} />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.lg },
});
