import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Video } from 'react-native-compressor';
import { JPEG_QUALITY, uploadSize, withExtension } from '../portable/shrinking';
import type { Files, LocalFile } from '../types';

const VIDEO_LONG_EDGE = 1280;

async function resizePhoto(photo: LocalFile): Promise<LocalFile> {
  const editor = ImageManipulator.manipulate(photo.uri);
  // Measured after loading, because a picker may report a sideways photo's size unturned.
  const upright = await editor.renderAsync();
  const resized = await editor.resize(uploadSize(upright)).renderAsync();
  const { uri, width, height } = await resized.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
  });
  // Twenty decoded photos would fill a phone's memory before the garbage collector noticed.
  [editor, upright, resized].forEach(held => held.release());

  const name = withExtension(photo.name, 'jpg');
  return {
    kind: 'photo',
    uri,
    name,
    mimeType: 'image/jpeg',
    bytes: new File(uri).size,
    width,
    height,
  };
}

const compressVideo: Files['shrink'] = async (video, onProgress) => {
  const uri = await Video.compress(
    video.uri,
    { maxSize: VIDEO_LONG_EDGE, progressDivider: 5 },
    onProgress,
  );
  const bytes = new File(uri).size;
  if (bytes >= video.bytes) {
    return video;
  }
  const name = withExtension(video.name, 'mp4');
  return { kind: 'video', uri, name, mimeType: 'video/mp4', bytes, durationS: video.durationS };
};

export const shrink: Files['shrink'] = async (file, onProgress) => {
  switch (file.kind) {
    case 'photo':
      return resizePhoto(file);
    case 'video':
      return compressVideo(file, onProgress);
    case 'file':
      return file;
  }
};
