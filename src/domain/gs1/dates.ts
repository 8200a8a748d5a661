import { isDay, type Day } from '../day';

const YEARS_AHEAD = 50;
const MONTH_ENDS = ['31', '30', '29', '28'];

/** Reads `YYMMDD`, where day 00 means the month's last day. Null if there is no such day. */
export function readDate(value: string, today: Day): Day | null {
  if (!/^\d{6}$/.test(value)) return null;
  const month = `${fullYear(Number(value.slice(0, 2)), today)}-${value.slice(2, 4)}`;
  const days = value.endsWith('00') ? MONTH_ENDS : [value.slice(4)];
  return days.map((day) => `${month}-${day}`).find(isDay) ?? null;
}

/** Reads the day of `YYMMDDhhmm`, which has to name one. */
export function readDateTime(value: string, today: Day): Day | null {
  if (!/^\d{4}(?!00)\d{2}([01]\d|2[0-3])[0-5]\d$/.test(value)) return null;
  return readDate(value.slice(0, 6), today);
}

/** GS1 places a two-digit year between 49 years ago and 50 years ahead. */
function fullYear(twoDigits: number, today: Day): number {
  const latest = Number(today.slice(0, 4)) + YEARS_AHEAD;
  return latest - ((latest - twoDigits) % 100);
}
