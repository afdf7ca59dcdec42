import { View } from 'react-native';
import type { VideoPlayerProps } from '../../../src/device/types';

const fill = { position: 'absolute', width: '100%', height: '100%', background: 'black' } as const;

export function VideoPlayer({ uri, label, onError, style }: VideoPlayerProps) {
  return (
    <View style={style}>
      <video
        src={uri}
        aria-label={label}
        onError={onError}
        style={fill}
        controls
        autoPlay
        playsInline
      />
    </View>
  );
}
