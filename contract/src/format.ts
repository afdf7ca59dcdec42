import type { Language } from './vocabulary';

/** Western digits in both languages, as the UAE's own sites print them. */
export const formatNumber = (value: number) =>
  String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, ',');

export const formatAed = (value: number, language: Language) =>
  language === 'ar' ? `${formatNumber(value)} درهم` : `AED ${formatNumber(value)}`;

export const formatKm = (value: number, language: Language) =>
  `${formatNumber(value)} ${language === 'ar' ? 'كم' : 'km'}`;
