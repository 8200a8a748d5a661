import type { Day, Instant } from './day';

interface WallClock {
  day: Day;
  /** `HH:mm`, from 00:00 to 23:59. */
  time: string;
}

// Building a formatter costs far more than using one, and lists ask once a row.
const formatters = new Map<string, Intl.DateTimeFormat>();

function formatterFor(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formatters.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  formatters.set(timeZone, formatter);
  return formatter;
}

/** What the calendar and the clock on the clinic's wall show at an instant. */
export function wallClock(instant: Instant, timeZone: string): WallClock {
  const parts = formatterFor(timeZone).formatToParts(instant);
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map((part) => [part.type, part.value]),
  );
  return { day: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

export function dayOf(instant: Instant, timeZone: string): Day {
  return wallClock(instant, timeZone).day;
}

export function isTimeZone(name: string): boolean {
  try {
    formatterFor(name);
    return true;
  } catch {
    return false;
  }
}
