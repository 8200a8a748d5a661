import { checkExpiry, checkRecalls } from './checkPack';
import type { Day } from './day';
import type { Finding } from './finding';
import { countedDoses, type HistoryEntry } from './history';
import type { Recall } from './notice';
import type { Patient } from './patient';
import { productById, type Product } from './product';
import { checkSchedule } from './rules/checkSchedule';
import type { Catalog } from './rules/ruleSet';

export interface DoseFacts {
  product: Product;
  lot: string;
  /** Null while the form has none yet. */
  expiry: Day | null;
  date: Day;
  today: Day;
  patient: Pick<Patient, 'birthDate' | 'sex'>;
  /** Null when the history has not reached the phone. */
  history: HistoryEntry[] | null;
  catalog: Catalog;
  recalls: Recall[];
}

export interface DoseCheck {
  /** Blocks first. */
  findings: Finding[];
  ruleVersion: string;
  doseNumber: number;
  earliestDate: Day | null;
}

/** The whole rule check. The form and the saving Function both run this. */
export function checkDose(facts: DoseFacts): DoseCheck {
  const { patient, product, date, catalog } = facts;
  const history = countedDoses(facts.history ?? []);
  const schedule = checkSchedule({ patient, history, product, date, catalog });
  const findings = [
    ...checkDate(date, patient.birthDate, facts.today),
    ...checkRecalls(product.id, facts.lot, facts.recalls),
    ...checkExpiry(facts.expiry, date),
    ...schedule.findings,
    ...checkHistoryKnown(facts.history, catalog),
  ];
  const blocks = findings.filter((finding) => finding.severity === 'block');
  const warnings = findings.filter((finding) => finding.severity === 'warn');
  return { ...schedule, findings: [...blocks, ...warnings] };
}

/** A dose is recorded once given, so its date lies between the patient's birth and today. */
export function checkDate(date: Day, birthDate: Day, today: Day): Finding[] {
  if (date > today) return [{ kind: 'future-date', severity: 'block' }];
  if (date < birthDate) return [{ kind: 'before-birth', severity: 'block' }];
  return [];
}

/** A history that is missing, whole or in part, must never pass for a clean one. */
function checkHistoryKnown(history: HistoryEntry[] | null, catalog: Catalog): Finding[] {
  if (history === null) return [{ kind: 'history-not-loaded', severity: 'warn' }];
  const known = countedDoses(history).every((dose) =>
    productById(catalog.products, dose.productId),
  );
  return known ? [] : [{ kind: 'unknown-earlier-product', severity: 'warn' }];
}

/** The dose that the history already holds for one of this product's antigens on this date. */
export function sameDayDose(facts: DoseFacts): HistoryEntry | undefined {
  return countedDoses(facts.history ?? []).find((dose) => {
    const antigens = productById(facts.catalog.products, dose.productId)?.antigen ?? [];
    return dose.date === facts.date && antigens.some((one) => facts.product.antigen.includes(one));
  });
}
