import { coversYear } from '@sikka/contract/catalogue';
import type { Catalogue } from './catalogue';
import { hasVariant } from './matchTrims';
import type { Trims } from './trims';

const YEAR = /\b(19|20)\d\d\b/;

/** What the catalogue holds on the car that `text` names. */
export function describeCar(catalogue: Catalogue, trims: Trims, text: string) {
  const { make, model, generation, variant, leftover } = catalogue.resolveName(text);
  const year = Number(leftover.match(YEAR)?.[0]);
  const candidates = (generation ? [generation] : (model?.generations ?? []))
    .filter(each => !year || coversYear(each, year))
    .filter(each => !variant?.generations.length || variant.generations.includes(each.name));

  return {
    makeName: make?.name ?? null,
    modelName: model?.name ?? null,
    variantName: variant?.name ?? null,
    generations: generation || year ? candidates : [],
    trims: variant
      ? candidates
          .flatMap(trims.listByGeneration)
          .filter(trim => hasVariant(catalogue, trim, variant.name))
      : [],
    leftover,
  };
}
