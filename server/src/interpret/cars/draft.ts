import type { CarFilters } from '@sikka/contract/filters';
import type { BaseDraft } from '../reader';

/** The filters so far, and the phrases whose meaning depends on the rest of the text. */
export interface CarDraft extends CarFilters, BaseDraft {
  /** Each applies only where the text gives that filter no other value. */
  defaults?: CarFilters[];
  /** Adjectives that can describe the make or the regional specs. */
  nationalities?: string[];
  deniedNationalities?: string[];
  /** "4x4" can be the body type or the drive. */
  is4x4?: boolean;
}
