import type { PriceRange } from '@sikka/contract/prices';
import { StyleSheet } from 'react-native';
import { useWords } from '../../i18n/format';
import { Column, Row, Text } from '../ui';

const LabelledValue = ({ label, value }: { label: string; value: string }) => (
  <Column accessible style={styles.value}>
    <Text variant="caption" color="muted">
      {label}
    </Text>
    <Text variant="strong">{value}</Text>
  </Column>
);

export function TypicalRange({ typicalAed, range }: { typicalAed: number; range: PriceRange }) {
  const { t, format } = useWords();
  const bounds = { low: format.number(range.lowAed), high: format.number(range.highAed) };
  return (
    <Row wrap gap="md" justify="space-between">
      <LabelledValue label={t('price.typicalPrice')} value={format.aed(typicalAed)} />
      {range.lowAed < range.highAed && (
        <LabelledValue label={t('price.typicalRange')} value={t('price.range', bounds)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ value: { maxWidth: '100%' } });
