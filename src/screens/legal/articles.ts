import { privacy } from './privacy';
import { safety } from './safety';
import { terms } from './terms';

/** By the name of the screen that shows each. */
export const articles = { Safety: safety, Terms: terms, Privacy: privacy };
export type ArticleName = keyof typeof articles;
