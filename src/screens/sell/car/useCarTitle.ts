import type { VinSpecs } from '@sikka/contract/vin';
import { useMakes } from '../../../hooks/useMakes';
import { useWords } from '../../../i18n/format';
import { findMakeAndModel } from './autofill';

/** Returns a function that titles a decoded car in the app's language. */
export function useCarTitle() {
  const { format } = useWords();
  const { makes } = useMakes();
  return (specs: VinSpecs) => {
    const { year = null, makeName = null, modelName = null } = specs;
    const { make, model } = findMakeAndModel(makes, specs);
    const variant = model?.variants.find(({ name }) => name === specs.trimName);
    return format.title({
      kind: 'car',
      year,
      makeName,
      modelName,
      variantName: variant?.name,
      makeNameAr: make?.nameAr ?? null,
      modelNameAr: model?.nameAr ?? null,
      variantNameAr: variant?.nameAr,
      variantIsBadge: variant?.kind === 'badge',
    });
  };
}
