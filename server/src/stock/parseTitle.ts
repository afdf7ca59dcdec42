import { plainDigits } from '@sikka/contract/text';
import type { Catalogue } from '../catalogue/catalogue';

const MAX_NAME_WORDS = 4;

type TitleCells = Partial<Record<'year' | 'makeName' | 'modelName' | 'trimName', string>>;

export const isYearText = (text: string) => /^(19|20)\d\d$/.test(plainDigits(text));

/** Looks up the longest prefix of `words` that `findEntry` knows. */
function matchPrefix<Entry>(words: string[], findEntry: (name: string) => Entry | undefined) {
  for (let wordCount = Math.min(words.length, MAX_NAME_WORDS); wordCount > 0; wordCount--) {
    const entry = findEntry(words.slice(0, wordCount).join(' '));
    if (entry) return { entry, remainingWords: words.slice(wordCount) };
  }
  return { entry: undefined, remainingWords: words };
}

/** Splits "2019 Toyota Camry SE" or "نيسان باترول 2020" into cells. Names must be in the catalogue. */
export function parseTitle(catalogue: Catalogue, title: string): TitleCells {
  const words = title.split(/\s+/);
  const leadingYear = words.slice(0, 1).find(isYearText);
  const make = matchPrefix(words.slice(leadingYear ? 1 : 0), catalogue.findMake);

  function findModel(name: string) {
    if (make.entry) return catalogue.findModel(make.entry.name, name);
    const models = catalogue.findModels(name);
    return models.length === 1 ? models[0] : undefined;
  }

  // The model is matched before a trailing year, so that a Peugeot 2008 keeps its name.
  const model = matchPrefix(make.remainingWords, findModel);
  const year = leadingYear ?? model.remainingWords.find(isYearText);
  if (!model.entry) return { year, makeName: make.entry?.name };
  const trimName = model.remainingWords.filter(word => word !== year).join(' ');
  return { year, makeName: model.entry.makeName, modelName: model.entry.name, trimName };
}
