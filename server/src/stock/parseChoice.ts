import { foldText } from '@sikka/contract/text';
import { choicesOf, type Topic } from '@sikka/contract/vocabulary';
import { readChoice, spellingsOf } from '../language/choiceSpellings';
import { listSpellings } from '../language/glossary';
import { phrasebook } from '../language/phrasebook';
import { wordsOf } from '../language/words';

/** Excel writes a checkbox as TRUE or FALSE. */
const BOOLEAN_CHOICES = new Map([
  ['true', 'yes'],
  ['y', 'yes'],
  ['false', 'no'],
  ['n', 'no'],
]);

const PART_SEPARATOR = /[,،/|()]|\s[-–]\s/;
/** "Al Ain Road" is not in Al Ain. */
const STREET_WORD = /\b(?:road|rd|street|st)\b|شارع|طريق/i;
/** One word decides these, whatever qualifies it: "Metallic grey", "8-speed automatic". */
const QUALIFIED_TOPICS: Topic[] = ['color', 'transmission'];

const cities = phrasebook(
  choicesOf('city').flatMap(city =>
    [...spellingsOf('city', city), ...listSpellings('place', city)].map(
      spelling => [spelling, city] as const,
    ),
  ),
);

function getOnlyChoice(choices: (string | undefined)[]) {
  const [choice, otherChoice] = new Set(choices.filter(Boolean));
  return otherChoice ? undefined : choice;
}

/** The parts of an address may be unknown, but must not name two cities. */
function parseCity(parts: string[]) {
  const found = parts
    .filter(part => !STREET_WORD.test(part))
    .map(part => cities.at(wordsOf(part))?.meanings[0]);
  // Al Ain is in the emirate of Abu Dhabi.
  return getOnlyChoice(found.includes('alAin') ? found.filter(city => city !== 'abuDhabi') : found);
}

function parsePart(topic: Topic, part: string) {
  const choice = readChoice(topic, part);
  if (choice || !QUALIFIED_TOPICS.includes(topic)) return choice;
  const words = part.trim().split(/\s+/);
  return words.length === 2 ? getOnlyChoice(words.map(word => readChoice(topic, word))) : undefined;
}

/** Returns the key of the one choice that a cell names, such as "Dubai, Al Quoz" or "Auto (CVT)". */
export function parseChoice(topic: Topic, text: string) {
  const exactChoice = readChoice(topic, BOOLEAN_CHOICES.get(foldText(text)) ?? text);
  if (exactChoice) return exactChoice;
  const parts = text.split(PART_SEPARATOR);
  if (topic === 'city') return parseCity(parts);
  const choices = parts.map(part => parsePart(topic, part));
  // The first part must be known, because "Champagne / Black" ends with the interior's colour.
  return choices[0] && getOnlyChoice(choices);
}
