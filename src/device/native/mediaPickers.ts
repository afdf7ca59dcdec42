import { limits } from '@sikka/contract/limits';
import {
  type Asset,
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
} from 'react-native-image-picker';
import type { Files, LocalFile } from '../types';
import { mayUseCamera } from './cameraPermission';

type Kind = 'photo' | 'video';

const PICKER_OPTIONS = {
  photo: { mediaType: 'photo', maxWidth: limits.photoLongEdge, maxHeight: limits.photoLongEdge },
  // By default iOS transcodes HEVC before it returns, for minutes and with no progress.
  video: { mediaType: 'video', assetRepresentationMode: 'current' },
} as const;

function describe(kind: Kind, asset: Asset): LocalFile {
  if (!asset.uri || !asset.fileSize) {
    throw new Error(`The chosen ${kind} could not be read`);
  }
  return {
    kind,
    uri: asset.uri,
    name: asset.fileName ?? kind,
    mimeType: asset.type ?? 'application/octet-stream',
    bytes: asset.fileSize,
    width: asset.width,
    height: asset.height,
    durationS: asset.duration,
  };
}

function filesIn({ errorCode, errorMessage, assets = [] }: ImagePickerResponse, kind: Kind) {
  if (errorCode) {
    throw new Error(errorMessage ?? errorCode);
  }
  return assets.map(asset => describe(kind, asset));
}

async function pickFromLibrary(kind: Kind, limit: number) {
  const response = await launchImageLibrary({ ...PICKER_OPTIONS[kind], selectionLimit: limit });
  // Pickers before Android 13 ignore the limit.
  return filesIn(response, kind).slice(0, limit);
}

export const mediaPickers = {
  pickPhotos: limit => pickFromLibrary('photo', limit),

  pickVideo: async () => (await pickFromLibrary('video', 1))[0],

  async takePhoto() {
    // The picker never asks: without permission it fails on Android and shows black on iOS.
    if (!(await mayUseCamera())) {
      return 'refused';
    }
    return filesIn(await launchCamera(PICKER_OPTIONS.photo), 'photo')[0];
  },
} satisfies Partial<Files>;
