import { getLoanLabel, specLabels } from '@sikka/contract/specLabels';
import { vocabulary, type Choice, type Topic } from '@sikka/contract/vocabulary';
import { useState } from 'react';
import { ConflictSheet, type Conflict } from '../../../components/ConflictSheet';
import { Button, Notice, Row } from '../../../components/ui';
import { useAppDispatch } from '../../../hooks/store';
import { useWords } from '../../../i18n/format';
import { getBaselineFields, type AdEdit, type EditFields } from '../../../store/adEdit';
import { normalizeChanges } from '../../../store/adEditRebase';
import { adEdits } from '../../../store/adEdits';

function useConflictRows(edit: AdEdit) {
  const { t, format } = useWords();
  const local: EditFields = normalizeChanges(edit);
  const remote = getBaselineFields(edit);
  const fieldLabels: Record<string, string> = specLabels[format.language];
  /** The fields whose values cannot be shown as text. */
  const opaqueFieldLabels: Record<string, string> = {
    mediaKeys: t('sell.photoOrder'),
    generationId: t('specs.generation'),
    trimId: t('specs.trimName'),
  };

  function formatValue(name: string, value: unknown) {
    if (value === null || value === '') return t('specs.notStated');
    if (name in vocabulary) {
      const choices = [value].flat() as Choice<Topic>[];
      return choices.map(choice => format.label(name as Topic, choice)).join(', ');
    }
    if (typeof value === 'number' && name.endsWith('Aed')) return format.aed(value);
    if (typeof value === 'number' && name === 'mileageKm') return format.km(value);
    if (name === 'hasLoan') return getLoanLabel(value === true, format.language);
    return String(value);
  }

  return edit.conflicts.flatMap((name): Conflict[] => {
    if (name === 'trimId' && edit.conflicts.includes('trimName')) return [];
    const opaqueLabel = opaqueFieldLabels[name];
    if (opaqueLabel) return [{ label: opaqueLabel }];
    const values = {
      local: formatValue(name, local[name]),
      remote: formatValue(name, remote[name]),
    };
    return [{ label: fieldLabels[name] ?? t('sell.steps.specs'), values }];
  });
}

/** Opens the conflict sheet, and reopens it after the seller has dismissed it. */
export function ConflictNotice({ editKey, edit }: { editKey: string; edit: AdEdit }) {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const conflicts = useConflictRows(edit);
  const [isSheetOpen, setIsSheetOpen] = useState(true);

  return (
    <Notice tone="warning" title={t('conflict.title')} text={t('conflict.notice')}>
      <Row>
        <Button
          small
          look="plain"
          label={t('common.choose')}
          onPress={() => setIsSheetOpen(true)}
        />
      </Row>
      {isSheetOpen && (
        <ConflictSheet
          conflicts={conflicts}
          onResolve={winner => dispatch(adEdits.conflictsResolved({ key: editKey, winner }))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Notice>
  );
}
