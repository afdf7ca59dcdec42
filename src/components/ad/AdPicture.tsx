import type { AdCard } from '@sikka/contract/ads';
import type { PropsWithChildren } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, themedStyles } from '../../theme';
import { Icon } from '../ui';
import { Plate } from './Plate';

interface Props {
  ad: AdCard;
  /** Gives the picture its size. */
  style: StyleProp<ViewStyle>;
}

function Subject({ ad }: { ad: AdCard }) {
  const styles = useStyles();
  if (ad.kind === 'plate') {
    return (
      <View style={styles.plate}>
        <Plate plate={ad} />
      </View>
    );
  }
  if (!ad.cover) return <Icon name="car-side" size={32} color="muted" />;
  const { url, tint } = ad.cover;
  // The key keeps a recycled row from showing the last car's photo while this one loads.
  return (
    <Image
      key={url}
      source={{ uri: url }}
      style={[StyleSheet.absoluteFill, { backgroundColor: tint }]}
    />
  );
}

/** A car's cover photo or a drawn plate. Its children lie on top. */
export const AdPicture = ({ ad, style, children }: PropsWithChildren<Props>) => (
  <View style={[useStyles().frame, style]}>
    <Subject ad={ad} />
    {children}
  </View>
);

export const AdThumbnail = ({ ad, width = 72 }: { ad: AdCard; width?: number }) => (
  <AdPicture ad={ad} style={{ width, height: width * 0.75, borderRadius: radius.small }} />
);

const useStyles = themedStyles(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.quiet,
  },
  plate: { width: '90%' },
}));
