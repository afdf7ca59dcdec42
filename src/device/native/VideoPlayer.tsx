import Video from 'react-native-video';
import type { VideoPlayerProps } from '../types';

export function VideoPlayer({ uri, label, onError, style }: VideoPlayerProps) {
  return (
    <Video
      source={{ uri }}
      controls
      resizeMode="contain"
      // A buyer who opens a car's video wants to hear the engine.
      ignoreSilentSwitch="ignore"
      onError={onError}
      accessibilityLabel={label}
      style={style}
    />
  );
}
