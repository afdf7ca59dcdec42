import { useState } from 'react';
import { Image, type LayoutRectangle, StyleSheet, View } from 'react-native';
import Gallery, { type RenderItemInfo } from 'react-native-awesome-gallery';
import type { ZoomGalleryProps } from '../types';

// The gallery's own photo takes its size from the load event, which carries none in a browser.
const renderPhoto = ({ item: uri, setImageDimensions }: RenderItemInfo<string>) => (
  <Image
    source={{ uri }}
    resizeMode="contain"
    style={StyleSheet.absoluteFill}
    onLoad={() => Image.getSize(uri, (width, height) => setImageDimensions({ width, height }))}
    accessibilityIgnoresInvertColors
  />
);

export function ZoomGallery({ uris, initialIndex, onIndexChange, onClose }: ZoomGalleryProps) {
  const [frame, setFrame] = useState<LayoutRectangle>();

  return (
    <View style={styles.frame} onLayout={event => setFrame(event.nativeEvent.layout)}>
      {frame && (
        <Gallery
          data={uris}
          renderItem={renderPhoto}
          initialIndex={initialIndex}
          onIndexChange={onIndexChange}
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
