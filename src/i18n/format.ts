import { adTitle, type TitledAd } from '@sikka/contract/adTitle';
import { formatAed, formatKm, formatNumber } from '@sikka/contract/format';
import { DAY, HOUR, MINUTE } from '@sikka/contract/time';
import { labelOf, type Choice, type Language, type Topic } from '@sikka/contract/vocabulary';
import dayjs from 'dayjs';
import 'dayjs/locale/ar';
import type { TFunction } from 'i18next';
import { createContext, use } from 'react';
import { currentLanguage, i18n } from '.';

export const UNKNOWN = '–';

type Maybe<Value> = Value | null | undefined;
type Time = string | number;

const orUnknown =
  <Value>(format: (value: Value) => string) =>
  (value: Maybe<Value>) =>
    value === null || value === undefined ? UNKNOWN : format(value);

/** "Dubai · 2 hours ago", without the parts that are missing. */
export const dotted = (...parts: Maybe<string | false>[]) =>
  parts.filter(part => part && part !== UNKNOWN).join(' · ');

/** Keeps a VIN, a phone number or a plate shape in its own order inside Arabic text. */
export const leftToRight = (text: string) =>
  currentLanguage() === 'ar' ? `\u2066${text}\u2069` : text;

function formatsFor(language: Language, t: TFunction) {
  const dated = (pattern: string) => (time: Time) => dayjs(time).locale(language).format(pattern);
  const date = dated('D MMM YYYY');

  function ago(time: Time) {
    const elapsedMs = Date.now() - new Date(time).getTime();
    const countUnits = (unitMs: number) => Math.floor(elapsedMs / unitMs);
    if (elapsedMs < MINUTE) return t('common.justNow');
    if (elapsedMs < HOUR) return t('common.minutesAgo', { count: countUnits(MINUTE) });
    if (elapsedMs < DAY) return t('common.hoursAgo', { count: countUnits(HOUR) });
    return countUnits(DAY) <= 30 ? t('common.daysAgo', { count: countUnits(DAY) }) : date(time);
  }

  return {
    language,
    number: orUnknown(formatNumber),
    aed: orUnknown((value: number) => formatAed(value, language)),
    km: orUnknown((value: number) => formatKm(value, language)),
    litres: orUnknown((value: number) => t('common.litres', { value: value.toFixed(1) })),
    label: <T extends Topic>(topic: T, choice: Maybe<Choice<T>>) =>
      choice ? labelOf(topic, choice, language) : UNKNOWN,
    /** The same, for what a seller may leave unsaid. */
    stated: <T extends Topic>(topic: T, choice: Maybe<Choice<T>>) =>
      choice ? labelOf(topic, choice, language) : t('specs.notStated'),
    /** A make's or a model's name. */
    name: (named: { name: string; nameAr: string | null }) =>
      (language === 'ar' && named.nameAr) || named.name,
    title: (ad: TitledAd) => adTitle(ad, language),
    ago: orUnknown(ago),
    date,
    month: dated('MMMM YYYY'),
    // The Arabic locale of dayjs counts the hour after noon as morning.
    clock: (time: Time) =>
      `${dated('h:mm')(time)} ${t(dayjs(time).hour() < 12 ? 'common.am' : 'common.pm')}`,
  };
}

export type Format = ReturnType<typeof formatsFor>;

function createWords(language: Language) {
  // A function from `getFixedT` would copy all of the instance's options on each call.
  const { t } = i18n.cloneInstance({ lng: language });
  return { t, format: formatsFor(language, t) };
}

const wordsByLanguage = { en: createWords('en'), ar: createWords('ar') };

/** Provided once at the root, because `useTranslation` copies the i18next instance on each mount. */
export const LanguageContext = createContext<Language>('en');

/** The strings and the formats of the reader's language. */
export const useWords = () => wordsByLanguage[use(LanguageContext)];
