import type { PreviewRow, RowIssue } from '@sikka/contract/stock';
import { StyleSheet } from 'react-native';
import { Badge, Card, CheckMark, Column, Icon, Row, Tap, Text } from '../../components/ui';
import { dotted, leftToRight, useWords } from '../../i18n/format';
import { getRowOutcome, isAlreadySoldRow } from '../../services/stockImport';
import { space, TOUCH_TARGET } from '../../theme';
import type { ImportSelection } from './useImportSelection';
import { useStockText } from './useStockText';

const OUTCOME_TONES = {
  create: 'good',
  update: 'accent',
  unchanged: 'neutral',
  skip: 'danger',
  sold: 'warning',
  pause: 'warning',
  resume: 'good',
  alreadySold: 'neutral',
  deselected: 'neutral',
} as const;

function IssueLine({ issue, color }: { issue: RowIssue; color: 'danger' | 'warning' }) {
  const { formatIssue } = useStockText();
  return (
    <Row align="flex-start">
      <Icon name={color === 'danger' ? 'alert-circle-outline' : 'alert-outline'} color={color} />
      <Text variant="small" color={color}>
        {formatIssue(issue)}
      </Text>
    </Row>
  );
}

function ChangeLine({ field, from, to }: PreviewRow['changes'][number]) {
  const { formatField, formatValue } = useStockText();
  return (
    <Column>
      <Text variant="caption" color="muted">
        {formatField(field)}
      </Text>
      <Row wrap gap="xs">
        <Text variant="small" color="muted" numberOfLines={2} style={styles.oldValue}>
          {formatValue(field, from)}
        </Text>
        <Icon name="arrow-right" size={16} color="muted" />
        <Text variant="label" numberOfLines={2}>
          {formatValue(field, to)}
        </Text>
      </Row>
    </Column>
  );
}

/** Names the car of a skipped row, which has no parsed values. */
function joinNameCells({ cells }: PreviewRow) {
  const { year, makeName, modelName } = cells;
  if (!makeName && !modelName) return cells.title ?? cells.vin;
  return [year, makeName, modelName].filter(Boolean).join(' ');
}

function RowIssues({ row }: { row: PreviewRow }) {
  const { formatIssue } = useStockText();
  if (isAlreadySoldRow(row)) {
    return (
      <Text variant="small" color="muted">
        {row.errors.map(formatIssue).join(' ')}
      </Text>
    );
  }
  return [...row.errors, ...row.warnings].map((issue, index) => (
    <IssueLine key={index} issue={issue} color={index < row.errors.length ? 'danger' : 'warning'} />
  ));
}

interface Props {
  row: PreviewRow;
  /** With this, a row that can be imported has a checkbox. */
  selection?: ImportSelection;
  onPress(): void;
}

export function RowCard({ row, selection, onPress }: Props) {
  const { t, format } = useWords();
  const { formatIssue } = useStockText();
  const { line, action, ad, changes, errors, warnings } = row;
  const { stockNumber } = row.cells;
  const hasCheckbox = !!selection && action !== 'skip';
  const isSelected = selection?.isSelected(row) ?? true;
  const outcome = isSelected ? getRowOutcome(row) : 'deselected';
  const rowLabel = t('stock.row', { line });
  const outcomeLabel = t(`stock.actions.${outcome}`);
  const carName = row.title?.[format.language] ?? joinNameCells(row);
  const summary = action !== 'update' && dotted(format.aed(ad?.priceAed), format.km(ad?.mileageKm));

  return (
    <Card flush style={styles.card}>
      {hasCheckbox && (
        <Tap
          role="checkbox"
          label={t('stock.includeRow', { line })}
          aria-checked={isSelected}
          onPress={() => selection.toggleRow(row)}
          style={styles.checkbox}
        >
          <CheckMark checked={isSelected} />
        </Tap>
      )}
      <Tap
        wide
        label={dotted(rowLabel, carName, outcomeLabel)}
        accessibilityHint={[...errors, ...warnings].map(formatIssue).join(' ')}
        onPress={onPress}
        style={[styles.content, hasCheckbox && styles.besideCheckbox]}
      >
        <Column>
          <Row justify="space-between">
            <Text variant="caption" color="muted" numberOfLines={1}>
              {dotted(rowLabel, stockNumber && leftToRight(stockNumber))}
            </Text>
            <Badge label={outcomeLabel} tone={OUTCOME_TONES[outcome]} />
          </Row>
          {!!carName && (
            <Text variant="strong" numberOfLines={2}>
              {carName}
            </Text>
          )}
          {!!summary && (
            <Text variant="small" color="muted">
              {summary}
            </Text>
          )}
        </Column>
        {changes.map(change => (
          <ChangeLine key={change.field} {...change} />
        ))}
        <RowIssues row={row} />
      </Tap>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  checkbox: { width: TOUCH_TARGET, alignItems: 'center', paddingTop: space.lg },
  content: { flex: 1, gap: space.sm, padding: space.lg },
  besideCheckbox: { paddingStart: 0 },
  oldValue: { textDecorationLine: 'line-through' },
});
