import type { Message } from '@sikka/contract/chat';
import type { Media } from '@sikka/contract/media';
import { useEffect, useState } from 'react';
import { PhotoViewer, VideoViewer } from '../../components/MediaViewer';
import type { KeptFile } from '../../device/types';
import { useDevice } from '../../hooks/useServices';
import { AttachmentBubble } from './AttachmentBubble';
import type { BubbleProps } from './Bubble';
import { useOpening } from './useOpening';

/** Shown from the phone's own copy. */
export function UnsentAttachment({ file, ...bubble }: BubbleProps & { file: KeptFile }) {
  const { files } = useDevice();
  const [cardUrl, setCardUrl] = useState<string>();

  useEffect(() => {
    if (file.kind !== 'photo') return;
    // A copy that has gone is reported when its message fails.
    files.reopen(file).then(
      ({ uri }) => setCardUrl(uri),
      () => {},
    );
  }, [files, file]);

  return <AttachmentBubble {...bubble} media={{ ...file, fileName: file.name, cardUrl }} />;
}

export function SentAttachment({
  media,
  ...bubble
}: BubbleProps & { entry: Message; media: Media }) {
  const { open, busy, renew, viewing, close } = useOpening(bubble.entry);
  return (
    <>
      <AttachmentBubble {...bubble} media={media} busy={busy} onPress={open} onExpired={renew} />
      {viewing && media.kind === 'photo' && (
        <PhotoViewer
          uris={viewing.urls}
          first={viewing.urls.indexOf(viewing.url)}
          onClose={close}
        />
      )}
      {viewing && media.kind === 'video' && <VideoViewer uri={viewing.url} onClose={close} />}
    </>
  );
}
