import { type MouseEvent, useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import type { RenderItemInfo } from 'react-native-awesome-gallery';
import { ZoomGallery as PinchGallery } from '../../../src/device/portable/ZoomGallery';
import type { ZoomGalleryProps } from '../../../src/device/types';

const fill = { display: 'flex', flex: 1, overflow: 'hidden' } as const;
const frame = { ...fill, cursor: 'grab', touchAction: 'none' } as const;
const magnified = { ...fill, scale: '3', pointerEvents: 'none' } as const;

// The gallery's own photo takes its size from the load event, which carries none in a browser.
const renderPhoto = ({ item: uri, setImageDimensions }: RenderItemInfo<string>) => (
  <Image
    source={{ uri }}
    resizeMode="contain"
    style={StyleSheet.absoluteFill}
    onLoad={() => Image.getSize(uri, (width, height) => setImageDimensions({ width, height }))}
  />
);

function spotUnder({ currentTarget, clientX, clientY }: MouseEvent) {
  const { left, top } = currentTarget.getBoundingClientRect();
  return `${clientX - left}px ${clientY - top}px`;
}

/**
 * A mouse cannot pinch, and the gallery's own double tap never fires in a browser.
 * So here a double click magnifies the spot under the pointer.
 */
export function ZoomGallery(props: ZoomGalleryProps) {
  const [spot, setSpot] = useState<string>();

  return (
    <div
      style={frame}
      onDoubleClick={event => setSpot(spot ? undefined : spotUnder(event))}
      onPointerMove={event => spot && setSpot(spotUnder(event))}
    >
      <div style={spot ? { ...magnified, transformOrigin: spot } : fill}>
        <PinchGallery {...props} renderItem={renderPhoto} />
      </div>
    </div>
  );
}
