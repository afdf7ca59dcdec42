import { StyleSheet } from 'react-native';
import { space, useIsNarrow } from '../../theme';
import { IconDisc, type IconName } from './Icon';
import { Column, Row } from './layout';
import { RowGroup } from './ListRow';
import { Text } from './Text';

interface Fact {
  label: string;
  value: string;
}

/** The main facts, two to a line, with icons where they fit. */
export function FactGrid({ facts }: { facts: (Fact & { icon: IconName })[] }) {
  const isNarrow = useIsNarrow();
  return (
    <Row wrap gap="none" align="flex-start" style={styles.grid}>
      {facts.map(({ icon, label, value }) => (
        <Row key={label} accessible style={styles.cell}>
          {!isNarrow && <IconDisc name={icon} />}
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
}

/** The lesser facts, one to a line. */
export function FactTable({ facts }: { facts: Fact[] }) {
  const isNarrow = useIsNarrow();
  return (
    <RowGroup>
      {facts.map(({ label, value }) => (
        <Row
          key={label}
          accessible
          wrap={isNarrow}
          gap="none"
          justify="space-between"
          style={styles.line}
        >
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
}

const styles = StyleSheet.create({
  grid: { marginVertical: -space.sm },
  cell: { width: '50%', paddingEnd: space.xs, paddingVertical: space.sm },
  line: { columnGap: space.lg, paddingHorizontal: space.lg, paddingVertical: space.md },
});
