import { useWords } from '../i18n/format';
import { radius, space, themedStyles } from '../theme';
import { Button, Column, Row, Sheet, Text } from './ui';

const SIDES = ['local', 'remote'] as const;
export type ConflictSide = (typeof SIDES)[number];

export interface Conflict {
  label: string;
  values?: Record<ConflictSide, string>;
}

interface Props {
  conflicts: Conflict[];
  onResolve(winner: ConflictSide): void;
  onClose(): void;
}

/** Shows both values of each field that was also changed on another device, and asks which to keep. */
export function ConflictSheet({ conflicts, onResolve, onClose }: Props) {
  const { t } = useWords();
  const styles = useStyles();
  return (
    <Sheet title={t('conflict.title')} onClose={onClose}>
      <Text color="muted">{t('conflict.intro')}</Text>
      {conflicts.map(({ label, values }, index) => (
        <Column key={index} gap="xs">
          <Text variant="label">{label}</Text>
          {values && (
            <Row align="stretch">
              {SIDES.map(side => (
                <Column key={side} style={styles.value}>
                  <Text variant="caption" color="muted">
                    {t(`conflict.sides.${side}`)}
                  </Text>
                  <Text written weight="medium">
                    {values[side]}
                  </Text>
                </Column>
              ))}
            </Row>
          )}
        </Column>
      ))}
      <Column gap="sm">
        <Button label={t('conflict.keep.local')} onPress={() => onResolve('local')} />
        <Button
          look="quiet"
          label={t('conflict.keep.remote')}
          onPress={() => onResolve('remote')}
        />
      </Column>
    </Sheet>
  );
}

const useStyles = themedStyles(colors => ({
  value: {
    flex: 1,
    padding: space.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.field,
  },
}));
