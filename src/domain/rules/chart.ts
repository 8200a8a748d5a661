import type { Day } from '../day';
import type { Patient } from '../patient';
import { productById, type Product } from '../product';
import { compareDays, dayOfAge } from './calendar';
import type { Age, ProductRule } from './ruleOptions';
import { ruleSetOn, type Catalog, type RuleSet } from './ruleSet';

/** What every question to the engine begins with. */
export interface Facts {
  patient: Pick<Patient, 'birthDate' | 'sex'>;
  /** The doses that count, in any order. */
  history: { productId: string; date: Day }[];
  catalog: Catalog;
}

export interface Dose {
  product: Product;
  date: Day;
  /** What the product stands for at the patient's age on that date. */
  antigens: string[];
}

/** A patient's doses, oldest first, as one version of the rules reads them. */
export interface Chart extends Facts {
  ruleSet: RuleSet;
  doses: Dose[];
}

export function chartOn({ patient, history, catalog }: Facts, day: Day): Chart {
  const noRules: RuleSet = { version: 'none', effectiveFrom: day, rules: [] };
  const ruleSet = ruleSetOn(catalog.ruleSets, day) ?? noRules;
  const chart: Chart = { patient, history, catalog, ruleSet, doses: [] };
  for (const { productId, date } of history) {
    const product = productById(catalog.products, productId);
    if (product) chart.doses.push(doseOf(chart, product, date));
  }
  chart.doses.sort(oldestFirst);
  return chart;
}

export function withDose(chart: Chart, dose: Dose): Chart {
  return { ...chart, doses: [...chart.doses, dose].sort(oldestFirst) };
}

export function doseOf(chart: Chart, product: Product, date: Day): Dose {
  const rule = chart.ruleSet.productRules?.find(
    ({ products, judgedAs }) =>
      judgedAs && products.includes(product.id) && date >= dayAt(chart, judgedAs.minAge),
  );
  return { product, date, antigens: rule?.judgedAs?.antigens ?? product.antigen };
}

/** The same antigen on the same date counts once. */
export function dosesOfAntigen(chart: Chart, antigen: string): Dose[] {
  return chart.doses
    .filter((dose) => dose.antigens.includes(antigen))
    .filter((dose, index, doses) => dose.date !== doses[index - 1]?.date);
}

export function countUpTo(chart: Chart, antigen: string, day: Day): number {
  return dosesOfAntigen(chart, antigen).filter((dose) => dose.date <= day).length;
}

/** The count of prior doses plus one; for a combination, of the antigen with the fewest. */
export function suggestDoseNumber(chart: Chart, dose: Dose): number {
  const counts = dose.antigens.map((antigen) => countUpTo(chart, antigen, dose.date));
  return Math.min(...counts) + 1;
}

export function productRulesFor(chart: Chart, product: Product): ProductRule[] {
  return (chart.ruleSet.productRules ?? []).filter((rule) => rule.products.includes(product.id));
}

/** The day on which the patient reaches an age. */
export function dayAt(chart: Chart, age: Age): Day {
  return dayOfAge(chart.patient.birthDate, age, chart.ruleSet);
}

/** Doses of one day go by product, so that the order of the history never changes a result. */
function oldestFirst(a: Dose, b: Dose): number {
  return compareDays(a.date, b.date) || (a.product.id < b.product.id ? -1 : 1);
}
