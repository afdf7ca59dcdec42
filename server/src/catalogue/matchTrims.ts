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

type NameResolver = Pick<MakeTree, 'findMake' | 'findModel' | 'resolveName'>;

export function hasVariant(resolver: NameResolver, trim: Trim, variantName: string) {
  const make = resolver.findMake(trim.makeName);
  const within = make && { make, model: resolver.findModel(trim.makeName, trim.modelName) };
  const { variant } = resolver.resolveName(trim.name, { within, correctsSpelling: false });
  return !!variant && isVariantOf(variant, variantName);
}

/** The car's own trim, or else every trim that its fields do not contradict. */
export function matchTrims(tree: MakeTree, trims: Trims, car: IdentifiedCar): Trim[] {
  const ownTrim = car.trimId && trims.find(car.trimId);
  if (ownTrim) return [ownTrim];

  const model = tree.findModel(car.makeName ?? '', car.modelName ?? '');
  if (!model) return [];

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
  return variantName ? candidates.filter(trim => hasVariant(tree, trim, variantName)) : candidates;
}
