/** A calendar day in the clinic's time zone, as `YYYY-MM-DD`. Days compare as plain strings. */
export type Day = string;

/** Milliseconds since 1970. Firestore holds these as timestamps. */
export type Instant = number;

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

export function isDay(text: string): boolean {
  if (!/^\d{4}-\d{2}-\d{2}$/.test(text)) return false;
  const midnight = Date.parse(text);
  return !Number.isNaN(midnight) && utcDay(midnight) === text;
}

export function addDays(day: Day, days: number): Day {
  return utcDay(Date.parse(day) + days * DAY_MS);
}

/** Negative when `to` lies before `from`. */
export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

function utcDay(instant: Instant): Day {
  return new Date(instant).toISOString().slice(0, 10);
}
