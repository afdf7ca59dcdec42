import type { Account } from '@sikka/contract/accounts';
import type { Media } from '@sikka/contract/media';
import { useState, useTransition } from 'react';
import { Avatar, Button, Column, Row } from '../../components/ui';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { useWords } from '../../i18n/format';
import { fitForUpload, uploadMedia } from '../../services/uploadMedia';

/** An unsaved change to the avatar: an upload, null to remove it, or undefined to keep it. */
export function useAvatarChange() {
  const { http, device } = useServices();
  const toast = useToast();
  const [change, setChange] = useState<Media | null>();
  const [isUploading, startUploading] = useTransition();

  async function uploadPhoto() {
    const { files } = device;
    const [picked] = await files.pickPhotos(1);
    if (!picked) return;
    const photo = await fitForUpload(files, picked, 'avatar');
    setChange(await uploadMedia({ http, files }, photo, 'avatar'));
  }

  const pickPhoto = () => startUploading(() => uploadPhoto().catch(toast.error));
  return { change, setChange, isUploading, pickPhoto };
}

type Props = ReturnType<typeof useAvatarChange> & { user: Account };

export function AvatarEditor({ user, change, setChange, isUploading, pickPhoto }: Props) {
  const { t } = useWords();
  const avatarUrl = change === undefined ? user.avatarUrl : (change?.cardUrl ?? null);

  return (
    <Column gap="md" align="center">
      <Avatar user={{ ...user, avatarUrl }} size={96} />
      <Row wrap justify="center">
        <Button
          small
          look="tinted"
          label={t(avatarUrl ? 'account.changePhoto' : 'account.addPhoto')}
          busy={isUploading}
          onPress={pickPhoto}
        />
        {!!avatarUrl && (
          <Button
            small
            look="quiet"
            label={t('account.removePhoto')}
            onPress={() => setChange(user.avatarUrl ? null : undefined)}
          />
        )}
      </Row>
    </Column>
  );
}
