import { StyleSheet } from 'react-native';
import { Chip, Row } from '../../components/ui';
import { space } from '../../theme';

interface Props {
  values: number[];
  formatValue(value: number): string;
  onSelect(value: number): void;
}

export const NumberGrid = ({ values, formatValue, onSelect }: Props) => (
  <Row wrap>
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

const styles = StyleSheet.create({
  cell: { flexGrow: 1, minWidth: '31%', paddingHorizontal: space.xs },
});
