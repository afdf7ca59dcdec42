import type { CarFields } from '@sikka/contract/adFields';
import { coversYear } from '@sikka/contract/catalogue';
import { limits } from '@sikka/contract/limits';
import type { Db } from '../core/db';
import { wordsOf } from '../language/words';
import type { MakeTree } from './makeTree';

export type StatedNames = Pick<CarFields, 'makeName' | 'modelName' | 'trimName'>;
export type StatedCar = StatedNames & Pick<CarFields, 'year' | 'generationId' | 'trimId'>;

/** A seller's unknown word may be a model that the catalogue lacks, so it is never corrected. */
const EXACT_SPELLING = { correctsSpelling: false };

const toWordList = (text: string) => `,${wordsOf(text).map(word => word.key)},`;

function prependToTrim(text: string, trimName: string | null) {
  if (!text || toWordList(trimName ?? '').includes(toWordList(text))) return trimName;
  return trimName ? `${text} ${trimName}` : text;
}

/** An unknown make's M5 is no BMW, but "Range Rover" and a Brabus "Mercedes G 63" state a make. */
function statesKnownMake(tree: MakeTree, makeName: string, modelName: string) {
  const { make, leftover } = tree.resolveName(makeName, EXACT_SPELLING);
  return (make && !leftover) || `${makeName} ${modelName}`.split(/[\s-]/).some(tree.findMake);
}

/**
 * Gives the make and model the catalogue's spelling, and moves their other words to the trim: model
 * "Silverado 1500" with trim "LT" becomes "Silverado" with "1500 LT". Unknown names stay as typed.
 */
export function normalizeNames(tree: MakeTree, stated: StatedNames): StatedNames {
  const { makeName, modelName, trimName } = stated;
  const make = tree.findMake(makeName ?? '');
  const asTyped = { makeName: make?.name ?? makeName, modelName, trimName };
  if (!makeName || !modelName) return asTyped;
  if (tree.findModel(makeName, modelName)?.name === modelName) return asTyped;

  const car = tree.resolveName(`${makeName} ${modelName}`, EXACT_SPELLING);
  if (!car.make || !statesKnownMake(tree, makeName, modelName)) return asTyped;

  if (!car.model) {
    if (!make || make === car.make) return asTyped;
    // The model field completes the make, as "Ram" does after "Dodge", so the trim may name the model.
    const { model, trimText } = tree.resolveName(
      `${makeName} ${modelName} ${trimName ?? ''}`,
      EXACT_SPELLING,
    );
    if (!model || trimText.length > limits.nameLength) {
      return { makeName: car.make.name, modelName: car.trimText || car.make.name, trimName };
    }
    return { makeName: model.makeName, modelName: model.name, trimName: trimText || null };
  }

  const fullTrimName = prependToTrim(car.trimText, trimName);
  if (fullTrimName && fullTrimName.length > limits.nameLength) return asTyped;
  return { makeName: car.make.name, modelName: car.model.name, trimName: fullTrimName };
}

/** A car's normalized names, its variant, and those links that fit its model and year. */
export function identifyCar(db: Db, tree: MakeTree, stated: StatedCar) {
  const { year, trimId } = stated;
  const names = normalizeNames(tree, stated);
  const make = tree.findMake(names.makeName ?? '');
  const model = tree.findModel(names.makeName ?? '', names.modelName ?? '');
  if (!make || !model) return { ...names, variantName: null, generationId: null, trimId: null };

  const findGeneration = (id?: string | null) =>
    model.generations.find(each => each.id === id && (!year || coversYear(each, year)));
  const resolveTrim = (name: string) =>
    tree.resolveName(name, { ...EXACT_SPELLING, within: { make, model } });

  const trim = db
    .all<Record<'name' | 'generationId', string>>(
      'SELECT name, generationId FROM trims WHERE id = ?',
      trimId ?? '',
    )
    .find(({ generationId }) => findGeneration(generationId));
  const typed = resolveTrim(names.trimName ?? '');
  const variant = typed.variant ?? (trim && resolveTrim(trim.name).variant);
  const generation = [trim?.generationId, typed.generation?.id, stated.generationId]
    .map(findGeneration)
    .find(Boolean);
  return {
    variantName: variant?.name ?? null,
    generationId: generation?.id ?? null,
    trimId: trim ? trimId : null,
    ...names,
  };
}
