import { equipment, type Equipment } from '@sikka/contract/equipment';
import { StyleSheet } from 'react-native';
import { useWords } from '../../i18n/format';
import { space } from '../../theme';
import { Icon, Row, Text } from '../ui';

export function EquipmentList({ keys }: { keys: Equipment[] }) {
  const { format } = useWords();
  return (
    <Row wrap gap="none" align="flex-start" role="list">
      {keys.map(key => (
        <Row key={key} role="listitem" align="flex-start" style={styles.item}>
          <Icon name="check" color="good" />
          <Text variant="small">{equipment[key][format.language]}</Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  item: { width: '50%', paddingEnd: space.sm, paddingVertical: space.xs },
});
