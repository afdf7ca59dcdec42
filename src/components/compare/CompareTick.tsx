import { StyleSheet } from 'react-native';
import { useWords } from '../../i18n/format';
import { isAd, type Comparable } from '../../store/compare';
import { space, TOUCH_TARGET } from '../../theme';
import { CheckMark, Tap, Text } from '../ui';
import { useCompare, useIsCompared } from './useCompare';

interface Props {
  item: Comparable;
  /** Adds the word beside the box, where there is room. */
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
      {worded && (
        <Text
          variant="caption"
          weight="medium"
          color={checked ? 'accent' : 'muted'}
          maxFontSizeMultiplier={1.1}
        >
          {t('compare.tick')}
        </Text>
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
