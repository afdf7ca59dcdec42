import { carSpecs, isApplicable, type Spec, type SpecValues } from '@sikka/contract/specs';
import { useWords } from '../../../i18n/format';
import { useAdForm } from '../adForm';
import { AdChoice, AdNumber } from '../fields';
import { ColorField } from './ColorField';
import { EquipmentField } from './EquipmentField';

function SpecField({ spec, derived }: { spec: Spec; derived: Partial<SpecValues> }) {
  const { t, format } = useWords();
  if (spec.name === 'color') return <ColorField />;
  if (spec.type === 'equipment') return <EquipmentField derivedValue={derived[spec.name]} />;
  if (spec.type === 'choice') {
    return (
      <AdChoice name={spec.name} optional={!spec.isRequired} derivedValue={derived[spec.name]} />
    );
  }
  return (
    <AdNumber
      name={spec.name}
      derivedValue={derived[spec.name]}
      inputMode={spec.decimals ? 'decimal' : 'numeric'}
      placeholder={String(derived[spec.name] ?? t('sell.optional'))}
      suffix={spec.unit?.[format.language]}
    />
  );
}

interface Props {
  group: Spec['group'];
  /** Shown in the fields that the seller has not stated. */
  derived?: Partial<SpecValues>;
}

export function SpecFields({ group, derived = {} }: Props) {
  const fuel = useAdForm().watch('fuel');
  return carSpecs
    .filter(spec => spec.group === group && isApplicable(spec, { fuel }))
    .map(spec => <SpecField key={spec.name} spec={spec} derived={derived} />);
}
