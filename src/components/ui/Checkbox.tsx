import { StyleSheet } from 'react-native';
import { space, TOUCH_TARGET } from '../../theme';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

export const CheckMark = ({ checked }: { checked: boolean }) => (
  <Icon
    name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
    size={22}
    color={checked ? 'accent' : 'muted'}
  />
);

interface Props {
  label: string;
  checked: boolean;
  onChange(checked: boolean): void;
}

export const Checkbox = ({ label, checked, onChange }: Props) => (
  <Tap
    wide
    role="checkbox"
    label={label}
    aria-checked={checked}
    onPress={() => onChange(!checked)}
    style={styles.row}
  >
    <CheckMark checked={checked} />
    <Text variant="small">{label}</Text>
  </Tap>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: TOUCH_TARGET },
});
