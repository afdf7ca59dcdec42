import { foldName } from '@sikka/contract/text';
import type { VinSpecs } from '@sikka/contract/vin';
import type { Catalogue } from '../catalogue/catalogue';
import { agreed, valuesOf, type Fact } from './vpic';

/** What vPIC adds to a model's name: "GLE-Class", "Ariya MPV", "New Range Rover". */
const ORNAMENTS = /^New |-Class| (Sedan|Coupe|Convertible|Hatchback|MPV|HD|Limited|Classic)$/g;
/** One trim's name, and not a list such as "L/LE" or "SE, SXT", or a description. */
const ONE_TRIM = /^(?!all |.* (or|and) )([\w .-]{1,30}|R\/T)$/i;

/** The make, model and trim in the catalogue's spelling. A name that it lacks stays vPIC's. */
export function namesFrom({ findMake, findModel }: Catalogue, facts: Fact[]): VinSpecs {
  const vpicMake = agreed(facts.flatMap(fact => fact.makeName ?? []));
  if (!vpicMake) return {};
  const makeName = findMake(vpicMake)?.name ?? vpicMake.trim();

  function spelled(name: string) {
    const plain = name.replace(ORNAMENTS, '').replace(`${makeName} `, '');
    return (findModel(makeName, name) ?? findModel(makeName, plain))?.name ?? name;
  }

  const vpicNames = valuesOf(facts, 'model').flatMap(names => names.split(/ ?[/,] ?/));
  const modelName = agreed(vpicNames.map(spelled));
  if (!modelName) return { makeName };

  const series = valuesOf(facts, 'series');
  const weightClass = agreed(series)?.match(/^\d500$/)?.[0];
  if (weightClass && !findModel(makeName, modelName)) {
    return { makeName, modelName: `${modelName} ${weightClass}` };
  }

  // vPIC files a badge such as 528i or S550 under the model, the series or the trim.
  const isBadge = (name: string) =>
    /\d\d/.test(name) && spelled(name) === modelName && foldName(name) !== foldName(modelName);
  const badges = [...vpicNames, ...series].filter(isBadge);
  const trim = agreed(badges.length > 0 ? badges : valuesOf(facts, 'trim'));
  return { makeName, modelName, trimName: trim && ONE_TRIM.test(trim) ? trim : undefined };
}
