import { plainDigits } from '@sikka/contract/text';
import type { Catalogue } from '../catalogue/catalogue';

type TitleCells = Partial<Record<'year' | 'makeName' | 'modelName' | 'trimName', string>>;

const CONDITION_PREFIX = /^(used|new|brand new|pre-owned)\s+/i;

export const isYearText = (text: string) => /^(19|20)\d\d$/.test(plainDigits(text));

/** Splits "2019 Toyota Camry SE" or "نيسان باترول 2020" into cells. Names must be in the catalogue. */
export function parseTitle(catalogue: Catalogue, title: string): TitleCells {
  const { make, model, trimText, isAmbiguous } = catalogue.resolveName(
    title.replace(CONDITION_PREFIX, ''),
  );
  // The year is looked for outside the model's name, so that a Peugeot 2008 keeps its name.
  const words = trimText.split(' ');
  const year = words.find(isYearText);
  if (isAmbiguous) return { year };
  if (!model) return { year, makeName: make?.name };
  const trimName = words.filter(word => word !== year).join(' ');
  return { year, makeName: model.makeName, modelName: model.name, trimName };
}
