import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { IconDisc, type IconName } from './Icon';
import { Column, Row } from './layout';
import { RowGroup } from './ListRow';
import { Text } from './Text';

interface Fact {
  label: string;
  value: string;
}

/** The main facts, two to a line, each with its icon. */
export const FactGrid = ({ facts }: { facts: (Fact & { icon: IconName })[] }) => (
  <Row wrap gap="none" align="flex-start" style={styles.grid}>
    {facts.map(({ icon, label, value }) => (
      <Row key={label} accessible style={styles.cell}>
        <IconDisc name={icon} />
        <Column grow>
          <Text variant="caption" color="muted">
            {label}
          </Text>
          <Text variant="label">{value}</Text>
        </Column>
      </Row>
    ))}
  </Row>
);

/** The lesser facts, one to a line. */
export const FactTable = ({ facts }: { facts: Fact[] }) => (
  <RowGroup>
    {facts.map(({ label, value }) => (
      <Row key={label} accessible gap="lg" justify="space-between" style={styles.line}>
        <Text variant="small" color="muted">
          {label}
        </Text>
        <Text variant="label" align="end" selectable>
          {value}
        </Text>
      </Row>
    ))}
  </RowGroup>
);

const styles = StyleSheet.create({
  grid: { marginVertical: -space.sm },
  cell: { width: '50%', paddingEnd: space.xs, paddingVertical: space.sm },
  line: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
