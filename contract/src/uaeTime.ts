import { DAY, dubaiDay, HOUR, MINUTE, startOfDubaiDay } from './time';
import type { Language } from './vocabulary';

// These do not use Intl, whose digits, calendar and time zones vary between phones.

const names = {
  en: {
    weekdays: 'Sun Mon Tue Wed Thu Fri Sat'.split(' '),
    months: 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' '),
    am: 'AM',
    pm: 'PM',
    zone: 'UAE time',
  },
  ar: {
    weekdays: 'الأحد الاثنين الثلاثاء الأربعاء الخميس الجمعة السبت'.split(' '),
    months: 'يناير فبراير مارس أبريل مايو يونيو يوليو أغسطس سبتمبر أكتوبر نوفمبر ديسمبر'.split(' '),
    am: 'ص',
    pm: 'م',
    zone: 'بتوقيت الإمارات',
  },
};

/** "Sat 9 Jan" */
export function formatUaeDate(time: number, language: Language) {
  const { weekdays, months } = names[language];
  const date = new Date(dubaiDay(time) * DAY);
  return `${weekdays[date.getUTCDay()]} ${date.getUTCDate()} ${months[date.getUTCMonth()]}`;
}

/** "5:30 PM" */
export function formatUaeTime(time: number, language: Language) {
  const sinceMidnightMs = time - startOfDubaiDay(dubaiDay(time));
  const hour = Math.floor(sinceMidnightMs / HOUR);
  const minute = String(Math.floor((sinceMidnightMs % HOUR) / MINUTE)).padStart(2, '0');
  return `${hour % 12 || 12}:${minute} ${names[language][hour < 12 ? 'am' : 'pm']}`;
}

/** "Sat 9 Jan · 5:30 PM UAE time" */
export const formatUaeDateTime = (time: number, language: Language) =>
  `${formatUaeDate(time, language)} · ${formatUaeTime(time, language)} ${names[language].zone}`;
