import { dayOfAge } from '../../../src/domain/rules/calendar';
import { limitInDays } from '../../../src/domain/rules/limits';
import type { Condition, DoseCount, Limit } from '../../../src/domain/rules/ruleOptions';
import type { Catalog, Rule, RuleSet } from '../../../src/domain/rules/ruleSet';
import { repeatsIn } from './repeats';
import { sameData } from './sameData';

/** A version is one Firestore document, which holds 1 MiB, and every phone keeps each version. */
const MAX_BYTES = 500_000;

/** Ages in months and in days can be compared only by counting both from some birth date. */
const ANY_BIRTH_DATE = '2001-01-01';

/** Whatever in a rule set can name products or hold a range. */
type Clause = Partial<Limit> & Condition & DoseCount;

export function isPublished(ruleSet: RuleSet, catalog: Catalog): boolean {
  return catalog.ruleSets.some(({ sequence, ...published }) => sameData(published, ruleSet));
}

/** Why this version cannot join the catalog; empty if it can. */
export function ruleSetProblems(ruleSet: RuleSet, catalog: Catalog): string[] {
  if (Buffer.byteLength(JSON.stringify(ruleSet)) > MAX_BYTES) {
    return [`The rule set is over the limit of ${MAX_BYTES / 1000} kB.`];
  }
  const places = ruleSet.rules.map(
    ({ doseNumber, antigen, series }) =>
      `dose ${doseNumber} of ${antigen} (${series ?? 'no series'})`,
  );
  const isTaken = catalog.ruleSets.some(({ version }) => version === ruleSet.version);
  const problems = [
    ...repeatsIn(ruleSet.rules.map(({ id }) => id)).map((id) => `id: two rules are called ${id}`),
    ...repeatsIn(places).map((place) => `doseNumber: ${place} has two rules`),
    ...repeatsIn((ruleSet.series ?? []).map(({ id }) => id)).map(
      (id) => `id: two series are called ${id}`,
    ),
    ...ruleSet.rules.flatMap((rule) =>
      ruleProblems(rule, ruleSet, catalog).map((problem) => `rule ${rule.id}: ${problem}`),
    ),
    ...clausesByPlace(ruleSet).flatMap(([place, clauses]) =>
      withInner(clauses)
        .flatMap((clause) => clauseProblems(clause, ruleSet, catalog))
        .map((problem) => `${place}: ${problem}`),
    ),
    ...(isTaken
      ? [
          `version: ${ruleSet.version} is published, and records cite it. Give these rules a new version.`,
        ]
      : []),
  ];
  return [...new Set(problems)];
}

function ruleProblems(rule: Rule, ruleSet: RuleSet, { products }: Catalog): string[] {
  const series = ruleSet.series?.find(({ id }) => id === rule.series);
  const always = [limitInDays(rule), ...(series?.limits ?? []), ...(rule.limits ?? [])].filter(
    ({ when, unless }) => !when && !unless,
  );
  const antigens = [
    ...products.flatMap(({ antigen }) => antigen),
    ...(ruleSet.productRules ?? []).flatMap(({ judgedAs }) => judgedAs?.antigens ?? []),
  ];

  const problems = [];
  if ((rule.maxAgeDays ?? Infinity) < rule.minAgeDays) {
    problems.push('maxAgeDays lies under minAgeDays');
  } else if (leavesNoAge(always, ruleSet)) {
    problems.push('maxAge lies under minAge');
  }
  if (rule.doseNumber > rule.maxDoses) problems.push('doseNumber lies over maxDoses');
  if (rule.limits?.some(({ afterDose = 0 }) => afterDose >= rule.doseNumber)) {
    problems.push('afterDose must name an earlier dose');
  }
  if (rule.series && !series) problems.push(`no series is called ${rule.series}`);
  if (!antigens.includes(rule.antigen)) problems.push(`no product has the antigen ${rule.antigen}`);
  return problems;
}

function clauseProblems(clause: Clause, ruleSet: RuleSet, catalog: Catalog): string[] {
  const { products, onlyProducts, keepProducts, afterProducts } = clause;
  const problems = [products, onlyProducts, keepProducts, afterProducts]
    .flatMap((ids) => ids ?? [])
    .filter((id) => !catalog.products.some((product) => product.id === id))
    .map((id) => `no product is called ${id}`);
  if (leavesNoAge([clause], ruleSet)) problems.push('maxAge lies under minAge');
  if (isBackwards(clause.from, clause.until)) problems.push('until lies before from');
  if (isBackwards(clause.bornFrom, clause.bornUntil))
    problems.push('bornUntil lies before bornFrom');
  if (isBackwards(clause.atLeast, clause.atMost)) problems.push('atMost lies under atLeast');
  if ((clause.afterDose || afterProducts) && !clause.minInterval) {
    problems.push('afterDose and afterProducts need a minInterval');
  }
  return problems;
}

function clausesByPlace(ruleSet: RuleSet): [place: string, clauses: (Clause | undefined)[]][] {
  const { rules, series = [], productRules = [], offers = [], liveSpacing } = ruleSet;
  const places = new Map<string, (Clause | undefined)[]>();
  for (const { id, limits = [], skipWhen = [] } of rules) {
    places.set(`rule ${id}`, [...limits, ...skipWhen]);
  }
  for (const { id, when, startsWhen, counts, limits = [] } of series) {
    places.set(`series ${id}`, [when, startsWhen, counts, ...limits]);
  }
  productRules.forEach(({ products, limits = [] }, index) => {
    places.set(`productRules[${index}]`, [{ products }, ...limits]);
  });
  offers.forEach((offer, index) => {
    places.set(`offers[${index}]`, [offer, ...(offer.onlyWhen ?? [])]);
  });
  liveSpacing?.pairs?.forEach(({ earlier, later }, index) => {
    places.set(`liveSpacing.pairs[${index}]`, [{ products: [...earlier, ...later] }]);
  });
  return [...places];
}

function withInner(clauses: (Clause | undefined)[]): Clause[] {
  return clauses.flatMap((clause) => {
    if (!clause) return [];
    const { when, unless = [], earlier = [] } = clause;
    return [clause, ...withInner([when, ...unless, ...earlier])];
  });
}

function leavesNoAge(clauses: Clause[], ruleSet: RuleSet): boolean {
  const days = (edge: 'minAge' | 'maxAge'): string[] =>
    clauses
      .flatMap((clause) => clause[edge] ?? [])
      .map((age) => dayOfAge(ANY_BIRTH_DATE, age, ruleSet))
      .sort();
  return isBackwards(days('minAge').at(-1), days('maxAge')[0]);
}

function isBackwards<T extends string | number>(low: T | undefined, high: T | undefined): boolean {
  return low !== undefined && high !== undefined && high < low;
}
