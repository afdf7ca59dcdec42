import type { Color } from '@sikka/contract/palettes';

export * from '@sikka/contract/palettes';

/** Pairs of a text colour and the tint that it reads well on. */
export const tones = {
  neutral: { ink: 'muted', ground: 'quiet' },
  accent: { ink: 'accent', ground: 'accentTint' },
  good: { ink: 'good', ground: 'goodTint' },
  warning: { ink: 'warning', ground: 'warningTint' },
  danger: { ink: 'danger', ground: 'dangerTint' },
  onPhoto: { ink: 'onFill', ground: 'scrim' },
} as const satisfies Record<string, { ink: Color; ground: Color }>;
export type Tone = keyof typeof tones;
