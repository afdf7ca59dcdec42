import { StyleSheet } from 'react-native';
import { useWords } from '../../i18n/format';
import { space } from '../../theme';
import { Field, useFieldBox, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Column } from './layout';
import { Tap } from './Tap';
import { Text } from './Text';

interface Props extends FieldProps {
  /** The chosen value, in words. */
  text?: string | null;
  placeholder?: string;
  onPress(): void;
}

/** A field that opens a picker. */
export function SelectField({ text, placeholder, onPress, ...field }: Props) {
  const { t } = useWords();
  const shown = text || (placeholder ?? t('common.choose'));
  return (
    <Field {...field}>
      <Tap wide label={`${field.label}: ${shown}`} onPress={onPress} style={useFieldBox(field)}>
        <Column grow style={styles.value}>
          <Text color={text ? 'text' : 'muted'} numberOfLines={1}>
            {shown}
          </Text>
        </Column>
        <Icon name="chevron-down" color="muted" />
      </Tap>
    </Field>
  );
}

// A text field's padding, so that both have the same height at any font scale.
const styles = StyleSheet.create({ value: { paddingVertical: space.md } });
