import { useState, type ComponentProps } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import Gallery from 'react-native-awesome-gallery';
import type { ZoomGalleryProps } from '../types';

type Props = ZoomGalleryProps & Pick<ComponentProps<typeof Gallery<string>>, 'renderItem'>;

export function ZoomGallery({ uris, onClose, ...galleryProps }: Props) {
  const [frame, setFrame] = useState<LayoutRectangle>();

  return (
    <View
      accessibilityIgnoresInvertColors
      style={styles.frame}
      onLayout={event => setFrame(event.nativeEvent.layout)}
    >
      {frame && (
        <Gallery
          {...galleryProps}
          data={uris}
          onSwipeToClose={onClose}
          containerDimensions={{ width: frame.width, height: frame.height }}
          numToRender={3}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
});
