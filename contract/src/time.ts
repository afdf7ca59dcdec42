export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

// The UAE keeps UTC+4 all year.
const DUBAI_OFFSET = 4 * HOUR;

/** The calendar day in Dubai, counted from 1970. */
export const dubaiDay = (time: number) => Math.floor((time + DUBAI_OFFSET) / DAY);

export const startOfDubaiDay = (day: number) => day * DAY - DUBAI_OFFSET;

export const isoTime = (time: number) => new Date(time).toISOString();
