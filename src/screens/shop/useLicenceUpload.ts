import { useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { useWords } from '../../i18n/format';
import { fitForUpload, uploadMedia } from '../../services/uploadMedia';
import { shopsApi } from '../../store/api/shops';

type Source = 'photo' | 'document';

export function useLicenceUpload() {
  const { t } = useWords();
  const { http, device } = useServices();
  const toast = useToast();
  const [submitLicence] = shopsApi.useSubmitLicenceMutation();
  const [pendingSource, setPendingSource] = useState<Source>();

  async function submitPickedFile(source: Source) {
    const { files } = device;
    const picked = source === 'photo' ? (await files.pickPhotos(1))[0] : await files.pickDocument();
    if (!picked) return;
    const file = await fitForUpload(files, picked, 'licence');
    const { mediaKey } = await uploadMedia({ http, files }, file, 'licence');
    await submitLicence({ mediaKey }).unwrap();
    toast.show(t('licence.sent'));
  }

  async function uploadLicence(source: Source) {
    setPendingSource(source);
    await submitPickedFile(source).catch(toast.error);
    setPendingSource(undefined);
  }

  return { pendingSource, uploadLicence };
}
