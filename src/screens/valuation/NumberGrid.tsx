import { StyleSheet } from 'react-native';
import { Chip, Row } from '../../components/ui';

interface Props {
  values: number[];
  formatValue(value: number): string;
  onSelect(value: number): void;
}

export const NumberGrid = ({ values, formatValue, onSelect }: Props) => (
  <Row wrap justify="space-between">
    {values.map(value => (
      <Chip
        key={value}
        label={formatValue(value)}
        onPress={() => onSelect(value)}
        style={styles.cell}
      />
    ))}
  </Row>
);

const styles = StyleSheet.create({ cell: { minWidth: '31%' } });
