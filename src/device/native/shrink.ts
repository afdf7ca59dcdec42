import { File } from 'expo-file-system';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import pLimit from 'p-limit';
import { Video } from 'react-native-compressor';
import { JPEG_QUALITY, uploadSize, withExtension } from '../portable/shrinking';
import type { Files, LocalFile } from '../types';
import { deleteUnlessKept } from './fileStore';

const VIDEO_LONG_EDGE = 1280;

// A 50-megapixel photo that the picker did not downscale decodes to 200 MB.
const runSerially = pLimit(1);

async function saveResizedJpeg(uri: string) {
  const context = ImageManipulator.manipulate(uri);
  let upright: ImageRef | undefined;
  let resized: ImageRef | undefined;
  try {
    // Measured after decoding, because a picker may report the size before EXIF rotation.
    upright = await context.renderAsync();
    resized = await context.resize(uploadSize(upright)).renderAsync();
    return await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  } finally {
    // The garbage collector would free these bitmaps too late.
    context.release();
    upright?.release();
    resized?.release();
  }
}

async function resizePhoto(photo: LocalFile): Promise<LocalFile> {
  const { uri, width, height } = await runSerially(saveResizedJpeg, photo.uri);
  const name = withExtension(photo.name, 'jpg');
  const bytes = new File(uri).size;
  return { kind: 'photo', uri, name, mimeType: 'image/jpeg', bytes, width, height };
}

/** Never returns the original, even if it is smaller: it may be HEVC, which the server refuses. */
const compressVideo: Files['shrink'] = async (video, onProgress) => {
  const options = { maxSize: VIDEO_LONG_EDGE, progressDivider: 5 };
  const uri = await Video.compress(video.uri, options, onProgress);
  // On iOS a failed export, as when the app enters the background, resolves with the input.
  if (uri === video.uri) {
    throw new Error(`Video.compress failed to export ${video.uri}`);
  }
  const name = withExtension(video.name, 'mp4');
  const bytes = new File(uri).size;
  return { kind: 'video', uri, name, mimeType: 'video/mp4', bytes, durationS: video.durationS };
};

export const shrink: Files['shrink'] = async (file, onProgress) => {
  if (file.kind === 'file') {
    return file;
  }
  try {
    return await (file.kind === 'photo' ? resizePhoto(file) : compressVideo(file, onProgress));
  } finally {
    deleteUnlessKept(file);
  }
};
