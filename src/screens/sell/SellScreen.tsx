import { useState } from 'react';
import { useAppStore } from '../../hooks/store';
import type { ScreenProps } from '../../navigation/routes';
import { AdEditorLoader } from './editor/AdEditorLoader';

/** Writes a new ad, resumes a draft or edits a published ad. */
export function SellScreen({ route }: Pick<ScreenProps<'SellCar' | 'SellPlate'>, 'route'>) {
  const { getState } = useAppStore();
  const { id, editKey } = route.params ?? {};
  // A new draft's id joins the route later, which is no reason to load it.
  const [initialId] = useState(() => id ?? getState().adEdits.edits[editKey ?? '']?.adId);
  const kind = route.name === 'SellCar' ? 'car' : 'plate';
  return <AdEditorLoader id={initialId} kind={kind} editKey={editKey} />;
}
