import type { ReactNode } from 'react';
import { View } from 'react-native';
import { dotted, useWords } from '../../i18n/format';
import { radius, space, themedStyles, TOUCH_TARGET } from '../../theme';
import { Icon, IconDisc, Tap, Text } from '../ui';
import { useCompare } from './useCompare';

export interface GridAction {
  label: string;
  onPress(): void;
}

export interface GridColumn {
  id: string;
  title: string;
  subtitle?: string;
  picture: ReactNode;
  /** Both are absent for an item that has gone. */
  onOpen?(): void;
  action?: GridAction;
}

interface Props {
  column: GridColumn;
  width: number;
}

const PICTURE_HEIGHT = 76;

const nameOf = ({ title, subtitle }: GridColumn) => dotted(title, subtitle);

export function ColumnHead({ column, width }: Props) {
  const { t } = useWords();
  const styles = useStyles();
  const { remove } = useCompare();
  const { title, subtitle, picture, onOpen } = column;
  return (
    <View role="columnheader" style={[styles.place, { width }]}>
      <Tap wide role="link" label={nameOf(column)} disabled={!onOpen} onPress={onOpen}>
        <View style={styles.picture}>{picture}</View>
        <Text variant="label" numberOfLines={subtitle ? 2 : 3} style={styles.title}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" color="muted" numberOfLines={3}>
            {subtitle}
          </Text>
        )}
      </Tap>
      <Tap
        label={t('compare.remove', { name: nameOf(column) })}
        onPress={() => remove(column)}
        style={styles.remove}
      >
        <IconDisc name="close" size={26} tone="onPhoto" />
      </Tap>
    </View>
  );
}

export function ColumnFoot({ column, width }: Props) {
  const styles = useStyles();
  const { action } = column;
  return (
    <View role="cell" style={[styles.place, { width }]}>
      {action && (
        <Tap
          label={`${action.label}: ${nameOf(column)}`}
          onPress={action.onPress}
          style={styles.action}
        >
          <Text variant="label" color="accent" align="center">
            {action.label}
          </Text>
        </Tap>
      )}
    </View>
  );
}

/** Stands where a second column would, since one item is no comparison. */
export function VacantHead({ label, onPress, width }: GridAction & { width: number }) {
  const styles = useStyles();
  return (
    <View role="cell" style={[styles.place, { width }]}>
      <Tap label={label} onPress={onPress} style={styles.vacant}>
        <Icon name="plus" color="accent" />
        <Text variant="caption" weight="semibold" color="accent" align="center">
          {label}
        </Text>
      </Tap>
    </View>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

const useStyles = themedStyles(colors => ({
  place: { paddingHorizontal: space.xs, paddingVertical: space.sm },
  picture: {
    ...centred,
    height: PICTURE_HEIGHT,
    overflow: 'hidden',
    borderRadius: radius.field,
    backgroundColor: colors.quiet,
  },
  title: { marginTop: 6, lineHeight: 19 },
  remove: {
    position: 'absolute',
    top: 0,
    end: 0,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    ...centred,
  },
  action: {
    ...centred,
    minHeight: TOUCH_TARGET,
    borderRadius: radius.field,
    backgroundColor: colors.accentTint,
  },
  vacant: {
    ...centred,
    minHeight: PICTURE_HEIGHT,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    borderRadius: radius.field,
  },
}));
