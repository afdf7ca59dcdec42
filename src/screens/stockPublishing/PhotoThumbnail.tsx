import { Image } from 'react-native';
import { radius, themedStyles } from '../../theme';

export const THUMBNAIL_WIDTH = 64;

export const PhotoThumbnail = ({ uri }: { uri?: string }) => (
  <Image source={{ uri }} resizeMethod="resize" style={useStyles().image} />
);

const useStyles = themedStyles(colors => ({
  image: {
    width: THUMBNAIL_WIDTH,
    height: (THUMBNAIL_WIDTH * 3) / 4,
    borderRadius: radius.small,
    backgroundColor: colors.quiet,
  },
}));
