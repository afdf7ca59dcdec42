import { useEffect, useState } from 'react';
import { Animated, View } from 'react-native';
import { useWords } from '../../i18n/format';
import { radius, space, themedStyles } from '../../theme';
import { animateTo } from './motion';

interface Props {
  /** The height of each block, to match what is coming. */
  heights: number[];
  /** Adds the page margins, where nothing around it has. */
  inset?: boolean;
}

export function Skeleton({ heights, inset }: Props) {
  const { t } = useWords();
  const styles = useStyles();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    const pulse = Animated.loop(
      Animated.sequence([animateTo(opacity, 0.45, 700), animateTo(opacity, 1, 700)]),
    );
    pulse.start();
    return () => pulse.stop();
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.blocks, inset && styles.inset, { opacity }]}
    >
      {heights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </Animated.View>
  );
}

const useStyles = themedStyles(colors => ({
  blocks: { gap: space.md },
  inset: { paddingHorizontal: space.page },
  block: { borderRadius: radius.card, backgroundColor: colors.border },
}));
