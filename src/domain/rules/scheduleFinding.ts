import type { Day } from '../day';

export type Severity = 'block' | 'warn';

/** A length of time as a rule states it. */
export interface Span {
  years?: number;
  months?: number;
  weeks?: number;
  days?: number;
}

/** How far another dose lies from this one, and how far it has to. */
interface Gap {
  otherDate: Day;
  gapDays: number;
  neededDays: number;
}

type Cause =
  | { kind: 'no-rule' }
  | { kind: 'too-young'; minAge: Span }
  | { kind: 'too-old'; maxAge: Span; lastDay: Day }
  | ({ kind: 'too-soon'; otherDoseNumber: number } & Gap)
  | ({ kind: 'too-close-to-later' } & Gap)
  | ({ kind: 'live-spacing'; otherProductId: string } & Gap)
  | { kind: 'same-day' }
  | { kind: 'series-complete'; maxDoses: number; seasonal: boolean }
  | { kind: 'product-change'; otherProductId: string }
  | { kind: 'product-not-allowed' };

/** One cause for which the schedule objects to a dose, with every antigen that it concerns. */
export type ScheduleFinding = Cause & { severity: Severity; antigens: string[] };
