import type { Account } from '@sikka/contract/accounts';
import { useTransition } from 'react';
import { Avatar, Button, Column, Row } from '../../components/ui';
import { useAppDispatch } from '../../hooks/store';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { useWords } from '../../i18n/format';
import { fitForUpload, uploadMedia } from '../../services/uploadMedia';
import { updateProfile } from '../../store/accountActions';

export function AvatarEditor({ user }: { user: Account }) {
  const { t } = useWords();
  const { http, device } = useServices();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const [busy, whileBusy] = useTransition();

  async function change() {
    const { files } = device;
    const [picked] = await files.pickPhotos(1);
    if (!picked) return;
    const photo = await fitForUpload(files, picked, 'avatar');
    const { mediaKey } = await uploadMedia({ http, files }, photo, 'avatar');
    await dispatch(updateProfile({ avatarKey: mediaKey }));
  }

  return (
    <Column gap="md" align="center">
      <Avatar user={user} size={96} />
      <Row wrap justify="center">
        <Button
          small
          look="tinted"
          label={t(user.avatarUrl ? 'account.changePhoto' : 'account.addPhoto')}
          busy={busy}
          onPress={() => whileBusy(() => change().catch(toast.error))}
        />
        {!!user.avatarUrl && (
          <Button
            small
            look="quiet"
            label={t('account.removePhoto')}
            onPress={() => dispatch(updateProfile({ avatarKey: null })).catch(toast.error)}
          />
        )}
      </Row>
    </Column>
  );
}
