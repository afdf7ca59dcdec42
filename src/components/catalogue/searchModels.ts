import type { Make, Model } from '@sikka/contract/catalogue';
import { matchNames, spellingsOf } from '@sikka/contract/catalogueNames';
import { foldName } from '@sikka/contract/text';

const MOST_SHOWN = 30;

export const hasSpecs = (model: Model) => model.generations.length > 0;

/** The models that complete a half-typed name, with or without their make: "toyota pra", "نيسان patrol". */
export function searchModels(makes: Make[], typed: string) {
  const wanted = foldName(typed);
  const afterTheirMake = makes.flatMap(make =>
    spellingsOf(make)
      .filter(spelling => wanted.startsWith(spelling))
      .flatMap(spelling => matchNames(make.models, wanted.slice(spelling.length))),
  );
  const alone = matchNames(
    makes.flatMap(make => make.models),
    typed,
  );
  return [...new Set([...afterTheirMake, ...alone])]
    .slice(0, MOST_SHOWN)
    .flatMap(model =>
      makes.filter(make => make.name === model.makeName).map(make => ({ make, model })),
    );
}
