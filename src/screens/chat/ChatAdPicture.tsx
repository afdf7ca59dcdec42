import type { AdCard } from '@sikka/contract/ads';
import { AdThumbnail } from '../../components/ad/AdPicture';
import { Column, Icon } from '../../components/ui';
import { radius, themedStyles } from '../../theme';

/** The ad that a chat is about, or a blank of the same size once it is removed. */
export function ChatAdPicture({ ad, width }: { ad: AdCard | null; width: number }) {
  const styles = useStyles();
  if (ad) return <AdThumbnail ad={ad} width={width} />;
  return (
    <Column align="center" justify="center" style={[styles.blank, { width }]}>
      <Icon name="tag-off-outline" size={24} color="muted" />
    </Column>
  );
}

const useStyles = themedStyles(colors => ({
  blank: { aspectRatio: 4 / 3, borderRadius: radius.small, backgroundColor: colors.quiet },
}));
