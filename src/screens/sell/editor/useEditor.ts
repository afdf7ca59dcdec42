import type { AdKind } from '@sikka/contract/adFields';
import type { Ad } from '@sikka/contract/ads';
import { useEffect, useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useOnline } from '../../../hooks/store';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { isUploading, uploaded, type AdValues } from '../../../store/adEdit';
import { readForm, resolverFor, startingValues, type FieldName } from '../adForm';
import { useVinLookup } from '../car/useVinLookup';
import type { DraftQueue } from './draftQueue';
import type { Step, StepProps } from './step';
import { firstAtFault, stepsOf } from './steps';
import { useAdEdit } from './useAdEdit';
import { useFinish } from './useFinish';
import { usePersistForm } from './usePersistForm';
import { useRestoredEdit } from './useRestoredEdit';
import { useSaving } from './useSaving';

/** The fields that say which car or plate is for sale. */
const IDENTITY: FieldName[] = ['vin', 'emirate', 'code', 'number'];

const identityOf = (values: AdValues) => IDENTITY.map(name => values[name]).join();

function useEditorForm(kind: AdKind, opened: Ad | undefined, restoredValues: AdValues | undefined) {
  const [openedFields] = useState(() => readForm(kind, startingValues(kind, opened)).fields);
  const form = useForm({
    resolver: resolverFor(kind),
    defaultValues: { ...startingValues(kind, opened), ...restoredValues },
    mode: 'onTouched',
  });
  const values = useWatch({ control: form.control });

  // A chip never blurs, so its error would otherwise outlast the choice that mends it.
  useEffect(
    () =>
      form.watch((_values, { name }) => {
        if (name && form.getFieldState(name).invalid) void form.trigger(name);
      }).unsubscribe,
    [form],
  );

  return { form, values, openedFields, ...useMemo(() => readForm(kind, values), [kind, values]) };
}

export interface EditorOptions {
  kind: AdKind;
  /** Undefined until the ad exists on the server. */
  opened: Ad | undefined;
  /** Resumes a draft that exists only on this phone. */
  editKey?: string;
  queue?: DraftQueue;
}

export type Editor = ReturnType<typeof useEditor>;

/** Where the seller is in an ad, and what each button does there. */
export function useEditor({ kind, opened, editKey, queue }: EditorOptions) {
  const isDraft = !opened || opened.status === 'draft';
  const steps = stepsOf(kind, isDraft && !queue);
  const online = useOnline();
  const { key, restoredValues } = useRestoredEdit(opened, editKey);
  const { form, values, openedFields, fields, problems, hasMistakes } = useEditorForm(
    kind,
    opened,
    restoredValues,
  );
  const vinLookup = useVinLookup(form);
  const { files, filesChanged, mediaProblem } = useAdEdit(key, kind, opened);
  const identified = !IDENTITY.some(name => name in problems);
  const saving = useSaving(
    key,
    { ad: opened, fields: openedFields },
    fields,
    isDraft && identified,
  );
  const { finish, sending, finished } = useFinish(isDraft, saving.save, queue?.onPublished);
  const uploading = files.some(isUploading);

  const [index, setIndex] = useState(() => {
    const undone = firstAtFault(steps, problems, !!mediaProblem || uploading);
    return undone < 0 ? steps.length - 1 : undone;
  });
  const step = steps[index] as Step;
  /** Set anew each time that the seller is stopped, so that the page scrolls to the field. */
  const [fault, setFault] = useState<{ field?: FieldName }>();
  const [finishAsked, setFinishAsked] = useState(false);

  usePersistForm(key, { kind, values, fields, savedFields: saving.saved.fields });
  useLeaveGuard(!isDraft && !finished && (saving.unsaved || hasMistakes || filesChanged));

  function goTo(next: number) {
    if (isDraft && saving.unsaved && online) void saving.save();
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
    else if (online) void finish();
  }
  useEffect(() => finishOnceUploaded());

  const { ad } = saving.saved;
  const duplicate = !!ad?.duplicate && identityOf(ad) === identityOf(fields);
  const stepProps: StepProps = {
    kind,
    editKey: key,
    ad: ad && ({ ...ad, ...fields, duplicate, media: uploaded(files) } as Ad),
    files,
    mediaProblem: fault && mediaProblem,
    vinLookup,
  };
  const busy = finishAsked || sending || finished;

  return {
    isDraft,
    steps,
    step,
    index,
    form,
    fault,
    saving,
    stepProps,
    finishes,
    busy,
    goTo,
    advance,
  };
}
