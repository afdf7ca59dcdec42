// The colours of the app and the share page.

const light = {
  page: '#F8FAFC',
  card: '#FFFFFF',
  quiet: '#F1F5F9',
  border: '#E2E8F0',
  /** The edge of a control, which must stand out more than a card's. */
  outline: '#94A3B8',
  text: '#0F172A',
  muted: '#475569',
  fill: '#4F46E5',
  fillEnd: '#2563EB',
  dangerFill: '#DC2626',
  onFill: '#FFFFFF',
  accent: '#4F46E5',
  accentTint: '#EEF2FF',
  good: '#047857',
  goodTint: '#ECFDF5',
  warning: '#B45309',
  warningTint: '#FFFBEB',
  danger: '#B91C1C',
  dangerTint: '#FEF2F2',
  star: '#F59E0B',
  heart: '#F43F5E',
  /** Behind a sheet, and under controls that lie on a photo. */
  scrim: 'rgba(2, 6, 23, 0.62)',
  /** Behind a full-screen photo, video or camera. */
  stage: '#000000',
};

export type Palette = typeof light;
export type Color = keyof Palette;

const dark: Palette = {
  ...light,
  page: '#0F172A',
  card: '#1E293B',
  quiet: '#334155',
  border: '#334155',
  outline: '#64748B',
  text: '#F1F5F9',
  muted: '#CBD5E1',
  accent: '#A5B4FC',
  accentTint: '#312E81',
  good: '#34D399',
  goodTint: '#022C22',
  warning: '#FBBF24',
  warningTint: '#451A03',
  danger: '#F87171',
  dangerTint: '#450A0A',
};

export const palettes = { light, dark };
