import type { Model, Named } from './catalogue';
import { foldName } from './text';

const spellings = new WeakMap<Named, string[]>();

/** Folded once, since every key that is typed goes through them all. */
export function spellingsOf(entry: Named) {
  const folded =
    spellings.get(entry) ?? [entry.name, entry.nameAr ?? [], entry.aliases].flat().map(foldName);
  spellings.set(entry, folded);
  return folded;
}

/** A model's own spellings and those of the variants that imply it, such as G 63 for the G-Class. */
export const listModelSpellings = (model: Model) =>
  [model, ...model.variants.filter(variant => variant.kind !== 'grade')].flatMap(spellingsOf);

/** The makes or models that hold the typed text in either script: whole names, then beginnings, then the rest. */
export function matchNames<Entry extends Named>(entries: Entry[], typed: string): Entry[] {
  const wanted = foldName(typed);
  const where = (fits: (spelling: string) => boolean) =>
    entries.filter(entry => spellingsOf(entry).some(fits));
  return [
    ...new Set([
      ...where(spelling => spelling === wanted),
      ...where(spelling => spelling.startsWith(wanted)),
      ...where(spelling => spelling.includes(wanted)),
    ]),
  ];
}
