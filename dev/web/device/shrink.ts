import { JPEG_QUALITY, uploadSize, withExtension } from '../../../src/device/portable/shrinking';
import type { Files, LocalFile } from '../../../src/device/types';
import { contentsOf } from './fileStore';

async function shrinkPhoto(photo: LocalFile): Promise<LocalFile> {
  const upright = await createImageBitmap(await contentsOf(photo));
  const { width, height } = uploadSize(upright);
  const canvas = new OffscreenCanvas(width, height);
  const pen = canvas.getContext('2d')!;
  // JPEG has no transparency, and would turn it black.
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, width, height);
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(upright, 0, 0, width, height);
  upright.close();

  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return {
    kind: 'photo',
    uri: URL.createObjectURL(jpeg),
    name: withExtension(photo.name, 'jpg'),
    mimeType: jpeg.type,
    bytes: jpeg.size,
    width,
    height,
  };
}

/** Videos go as they are: only the phones compress them. */
export const shrink: Files['shrink'] = async file =>
  file.kind === 'photo' ? shrinkPhoto(file) : file;
