import { z } from 'zod';
import { dubaiDay, MINUTE, startOfDubaiDay } from './time';
import type { Language } from './vocabulary';

export const DAYS_PER_WEEK = 7;
export const MAX_PERIODS_PER_DAY = 2;

const MINUTES_PER_DAY = 24 * 60;
/** 1 January 1970 was a Thursday. */
const EPOCH_WEEKDAY = 3;

const clockTime = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'clockTime');

const openingPeriod = z
  .object({ opens: clockTime, closes: clockTime })
  .describe('HH:MM in the UAE. Unless `closes` is after `opens`, it is on the next day.');
export type OpeningPeriod = z.output<typeof openingPeriod>;

export const openingHours = z
  .array(z.array(openingPeriod).max(MAX_PERIODS_PER_DAY))
  .length(DAYS_PER_WEEK)
  .describe('The periods of each weekday, Monday first.');
export type OpeningHours = z.output<typeof openingHours>;

const labels = {
  en: {
    weekdays: ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'],
    am: 'AM',
    pm: 'PM',
    closed: 'Closed',
    allDay: 'Open 24 hours',
  },
  ar: {
    weekdays: ['الاثنين', 'الثلاثاء', 'الأربعاء', 'الخميس', 'الجمعة', 'السبت', 'الأحد'],
    am: 'ص',
    pm: 'م',
    closed: 'مغلق',
    allDay: 'مفتوح 24 ساعة',
  },
};

const parseMinutes = (time: string) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** `minute` counts from the midnight that starts the period's day, so it can exceed a day. */
function includesMinute({ opens, closes }: OpeningPeriod, minute: number) {
  const end = parseMinutes(closes) + (closes > opens ? 0 : MINUTES_PER_DAY);
  return minute >= parseMinutes(opens) && minute < end;
}

export function isOpenAt(hours: OpeningHours, time: number) {
  const today = dubaiDay(time);
  return [today, today - 1].some(day => {
    const periods = hours[(day + EPOCH_WEEKDAY) % DAYS_PER_WEEK] ?? [];
    return periods.some(period => includesMinute(period, (time - startOfDubaiDay(day)) / MINUTE));
  });
}

export const getWeekdayName = (weekday: number, language: Language) =>
  labels[language].weekdays[weekday] ?? '';

/** Formats "16:30" as "4:30 PM". */
export function formatClockTime(time: string, language: Language) {
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}:${time.slice(3)} ${labels[language][hour < 12 ? 'am' : 'pm']}`;
}

function formatPeriods(periods: OpeningPeriod[], language: Language) {
  if (periods.length === 0) return labels[language].closed;
  const formatPeriod = ({ opens, closes }: OpeningPeriod) =>
    opens === closes
      ? labels[language].allDay
      : `${formatClockTime(opens, language)} – ${formatClockTime(closes, language)}`;
  return periods.map(formatPeriod).join('\n');
}

/** One row for each run of days with the same hours. Empty if no day has any. */
export function formatOpeningHours(hours: OpeningHours, language: Language) {
  if (hours.flat().length === 0) return [];
  const runs: { firstDay: string; lastDay: string; times: string }[] = [];
  hours.forEach((periods, weekday) => {
    const day = getWeekdayName(weekday, language);
    const times = formatPeriods(periods, language);
    const currentRun = runs.at(-1);
    if (currentRun?.times === times) currentRun.lastDay = day;
    else runs.push({ firstDay: day, lastDay: day, times });
  });
  return runs.map(({ firstDay, lastDay, times }) => ({
    days: firstDay === lastDay ? firstDay : `${firstDay} – ${lastDay}`,
    times,
  }));
}
