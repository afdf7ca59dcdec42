import { useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/ui';
import { useDevice } from '../../../hooks/useServices';
import type { AdFile } from '../../../store/adEdit';
import { radius, themedStyles } from '../../../theme';

/** Shows the phone's copy of a photo until the server's is there. */
export function FileThumbnail({ file: { kind, kept, media, error } }: { file: AdFile }) {
  const { files } = useDevice();
  const [localUri, setLocalUri] = useState<string>();

  useEffect(() => {
    if (kept?.kind !== 'photo') return;
    // A copy that has gone fails its upload too, and the row says so.
    files.reopen(kept).then(
      ({ uri }) => setLocalUri(uri),
      () => {},
    );
  }, [files, kept]);

  const icon = kind === 'video' ? 'play-circle-outline' : 'image-outline';
  return (
    <View style={useStyles().frame}>
      <Icon name={error ? 'alert-circle-outline' : icon} size={26} color="muted" />
      {[localUri, media?.cardUrl].map(
        uri =>
          uri && (
            <Image
              key={uri}
              source={{ uri }}
              resizeMethod="resize"
              style={StyleSheet.absoluteFill}
            />
          ),
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 80,
    height: 60,
    overflow: 'hidden',
    borderRadius: radius.small,
    backgroundColor: colors.quiet,
  },
}));
