import type { AdKind } from '@sikka/contract/adFields';
import type { Ad } from '@sikka/contract/ads';
import type { ComponentType } from 'react';
import type { AdFile } from '../../../store/adEdit';
import type { FieldName } from '../adForm';
import type { Autofill } from '../car/useAutofill';

export type StepName = 'vin' | 'specs' | 'photos' | 'plate' | 'price' | 'preview';

export interface StepProps {
  kind: AdKind;
  editKey: string;
  /** The ad as last saved, with the form's sound values on top. Unset before the first save. */
  ad: Ad | undefined;
  files: AdFile[];
  /** Why the photos held up Publish, until it is put right. */
  mediaProblem: string | undefined;
  autofill: Autofill;
}

export interface Step {
  name: StepName;
  /** In their order on the screen. */
  fields: FieldName[];
  Content: ComponentType<StepProps>;
}
