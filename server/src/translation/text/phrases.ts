import { isNoun, isPart } from './terms';
import type { Token } from './tokens';

export const LOCATIVE = /^(?:في|ف|ب|على|علي|ع|من|عند)$/;
/** After a denial, وله ("and it has") is a spelling of ولا ("nor"). */
const MISSPELLED_NOR = /^ول[هة]$/;
/** ولل ("and for the") is also how ولا ال is typed. */
const LIST_PREFIX = /^and (?:for the )?$/;

/** Arabic puts an adjective or a qualifying noun after its noun, and English puts it before. */
export function mergeNounPhrases(tokens: Token[]) {
  const merged: Token[] = [];
  tokens.forEach((token, index) => {
    const noun = merged.at(-1);
    const isModifier =
      token.role === 'modifier' && (!token.prefix || tokens[index - 1]?.role === 'modifier');
    const isQualifier =
      noun?.role === 'head' && isPart(token) && !token.prefix && token.gap === ' ';
    if (noun && isNoun(noun) && (isModifier || isQualifier)) {
      noun.source += token.gap + token.source;
      if (!noun.text.startsWith(`${token.text} `))
        noun.text = `${token.text} ${token.prefix ?? ''}${noun.text}`;
      noun.isModified = true;
      if (noun.role === 'head' && token.role !== 'head') noun.role = 'part';
    } else {
      merged.push({ ...token });
    }
  });
  return merged;
}

const isDenial = (token?: Token) => !!token?.role && /\b(?:no|nor)$/.test(token.text);

const isLocation = (token?: Token) =>
  token?.gap === ' ' &&
  (LOCATIVE.test(token.source) ||
    (token.role === 'panel' && !token.prefix) ||
    (isPart(token) && /^(?:in|with) /.test(token.prefix ?? '')));

const isBareDamage = (token?: Token, next?: Token) =>
  token?.role === 'damage' && !token.isModified && !isLocation(next);

/**
 * Extends a denial over its list: بدون حوادث وصبغ is "no accidents or repainting". Damage that has
 * an adjective or a place is an admission instead, as in بدون حوادث وصبغ خفيف بالباب.
 */
export function extendDenials(tokens: Token[]) {
  const result: Token[] = [];
  tokens.forEach((token, index) => {
    const previous = result.at(-1);
    const [next, afterNext] = tokens.slice(index + 1, index + 3);
    if (previous?.isDenied && LIST_PREFIX.test(token.prefix ?? '') && isBareDamage(token, next)) {
      result.push({ ...token, prefix: 'or ', isDenied: true });
    } else if (
      previous?.isDenied &&
      MISSPELLED_NOR.test(token.source) &&
      isBareDamage(next, afterNext)
    ) {
      result.push({ ...token, role: 'word', prefix: '', text: 'nor' });
    } else {
      const isAlternative = previous?.text === 'or' && result.at(-2)?.isDenied;
      result.push({ ...token, isDenied: isNoun(token) && (isDenial(previous) || isAlternative) });
    }
  });
  return result;
}

/** Adds the preposition that Arabic omits between damage and its part: "respray on bonnet". */
export const linkDamageToParts = (clause: Token[]) =>
  clause.map((token, index) => {
    const followsDamage = !token.gap.trim() && clause[index - 1]?.role === 'damage';
    const replacedPrefixes = token.role === 'panel' ? ['', 'with ', 'in the '] : ['', 'with '];
    return isPart(token) && followsDamage && replacedPrefixes.includes(token.prefix ?? '')
      ? { ...token, prefix: 'on ' }
      : token;
  });
