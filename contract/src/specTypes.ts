import { z } from 'zod';
import { choice, clearable, typedNumber, within } from './fields';
import type { Localised, Topic } from './vocabulary';

interface SpecOptions {
  label: Localised;
  /** Comma-separated headings of its stock column, the exported one first. Without them it has none. */
  headings?: Localised;
  /** Its group in the sell form. A `catalogue` field is derived from trims unless it is stated. */
  group: 'basic' | 'catalogue' | 'history';
  isRequired?: boolean;
  /** A card carries it, so it is shown among the key specs and not in the details. */
  isOnCard?: boolean;
  /** An electric car has no value for it. */
  needsEngine?: boolean;
  unit?: Localised;
  decimals?: number;
  isHigherBetter?: boolean;
}

interface IntegerRange {
  min: number;
  max: number;
  errorCode: string;
}

export interface SpecDefinition extends SpecOptions {
  type: 'choice' | 'number' | 'equipment';
  inputSchema: z.ZodType;
  /** It has a default, because a phone may have cached an ad before the spec existed. */
  replySchema: z.ZodType;
  range?: IntegerRange;
}

/** `topic` must also be the field's name. */
export const defineChoice = <T extends Topic>(topic: T) => ({
  type: 'choice' as const,
  inputSchema: clearable(choice(topic)),
  replySchema: choice(topic).nullable().default(null),
});

export const defineInteger = (range: IntegerRange) => ({
  type: 'number' as const,
  inputSchema: clearable(typedNumber(within(range, range.errorCode).int('notWhole'))),
  replySchema: z.int().nullable().default(null),
  range,
});
