import type { Day } from '../day';
import type { Sex } from '../patient';
import type { Named, Route } from '../product';
import type { Severity, Span } from './scheduleFinding';

/** A day that comes round every year, as `MM-DD`. */
export type DayOfYear = string;

export interface Age extends Span {
  /** Stands for the first or last day of the fiscal year in which the age is reached. */
  fiscalYear?: 'start' | 'end';
}

/** Picks out doses. Every part that is set must hold, and both ends of a range are included. */
export interface DoseFilter {
  products?: string[];
  minAge?: Age;
  maxAge?: Age;
  from?: Day;
  until?: Day;
}

/** How many of the doses that the series has counted pass the filter. */
export interface DoseCount extends DoseFilter {
  atLeast?: number;
  atMost?: number;
  /** Looks at every earlier dose instead, of any antigen and counted or not. */
  wholeHistory?: boolean;
}

/** Time since the previous dose of the antigen, unless it names another dose to measure from. */
export interface Interval {
  minInterval?: Span;
  afterDose?: number;
  afterProducts?: string[];
}

/** Something that is true or false of the dose being judged. Every part that is set must hold. */
export interface Condition extends DoseFilter, Interval {
  sexes?: Sex[];
  bornFrom?: Day;
  bornUntil?: Day;
  earlier?: DoseCount[];
}

/** Checks that share a severity. */
export interface Limit extends Interval {
  severity: Severity;
  minAge?: Age;
  maxAge?: Age;
  onlyProducts?: string[];
  /** After one of these products, the next dose is to be the same product. */
  keepProducts?: string[];
  when?: Condition;
  /** Any one of these waives the limit. */
  unless?: Condition[];
}

/** One path through an antigen's doses. Its rules name it in `series`. */
export interface Series {
  id: string;
  /** The doses that the series can judge. */
  when?: Condition;
  /** What the first dose must be like for this series to be preferred. */
  startsWhen?: DoseFilter;
  /** The earlier doses that advance the series; all of the antigen's when left out. */
  counts?: DoseFilter;
  /** These hold for every dose, an extra one too. */
  limits?: Limit[];
}

export interface ProductRule {
  products: string[];
  source?: string;
  limits?: Limit[];
  /** From this age the products stand for other antigens than their own. */
  judgedAs?: { minAge: Age; antigens: string[] };
}

export interface Antigen extends Named {
  id: string;
  /** The antigen's series begin afresh each year on this day. */
  seasonStart?: DayOfYear;
}

/** The days that a live product of `later` must lie after one of `earlier`. */
export interface LivePair {
  earlier: string[];
  later: string[];
  days: number;
  daysAfterInvalid?: number;
}

export interface LiveSpacing {
  source?: string;
  exemptRoutes?: Route[];
  /** When set, only these pairs need spacing. */
  pairs?: LivePair[];
}

/** A row of "Next doses": a vaccine as a nurse thinks of it, and whom to suggest it to. */
export interface Offer extends Named {
  products: string[];
  minAge?: Age;
  maxAge?: Age;
  season?: { from: DayOfYear; until: DayOfYear };
  /** Any one of these must hold on the first day on which the dose can be given. */
  onlyWhen?: Condition[];
}
