import type { PreviewRow, RowIssue } from '@sikka/contract/stock';
import { StyleSheet } from 'react-native';
import { Badge, Card, Column, Icon, Row, Tap, Text } from '../../components/ui';
import { dotted, useWords } from '../../i18n/format';
import { useStockText } from './useStockText';

const ACTION_TONES = {
  create: 'good',
  update: 'accent',
  unchanged: 'neutral',
  skip: 'danger',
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

export function RowCard({ row, onPress }: { row: PreviewRow; onPress(): void }) {
  const { t, format } = useWords();
  const { formatIssue } = useStockText();
  const { line, action, ad, changes, errors, warnings } = row;
  const rowLabel = t('stock.row', { line });
  const actionLabel = t(`stock.actions.${action}`);
  const carName = row.title?.[format.language] ?? joinNameCells(row);
  const summary = action !== 'update' && dotted(format.aed(ad?.priceAed), format.km(ad?.mileageKm));

  return (
    <Tap
      wide
      label={dotted(rowLabel, carName, actionLabel)}
      accessibilityHint={[...errors, ...warnings].map(formatIssue).join(' ')}
      onPress={onPress}
    >
      <Card gap="sm">
        <Column>
          <Row justify="space-between">
            <Text variant="caption" color="muted">
              {rowLabel}
            </Text>
            <Badge label={actionLabel} tone={ACTION_TONES[action]} />
          </Row>
          {!!carName && (
            <Text variant="strong" numberOfLines={1}>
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
        {errors.map((issue, index) => (
          <IssueLine key={index} issue={issue} color={action === 'skip' ? 'danger' : 'warning'} />
        ))}
        {warnings.map(issue => (
          <IssueLine key={issue.code} issue={issue} color="warning" />
        ))}
      </Card>
    </Tap>
  );
}

const styles = StyleSheet.create({ oldValue: { textDecorationLine: 'line-through' } });
