import type { CarFields } from '@sikka/contract/adFields';
import { coversYear, isVariantOf, type Trim } from '@sikka/contract/catalogue';
import { foldName } from '@sikka/contract/text';
import type { StatedCar } from './identifyCar';
import type { MakeTree } from './makeTree';
import type { Trims } from './trims';

const NARROWING_FIELDS = ['bodyType', 'fuel', 'engineL'] as const;

/** A car after `identifyCar`. A field that is absent or null matches every trim. */
export type IdentifiedCar = Partial<
  StatedCar & Pick<CarFields, (typeof NARROWING_FIELDS)[number]> & { variantName: string | null }
>;

/** The car's own trim, or else every trim that its fields do not contradict. */
export function matchTrims(tree: MakeTree, trims: Trims, car: IdentifiedCar): Trim[] {
  const ownTrim = car.trimId && trims.find(car.trimId);
  if (ownTrim) return [ownTrim];

  const make = tree.findMake(car.makeName ?? '');
  const model = tree.findModel(car.makeName ?? '', car.modelName ?? '');
  if (!make || !model) return [];

  const candidates = model.generations
    .filter(({ id }) => !car.generationId || id === car.generationId)
    .filter(generation => !car.year || coversYear(generation, car.year))
    .flatMap(trims.listByGeneration)
    .filter(trim =>
      NARROWING_FIELDS.every(field => !car[field] || !trim[field] || car[field] === trim[field]),
    );

  const { trimName, variantName } = car;
  const sameName = candidates.filter(
    ({ name }) => trimName && foldName(name) === foldName(trimName),
  );
  if (sameName.length > 0) return sameName;
  if (!variantName) return candidates;

  const options = { within: { make, model }, correctsSpelling: false };
  return candidates.filter(({ name }) => {
    const { variant } = tree.resolveName(name, options);
    return variant && isVariantOf(variant, variantName);
  });
}
