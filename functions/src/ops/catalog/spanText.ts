import type { Age } from '../../../../src/domain/rules/ruleOptions';
import type { Span } from '../../../../src/domain/rules/scheduleFinding';
import { toAscii } from '../../../../src/domain/typedText';
import { BadValue } from './cells';

const TERM = /([+-]?)\s*(\d+)\s*(year|month|week|day)s?\s*/g;
const FISCAL_YEAR = /^(start|end) of fiscal year of (.+)$/i;

/** No age or interval is longer than 150 years. */
const LONGEST: Required<Span> = { years: 150, months: 1800, weeks: 7800, days: 55_000 };

/** Reads "28 days", "7 months + 1 day" or "6 weeks - 4 days". */
export function asSpan(text: string): Span {
  const typed = toAscii(text).trim().toLowerCase();
  if (!/^\d/.test(typed) || typed.replace(TERM, '') !== '') {
    throw new BadValue(`"${text}" is not a length of time, like 28 days or 7 months + 1 day`);
  }
  const span: Span = {};
  for (const [, sign, digits, word] of typed.matchAll(TERM)) {
    const unit = `${word}s` as keyof Span;
    span[unit] = (span[unit] ?? 0) + Number(`${sign}${digits}`);
    if (Math.abs(span[unit]) > LONGEST[unit]) throw new BadValue(`"${text}" is longer than a life`);
  }
  return span;
}

/** Reads a span, or "end of fiscal year of 16 years". */
export function asAge(text: string): Age {
  const [, edge, span = text] = FISCAL_YEAR.exec(toAscii(text)) ?? [];
  if (!edge) return asSpan(span);
  return { ...asSpan(span), fiscalYear: edge.toLowerCase() === 'start' ? 'start' : 'end' };
}
