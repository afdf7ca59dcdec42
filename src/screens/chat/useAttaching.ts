import { limits } from '@sikka/contract/limits';
import { useState } from 'react';
import type { IconName, MenuItem } from '../../components/ui';
import type { LocalFile } from '../../device/types';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { hasCode } from '../../services/requestError';
import { fitForUpload } from '../../services/uploadMedia';
import { useChatWords } from './useChatWords';

const PHOTOS_AT_ONCE = 10;

type Picker = () => Promise<LocalFile[] | LocalFile | 'refused' | undefined>;

/** The attach menu's pickers. What they give is shrunk, copied and put in the outbox. */
export function useAttaching(conversationId: string) {
  const { t, size } = useChatWords();
  const { outbox, device } = useServices();
  const { files } = device;
  const toast = useToast();
  const [underWay, setUnderWay] = useState(0);
  const [compressedFraction, setCompressedFraction] = useState(0);
  const limit = { size: size(limits.chatFileBytes) };

  async function enqueue(picked: LocalFile) {
    setUnderWay(count => count + 1);
    try {
      const file = await files.keep(
        await fitForUpload(files, picked, 'chat', setCompressedFraction),
      );
      await outbox.add(conversationId, { kind: file.kind, file });
    } catch (error) {
      if (hasCode(error, 'fileTooLarge')) toast.show(t('chat.tooLarge', limit));
      else toast.error(error);
    }
    setCompressedFraction(0);
    setUnderWay(count => count - 1);
  }

  async function attachFrom(pick: Picker) {
    const picked = (await pick()) ?? [];
    if (picked === 'refused') return toast.show(t('chat.cameraRefused'));
    for (const file of [picked].flat()) await enqueue(file);
  }

  const source = (icon: IconName, label: string, pick: Picker, detail?: string): MenuItem => ({
    icon,
    label,
    detail,
    onPress: () => attachFrom(pick).catch(toast.error),
  });

  return {
    preparing: underWay > 0,
    compressedFraction,
    sources: [
      source('image-outline', t('chat.photos'), () => files.pickPhotos(PHOTOS_AT_ONCE)),
      source('camera-outline', t('chat.camera'), files.takePhoto),
      source('video-outline', t('chat.kinds.video'), files.pickVideo),
      source(
        'file-document-outline',
        t('chat.kinds.file'),
        files.pickDocument,
        t('chat.sizeLimit', limit),
      ),
    ],
  };
}
