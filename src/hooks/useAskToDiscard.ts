import { useConfirm } from '../components/ui/Confirm';
import { useWords } from '../i18n/format';

/** Asks whether what was typed may be lost, and gives the answer. */
export function useAskToDiscard() {
  const { t } = useWords();
  const confirm = useConfirm();
  return () =>
    confirm({ title: t('common.discardTitle'), action: t('common.discard'), destructive: true });
}
