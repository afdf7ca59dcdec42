import { choicesOf } from '@sikka/contract/vocabulary';
import { spellingsOf } from '../language/choiceSpellings';
import { listSpellings } from '../language/glossary';
import { phrasebook } from '../language/phrasebook';

/** Towns and districts, by the city that their ads are listed under. */
export const places = phrasebook(
  choicesOf('city').flatMap(city =>
    [...listSpellings('place', city), ...spellingsOf('city', city).map(name => `${name} city`)].map(
      spelling => [spelling, city] as const,
    ),
  ),
);
