import type { AdKind } from '@sikka/contract/adFields';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { Column, Tap, Text } from '../../components/ui';
import { useStartSelling } from '../../hooks/useStartSelling';
import { useWords } from '../../i18n/format';
import { radius, space, themedStyles, useTheme } from '../../theme';

function Gradient() {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id="banner">
            <Stop offset={0} stopColor={colors.fill} />
            <Stop offset={1} stopColor={colors.fillEnd} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill="url(#banner)" />
      </Svg>
    </View>
  );
}

export function SellBanner({ kind }: { kind: AdKind }) {
  const { t } = useWords();
  const styles = useStyles();
  const title = t(`home.sell.${kind}`);
  const intro = t(`home.sellIntro.${kind}`);
  return (
    <Tap
      wide
      label={title}
      accessibilityHint={intro}
      onPress={useStartSelling(kind)}
      style={styles.banner}
    >
      <Gradient />
      <Column grow>
        <Text variant="title" color="onFill">
          {title}
        </Text>
        <Text variant="small" color="onFill">
          {intro}
        </Text>
      </Column>
      <View style={styles.start}>
        <Text variant="label" color="fill">
          {t('home.start')}
        </Text>
      </View>
    </Tap>
  );
}

const useStyles = themedStyles(colors => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.page,
    paddingVertical: space.lg,
    overflow: 'hidden',
    borderRadius: radius.banner,
    backgroundColor: colors.fill,
  },
  start: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.full,
    backgroundColor: colors.onFill,
  },
}));
