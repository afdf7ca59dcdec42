import { useState } from 'react';
import type { LocalFile } from '../../../device/types';
import { useAppDispatch } from '../../../hooks/store';
import { useDevice } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import { useWords } from '../../../i18n/format';
import { isTooLongForAd } from '../../../services/uploadMedia';
import { addFiles } from '../../../store/adEditActions';

type Kind = 'photo' | 'video';

/** Adds picked files to an ad edit. A picker can take seconds to export them after it closes. */
export function useMediaPickers(editKey: string) {
  const { t } = useWords();
  const { files } = useDevice();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const [pendingKind, setPendingKind] = useState<Kind>();

  async function addPickedFiles(kind: Kind, picking: Promise<LocalFile[]>) {
    setPendingKind(kind);
    try {
      await dispatch(addFiles(editKey, await picking));
    } catch {
      toast.show(t('sell.pickFailed'));
    }
    setPendingKind(undefined);
  }

  async function capturePhoto() {
    const photo = await files.takePhoto();
    if (photo !== 'refused') return photo ? [photo] : [];
    toast.show(t('sell.cameraRefused'));
    return [];
  }

  async function pickVideoWithinLimit() {
    const video = await files.pickVideo();
    if (!video) return [];
    if (!isTooLongForAd(video)) return [video];
    toast.error({ code: 'videoTooLong' });
    // Frees the picker's copy, which can be gigabytes.
    await files.discard(await files.keep(video));
    return [];
  }

  return {
    pendingKind,
    addPhotos: (limit: number) => addPickedFiles('photo', files.pickPhotos(limit)),
    takePhoto: () => addPickedFiles('photo', capturePhoto()),
    addVideo: () => addPickedFiles('video', pickVideoWithinLimit()),
  };
}
