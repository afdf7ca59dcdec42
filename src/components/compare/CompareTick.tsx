import { StyleSheet } from 'react-native';
import { useWords } from '../../i18n/format';
import { isAd, type Comparable } from '../../store/compare';
import { space, TOUCH_TARGET } from '../../theme';
import { CheckMark, Icon, Tap, Text } from '../ui';
import { useCompare, useIsCompared } from './useCompare';

interface Props {
  item: Comparable;
  /** Labels the checkbox with text instead of an icon. */
  worded?: boolean;
}

/** The checkbox on an ad's card or a trim's row. */
export function CompareTick({ item, worded }: Props) {
  const { t, format } = useWords();
  const { add, remove } = useCompare();
  const checked = useIsCompared(item);
  return (
    <Tap
      role="checkbox"
      aria-checked={checked}
      label={t('compare.tickNamed', { name: isAd(item) ? format.title(item) : item.name })}
      onPress={() => (checked ? remove(item) : add(item))}
      style={styles.tick}
    >
      <CheckMark checked={checked} />
      {worded ? (
        <Text
          variant="caption"
          weight="medium"
          color={checked ? 'accent' : 'muted'}
          maxFontSizeMultiplier={1.1}
        >
          {t('compare.tick')}
        </Text>
      ) : (
        <Icon name="compare-horizontal" size={16} color={checked ? 'accent' : 'muted'} />
      )}
    </Tap>
  );
}

const styles = StyleSheet.create({
  tick: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.sm,
  },
});
