import { CODE_LENGTH } from '@sikka/contract/accounts';
import { plainDigits } from '@sikka/contract/text';
import { StyleSheet, View } from 'react-native';
import { Directed, Field, Input, Text, useFieldBox, type FieldProps } from '../../components/ui';
import { space } from '../../theme';

function Box({ digit, ...state }: { digit?: string; focused: boolean; error?: string }) {
  return (
    <View aria-hidden style={[useFieldBox(state), styles.box]}>
      <Text variant="title">{digit}</Text>
    </View>
  );
}

interface Props extends FieldProps {
  code: string;
  onChange(code: string): void;
}

/** Six boxes under one unseen input, so that pasting and the phone's autofill just work. */
export const CodeBoxes = ({ code, onChange, ...field }: Props) => (
  <Field hideLabel {...field}>
    <Directed style={styles.boxes}>
      {Array.from({ length: CODE_LENGTH }, (_, index) => (
        <Box key={index} digit={code[index]} focused={index === code.length} error={field.error} />
      ))}
      <Input
        aria-label={field.label}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        value={code}
        onChangeText={typed =>
          onChange(plainDigits(typed).replace(/\D/g, '').slice(0, CODE_LENGTH))
        }
        style={styles.input}
      />
    </Directed>
  </Field>
);

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: space.sm },
  box: { flex: 1, justifyContent: 'center', paddingHorizontal: 0 },
  // iOS sends no touches to a view that is wholly transparent.
  input: { ...StyleSheet.absoluteFillObject, opacity: 0.02, fontSize: 1 },
});
