import type { PropsWithChildren } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radius, space, themedStyles } from '../../theme';
import { Column } from './layout';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Already worded. It takes the hint's place. */
  error?: string;
  /** Where a heading or an icon already says it. A screen reader still hears the label. */
  hideLabel?: boolean;
  /** Where a line of narrow fields words their error once, below them all. */
  hideNote?: boolean;
}

/** The label above a control, and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  hideLabel,
  hideNote,
  children,
}: PropsWithChildren<FieldProps>) {
  const note = !hideNote && (error ?? hint);
  useAnnouncement(hideNote ? undefined : error);
  return (
    <Column gap="sm">
      {!hideLabel && <Text variant="label">{label}</Text>}
      {children}
      {!!note && (
        <Text
          variant="caption"
          color={error ? 'danger' : 'muted'}
          role={error ? 'alert' : undefined}
        >
          {note}
        </Text>
      )}
    </Column>
  );
}

/** The box that text fields, selects and code digits share. */
export function useFieldBox({ focused, error }: { focused?: boolean; error?: string }) {
  const styles = useStyles();
  return [styles.box, focused && styles.focused, !!error && styles.wrong];
}

const useStyles = themedStyles(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 52,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radius.field,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 3px ${colors.accentTint}` },
  wrong: { borderColor: colors.danger },
}));
