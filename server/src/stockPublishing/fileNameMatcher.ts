import { splitWords } from '@sikka/contract/text';
import type { AdRow } from '../ads/adRow';

type CarIdentifiers = Pick<AdRow, 'id' | 'stockNumber' | 'vin'>;

/** Showrooms shorten a VIN to its last 6 to 8 characters. */
const VIN_SUFFIX_LENGTHS = [6, 7, 8];
const MAX_WORDS_PER_IDENTIFIER = 5;
/** Comparing a name's matches takes quadratic time. */
const MAX_WORDS_PER_NAME = 50;

const EXTENSION = /\.[a-z]{3,4}$/i;
const SHORT_NUMBER = /^\d{1,2}$/;
/** The numbers in "IMG_1042" or "WhatsApp Image 2027-01-09 at 10.42.07" identify no car. */
const GENERATED_NAME = /(?<![a-z])(img|dsc[fn]?|pxl|dji|image|photo|screenshot)(\W|_|\d|at|wa)*/gi;

interface Match {
  key: string;
  start: number;
  end: number;
}

/** Equal for "A-042", "a 42" and "A42". Spreadsheets drop leading zeros. */
const toKey = (words: string[]) =>
  words
    .flatMap(word => word.match(/\d+|\D+/g) ?? [])
    .map(part => part.replace(/^0+(?=\d)/, ''))
    .join(' ');

const isInside = (inner: Match, outer: Match) =>
  inner !== outer && inner.start >= outer.start && inner.end <= outer.end;

/** Whether the match is the photo's position, as in "Camry (2)" or "104_002". */
const isPosition = ({ key, start }: Match) => start > 0 && SHORT_NUMBER.test(key);

export function createFileNameMatcher() {
  /** Null for a key that several cars share. */
  const idsByKey = new Map<string, string | null>();

  function addCar({ id, stockNumber, vin }: CarIdentifiers) {
    const vinSuffixes = VIN_SUFFIX_LENGTHS.map(length => vin?.slice(-length));
    for (const identifier of [stockNumber, vin, ...vinSuffixes]) {
      if (!identifier) continue;
      const key = toKey(splitWords(identifier));
      const isShared = idsByKey.has(key) && idsByKey.get(key) !== id;
      idsByKey.set(key, isShared ? null : id);
    }
  }

  function findMatches(words: string[]) {
    const matches: Match[] = [];
    for (let start = 0; start < words.length; start++) {
      const lastEnd = Math.min(start + MAX_WORDS_PER_IDENTIFIER, words.length);
      for (let end = start + 1; end <= lastEnd; end++) {
        const key = toKey(words.slice(start, end));
        if (idsByKey.has(key)) matches.push({ key, start, end });
      }
    }
    return matches.filter(match => !matches.some(other => isInside(match, other)));
  }

  /** Returns the id of the only added car that `fileName` names, or null. */
  function matchFileName(fileName: string) {
    const words = splitWords(fileName.replace(EXTENSION, '').replace(GENERATED_NAME, ' '));
    const matches = findMatches(words.slice(0, MAX_WORDS_PER_NAME));

    const [id, ...otherIds] = new Set(
      matches.filter(match => !isPosition(match)).map(({ key }) => idsByKey.get(key)),
    );
    return id && otherIds.length === 0 ? id : null;
  }

  return { addCar, matchFileName };
}
