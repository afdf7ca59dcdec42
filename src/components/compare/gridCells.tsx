import { View, type ViewProps } from 'react-native';
import { UNKNOWN, useWords } from '../../i18n/format';
import { space, themedStyles, TOUCH_TARGET } from '../../theme';
import { Icon, Row, Text } from '../ui';
import type { GridRow } from './rows';

interface Props {
  row: GridRow;
  /** Unset, the cell is as wide as its text. */
  width?: number;
}

/** The band that a row's cells lie on, tinted where they differ. */
export function Band({ row, style, ...props }: ViewProps & { row: GridRow }) {
  const styles = useStyles();
  return <View style={[styles.band, row.differs && styles.differing, style]} {...props} />;
}

export function LabelCell({ row: { label, differs }, width }: Props) {
  const { t } = useWords();
  return (
    <View
      accessible
      role="rowheader"
      aria-label={differs ? t('compare.differs', { label }) : label}
      style={[useStyles().label, { width }]}
    >
      <Text variant="caption" color="muted" weight={differs ? 'medium' : 'regular'}>
        {label}
      </Text>
    </View>
  );
}

export function ValueCell({ row, width, text, best }: Props & GridRow['cells'][number]) {
  const { t } = useWords();
  const known = text !== UNKNOWN;
  const value = known ? text : t('catalogue.notKnown');
  return (
    <Row
      accessible
      role="cell"
      aria-label={best ? t('compare.best', { value }) : value}
      style={[useStyles().value, { width }]}
    >
      {known && row.ticked ? (
        <Icon name="check-circle" color="accent" />
      ) : (
        <Text
          variant={known && row.differs ? 'label' : 'small'}
          color={best ? 'good' : known ? 'text' : 'muted'}
        >
          {text}
        </Text>
      )}
      {best && <Icon name="trophy" size={12} color="good" />}
    </Row>
  );
}

const useStyles = themedStyles(colors => ({
  band: {
    flexDirection: 'row',
    minHeight: TOUCH_TARGET,
    borderBottomWidth: 1,
    borderBottomColor: `${colors.outline}44`,
  },
  // A wash rather than the accent's tint, which in the dark is too loud for most of a screen.
  differing: { backgroundColor: `${colors.accent}16` },
  label: {
    justifyContent: 'center',
    paddingStart: space.md,
    paddingEnd: space.xs,
    paddingVertical: space.xs,
  },
  value: { gap: 2, paddingHorizontal: space.xs, paddingVertical: space.sm },
}));
