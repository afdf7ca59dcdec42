import type { Named } from '@sikka/contract/catalogue';
import { useState } from 'react';
import { PickerSheet, SelectField, useFormField } from '../../../components/ui';
import { useMakes } from '../../../hooks/useMakes';
import { useWords } from '../../../i18n/format';
import { setFields, useAdForm } from '../adForm';
import { Anchor } from '../editor/StepPage';
import { resuggest } from './suggestions';

interface Props {
  name: 'makeName' | 'modelName';
  known: Named[];
  onChange(name: string): void;
}

function NamePicker({ name, known, onChange }: Props) {
  const { t, format } = useWords();
  const { value, error } = useFormField({ control: useAdForm().control, name });
  const [open, setOpen] = useState(false);
  const label = t(`specs.${name}`);
  const current = String(value ?? '');
  const options = known.map(entry => ({
    value: entry.name,
    label: format.name(entry),
    aliases: [entry.nameAr ?? [], entry.aliases].flat(),
  }));
  const text = options.find(option => option.value === current)?.label ?? current;

  return (
    <Anchor name={name}>
      <SelectField {...{ label, text, error }} onPress={() => setOpen(true)} />
      {open && (
        <PickerSheet
          acceptsTyped
          title={label}
          options={options}
          selected={[current]}
          onPick={picked => picked !== current && onChange(picked)}
          onClose={() => setOpen(false)}
        />
      )}
    </Anchor>
  );
}

/** Picked from the catalogue, or typed where it lacks them. */
export function MakeAndModel({ clearTrim }: { clearTrim(): void }) {
  const form = useAdForm();
  const { makes } = useMakes();
  const values = form.watch();
  const models = makes.find(({ name }) => name === values.makeName)?.models ?? [];
  const modelNamed = (modelName?: string | null) =>
    models.find(({ name }) => name === modelName) ?? {};

  function setModel(modelName: string | null) {
    clearTrim();
    const [before, after] = [modelNamed(values.modelName), modelNamed(modelName)];
    setFields(form, { modelName, ...resuggest(['bodyType'], form.getValues(), before, after) });
  }

  function setMake(makeName: string) {
    if (values.makeName) setModel(null);
    setFields(form, { makeName });
  }

  return (
    <>
      <NamePicker name="makeName" known={makes} onChange={setMake} />
      <NamePicker name="modelName" known={models} onChange={setModel} />
    </>
  );
}
