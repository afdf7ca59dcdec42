import { vin } from '@sikka/contract/vin';
import { Button, Footer, ProgressBar, Text } from '../../../components/ui';
import { useOnline } from '../../../hooks/store';
import { useWords } from '../../../i18n/format';
import { getBlocker, isUploading, uploaded, type AdFile } from '../../../store/adEdit';
import { SaveNotice } from './SaveNotice';
import type { Editor } from './useEditor';

function UploadProgress({ files }: { files: AdFile[] }) {
  const { t } = useWords();
  const done = uploaded(files).length;
  const total = done + files.filter(isUploading).length;
  const label = t('sell.uploadedOf', { done, total });
  if (done === total) return null;
  return (
    <>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <ProgressBar label={label} fraction={done / total} />
    </>
  );
}

export function EditorFooter(editor: Editor) {
  const { edit, isDraft, step, form, stepProps, finishes, busy, advance } = editor;
  const { t } = useWords();
  const offline = !useOnline();
  const lacksVin = step.name === 'vin' && !vin.safeParse(form.getValues('vin')).success;
  const lastLabel = isDraft ? t('ad.actions.publish') : t('sell.saveChanges');

  return (
    <Footer>
      <SaveNotice {...editor} />
      <UploadProgress files={stepProps.files} />
      {finishes && offline && (
        <Text variant="caption" color="warning" align="center">
          {t('common.offline')}
        </Text>
      )}
      <Button
        label={finishes ? lastLabel : t('common.continue')}
        disabled={lacksVin || (finishes && (offline || !!getBlocker(edit)))}
        busy={busy}
        onPress={advance}
      />
    </Footer>
  );
}
