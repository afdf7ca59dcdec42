import { useState } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { AdEditorLoader } from './editor/AdEditorLoader';

/** Writes a new ad, resumes a draft or edits a published ad. */
export function SellScreen({ route }: Pick<ScreenProps<'SellCar' | 'SellPlate'>, 'route'>) {
  // A new draft's id joins the route later, which is no reason to load it.
  const [{ id, editKey, defaults }] = useState(route.params ?? {});
  const kind = route.name === 'SellCar' ? 'car' : 'plate';
  return <AdEditorLoader id={id} kind={kind} editKey={editKey} defaults={defaults} />;
}
