import { VIEWING_RANGE_DAYS } from '@sikka/contract/proposals';
import { dubaiDay, HOUR, startOfDubaiDay } from '@sikka/contract/time';

const SLOT_DURATION_MS = HOUR / 2;
const SLOTS_PER_PERIOD = 10;

export const periods = ['morning', 'afternoon', 'evening'] as const;
export type Period = (typeof periods)[number];

const startHours: Record<Period, number> = { morning: 7, afternoon: 12, evening: 17 };

/** The start times after `now` in one period of a UAE calendar day. */
export function listSlots(day: number, period: Period, now: number) {
  const periodStart = startOfDubaiDay(day) + startHours[period] * HOUR;
  return Array.from(
    { length: SLOTS_PER_PERIOD },
    (_, index) => periodStart + index * SLOT_DURATION_MS,
  ).filter(time => time > now);
}

/** Today in the UAE, or tomorrow once today's last slot has started. */
export function getFirstDay(now: number) {
  const today = dubaiDay(now);
  return listSlots(today, 'evening', now).length > 0 ? today : today + 1;
}

export const listDays = (now: number) =>
  Array.from({ length: VIEWING_RANGE_DAYS }, (_, index) => getFirstDay(now) + index);
