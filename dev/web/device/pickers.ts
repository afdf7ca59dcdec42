import type { MediaKind } from '@sikka/contract/media';
import type { Files, LocalFile } from '../../../src/device/types';

type InputOptions = Partial<Pick<HTMLInputElement, 'accept' | 'multiple' | 'capture'>>;
type Measures = Pick<LocalFile, 'width' | 'height' | 'durationS'>;

async function chooseFiles(options: InputOptions): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), options);
  input.type = 'file';
  input.hidden = true;
  // An input outside the page can be collected while its dialog is still open.
  document.body.append(input);
  await new Promise(closed => {
    input.addEventListener('change', closed);
    input.addEventListener('cancel', closed);
    input.click();
  });
  input.remove();
  return Array.from(input.files ?? []);
}

const measureVideo = (uri: string) =>
  new Promise<Measures>(resolve => {
    const video = document.createElement('video');
    video.preload = 'metadata';
    video.onloadedmetadata = () =>
      resolve({
        width: video.videoWidth,
        height: video.videoHeight,
        durationS: Number.isFinite(video.duration) ? video.duration : undefined,
      });
    // A browser lacks some codecs that phones record in. The server still measures the video.
    video.onerror = () => resolve({});
    video.src = uri;
  });

async function describe(kind: MediaKind, file: File): Promise<LocalFile> {
  const uri = URL.createObjectURL(file);
  return {
    kind,
    uri,
    name: file.name,
    mimeType: file.type || 'application/octet-stream',
    bytes: file.size,
    ...(kind === 'video' && (await measureVideo(uri))),
  };
}

async function pickOne(kind: MediaKind, options: InputOptions = {}) {
  const [file] = await chooseFiles(options);
  return file && describe(kind, file);
}

export const pickers = {
  async pickPhotos(limit) {
    const chosen = await chooseFiles({ accept: 'image/*', multiple: limit > 1 });
    return Promise.all(chosen.slice(0, limit).map(file => describe('photo', file)));
  },
  async pickPhotoFiles() {
    const chosen = await chooseFiles({ accept: 'image/*', multiple: true });
    return Promise.all(chosen.map(file => describe('photo', file)));
  },
  takePhoto: () => pickOne('photo', { accept: 'image/*', capture: 'environment' }),
  pickVideo: () => pickOne('video', { accept: 'video/*' }),
  pickDocument: () => pickOne('file'),
} satisfies Partial<Files>;
