// Sources of regular expressions for folded text: lower case, Western digits, and ا ي ه و for
// أ ى ة ؤ and their kin.

/** Whole English words, from a list separated by bars. */
export const en = (words: string) => `\\b(?:${words})\\b`;

/** Arabic words, with the particles and pronouns that attach to them. */
export const ar = (stems: string) =>
  `(?<![ء-ي])[وف]?(?:بال|لل|ال|[بل])?(?:${stems})(?:كم|ها|لي|لك|ني|ات|[كهيا])?(?![ء-ي])`;

/** One cue soon after the other, in the same sentence. */
export const inOrder = (first: string, second: string) => `${first}[^.!?؟\\n]{0,40}?${second}`;
