import { ATTACHMENTS_AT_ONCE, type Message } from '@sikka/contract/chat';
import { useCallback, useState, useTransition } from 'react';
import { useAppStore } from '../../hooks/store';
import { useDevice } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { useWords } from '../../i18n/format';
import { chatApi } from '../../store/api/chat';
import { selectThread } from '../../store/chats';

/** The photos that the gallery swipes through: those nearest to the one that was tapped. */
const photosAround = (seq: number, thread: Message[]) =>
  thread
    .filter(message => message.media?.kind === 'photo')
    .map(message => message.seq)
    .sort((a, b) => Math.abs(a - seq) - Math.abs(b - seq))
    .slice(0, ATTACHMENTS_AT_ONCE);

/** Opens an attachment through a newly signed address, however long its chat has been on screen. */
export function useOpening({ conversationId: id, seq, kind }: Message) {
  const { t } = useWords();
  const { files } = useDevice();
  const store = useAppStore();
  const toast = useToast();
  const [renewAttachments] = chatApi.useRenewAttachmentsMutation();
  const [viewing, setViewing] = useState<{ url: string; urls: string[] }>();
  const [busy, whileBusy] = useTransition();

  async function open() {
    const thread = () => selectThread(store.getState(), id);
    const seqs = kind === 'photo' ? photosAround(seq, thread()) : [seq];
    // If this fails the old addresses stay, and the phone may have their files cached.
    await renewAttachments({ id, seqs });
    const messages = thread().filter(message => seqs.includes(message.seq));
    const tapped = messages.find(message => message.seq === seq)?.media;
    if (!tapped) return;

    const { url, fileName } = tapped;
    if (fileName) {
      await files.save({ url, name: fileName }).catch(() => toast.show(t('chat.downloadFailed')));
    } else setViewing({ url, urls: messages.flatMap(message => message.media?.url ?? []) });
  }

  return {
    busy,
    viewing,
    open: () => !busy && whileBusy(open),
    close: () => setViewing(undefined),
    renew: useCallback(() => renewAttachments({ id, seqs: [seq] }), [renewAttachments, id, seq]),
  };
}
