import type { Day } from '../day';
import type { Named, Product } from '../product';
import type {
  Antigen,
  Condition,
  DayOfYear,
  Limit,
  LiveSpacing,
  Offer,
  ProductRule,
  Series,
} from './ruleOptions';
import type { Severity } from './scheduleFinding';

/** What one dose of one antigen needs. It also serves later doses that have no rule of their own. */
export interface Rule {
  id: string;
  antigen: string;
  version: string;
  effectiveFrom: Day;
  doseNumber: number;
  minAgeDays: number;
  maxAgeDays?: number | null;
  minIntervalDaysFromPrev?: number | null;
  maxDoses: number;
  severity: Severity;

  source?: string;
  series?: string;
  limits?: Limit[];
  /** When any one of these holds, the dose is judged by the next rule of the series. */
  skipWhen?: Condition[];
  /** The dose may be repeated without end. */
  recurring?: boolean;
}

export interface RuleSet {
  version: string;
  effectiveFrom: Day;
  rules: Rule[];

  /** The order of publishing. Of two versions that take effect on one day, the later one holds. */
  sequence?: number;
  /** With `day-before`, an age in months or years is reached on the eve of its anniversary. */
  ageCounting?: 'anniversary' | 'day-before';
  fiscalYearStart?: DayOfYear;
  /** An earlier dose that broke a rule does not advance its series. */
  onlyValidDosesCount?: boolean;
  liveSpacing?: LiveSpacing;
  antigens?: Antigen[];
  series?: Series[];
  productRules?: ProductRule[];
  offers?: Offer[];
}

export interface Catalog {
  products: Product[];
  ruleSets: RuleSet[];
}

/** The version in force on a day: the last one to have taken effect by then. */
export function ruleSetOn(ruleSets: RuleSet[], day: Day): RuleSet | undefined {
  return ruleSets
    .filter((ruleSet) => ruleSet.effectiveFrom <= day)
    .sort(oldestFirst)
    .pop();
}

export function antigenName(catalog: Catalog, antigen: string): Named {
  const named = [...catalog.ruleSets]
    .sort(oldestFirst)
    .flatMap((ruleSet) => ruleSet.antigens ?? [])
    .filter(({ id }) => id === antigen)
    .pop();
  return { name: named?.name ?? antigen, nameJa: named?.nameJa ?? antigen };
}

function oldestFirst(a: RuleSet, b: RuleSet): number {
  if (a.effectiveFrom === b.effectiveFrom) return (a.sequence ?? 0) - (b.sequence ?? 0);
  return a.effectiveFrom < b.effectiveFrom ? -1 : 1;
}
