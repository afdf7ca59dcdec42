import { publishProblems, type AdKind } from '@sikka/contract/adFields';
import type { Ad } from '@sikka/contract/ads';
import { identifierFieldNames, type AdValues } from '@sikka/contract/adValues';
import { filterFields } from '@sikka/contract/merge';
import { isCatalogueSpec } from '@sikka/contract/specs';
import { useEffect, useMemo, useState } from 'react';
import { useAppDispatch, useOnline } from '../../../hooks/store';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import {
  getFormValues,
  hasChanges,
  isUploading,
  needsSave,
  photosOf,
  uploaded,
} from '../../../store/adEdit';
import { syncEdit } from '../../../store/adEditActions';
import { readForm, type FieldName } from '../adForm';
import { useAutofill } from '../car/useAutofill';
import type { DraftQueue } from './draftQueue';
import type { Step, StepProps } from './step';
import { firstAtFault, getSteps } from './steps';
import { useAdEdit } from './useAdEdit';
import { useEditorForm } from './useEditorForm';
import { useFinish } from './useFinish';

export interface EditorOptions {
  kind: AdKind;
  /** Undefined for a new ad, and for a stored edit that has its own baseline. */
  opened: Ad | undefined;
  /** The key of a stored edit to resume. */
  editKey?: string;
  queue?: DraftQueue;
  /** The values that a new ad starts with. */
  defaults?: AdValues;
}

export type Editor = ReturnType<typeof useEditor>;

/** Where the seller is in an ad, and what each button does there. */
export function useEditor({ kind, opened, editKey, queue, defaults }: EditorOptions) {
  const dispatch = useAppDispatch();
  const online = useOnline();
  const { key, edit, wasOpenedAsDraft } = useAdEdit(kind, opened, editKey, defaults);
  const form = useEditorForm(key, edit);
  const autofill = useAutofill(form);
  const { finish, activeAction, isFinished } = useFinish(key, queue?.onPublished);

  const { baseline, files } = edit;
  // The draft's layout stays until Publish has navigated away.
  const isDraft = edit.isDraft || activeAction === 'publish';
  const steps = getSteps(kind, {
    withPreview: isDraft && !queue,
    isSold: baseline?.status === 'sold',
  });
  const { fields, problems } = useMemo(() => readForm(kind, getFormValues(edit)), [kind, edit]);
  const uploading = files.some(isUploading);
  const mediaProblem = files.some(file => file.error)
    ? 'uploadFailed'
    : publishProblems({ kind }, photosOf(files).length).mediaKeys;

  const [selectedIndex, setIndex] = useState(() => {
    const undone = firstAtFault(steps, problems, !!mediaProblem || uploading);
    return undone < 0 ? steps.length - 1 : undone;
  });
  // There are fewer steps once a reload shows that the ad was published or sold.
  const index = Math.min(selectedIndex, steps.length - 1);
  const step = steps[index] as Step;
  /** Set anew each time that the seller is stopped, so that the page scrolls to the field. */
  const [fault, setFault] = useState<{ field?: FieldName }>();
  const [finishAsked, setFinishAsked] = useState(false);

  useLeaveGuard(!isDraft && !isFinished && hasChanges(edit));

  function goTo(next: number) {
    if (isDraft && online && needsSave(edit)) void dispatch(syncEdit(key));
    setFinishAsked(false);
    setFault(undefined);
    setIndex(next);
  }

  function pointOut(at: number) {
    const names = steps[at]?.fields ?? [];
    goTo(at);
    void form.trigger(names).then(() => setFault({ field: names.find(name => name in problems) }));
  }

  const atFault = firstAtFault(steps, problems, !!mediaProblem);
  // An imported draft usually lacks only photos, so a queue publishes without the later steps.
  const areLaterStepsComplete = firstAtFault(steps.slice(index + 1), problems, !!mediaProblem) < 0;
  const finishes = !isDraft || (queue ? areLaterStepsComplete : index === steps.length - 1);

  function advance() {
    if (finishes) setFinishAsked(true);
    else if (step.fields.some(name => name in problems)) pointOut(index);
    else goTo(index + 1);
  }

  function finishOnceUploaded() {
    if (!finishAsked || (uploading && online && atFault < 0)) return;
    setFinishAsked(false);
    if (atFault >= 0) pointOut(atFault);
    else if (online) void finish(isDraft ? 'publish' : 'save');
  }
  useEffect(() => finishOnceUploaded());

  const duplicate =
    !!baseline?.duplicate && !identifierFieldNames[kind].some(name => name in edit.changes);
  // The form has null for a derived field, which must not hide the catalogue's value.
  const statedFields = filterFields(
    fields,
    name => fields[name] !== null || !isCatalogueSpec(name),
  );
  const stepProps: StepProps = {
    kind,
    editKey: key,
    ad: baseline && ({ ...baseline, ...statedFields, duplicate, media: uploaded(files) } as Ad),
    files,
    mediaProblem: fault && mediaProblem,
    autofill,
  };
  const busy = finishAsked || !!activeAction;

  return {
    editKey: key,
    edit,
    isDraft,
    wasOpenedAsDraft,
    steps,
    step,
    index,
    form,
    fault,
    stepProps,
    finishes,
    busy,
    goTo,
    advance,
  };
}
