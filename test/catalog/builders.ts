import type { Day } from '../../src/domain/day';
import type { Sex } from '../../src/domain/patient';
import type { Product } from '../../src/domain/product';
import type { Facts } from '../../src/domain/rules/chart';
import type { Rule, RuleSet } from '../../src/domain/rules/ruleSet';

const EDITION = { version: 'v1', effectiveFrom: '2020-01-01' };

export function aProduct(id: string, antigen: string[], fields: Partial<Product> = {}): Product {
  const names = { id, name: id, nameJa: id, maker: 'Maker' };
  const codes = { gtin: '', gtins: [], yjCode: null };
  return {
    ...names,
    ...codes,
    antigen,
    route: 'sc',
    routes: ['sc'],
    live: false,
    withdrawn: false,
    ...fields,
  };
}

const PRODUCTS = {
  plain: aProduct('plain', ['a']),
  rival: aProduct('rival', ['a']),
  other: aProduct('other', ['b']),
  combined: aProduct('combined', ['a', 'b']),
  live: aProduct('live', ['a'], { live: true }),
  otherLive: aProduct('otherLive', ['b'], { live: true }),
  oralLive: aProduct('oralLive', ['b'], { live: true, route: 'oral' }),
};

export function aRule(fields: Partial<Rule> = {}): Rule {
  return {
    ...EDITION,
    id: 'rule',
    antigen: 'a',
    doseNumber: 1,
    minAgeDays: 0,
    maxDoses: 9,
    severity: 'block',
    ...fields,
  };
}

export function aRuleSet(fields: Partial<RuleSet> = {}): RuleSet {
  return { ...EDITION, rules: [aRule()], ...fields };
}

/** Reads earlier doses written as `product@date`. A bare date is a dose of the usual product. */
export function historyOf(doses: string[], usualProduct: string): Facts['history'] {
  return doses.map((dose) => ({
    productId: dose.slice(0, -11) || usualProduct,
    date: dose.slice(-10),
  }));
}

interface Scene extends Partial<RuleSet> {
  sex?: Sex;
  had?: string[];
  product?: keyof typeof PRODUCTS;
  date?: Day;
  laterVersions?: RuleSet[];
}

/** A dose on 1 June 2026 for a patient born on 1 January 2026, unless the scene says otherwise. */
export function aDose(scene: Scene): Facts & { product: Product; date: Day; today: Day } {
  const { sex = 'female', had = [], product = 'plain', date = '2026-06-01', ...rest } = scene;
  const { laterVersions = [], ...ruleSet } = rest;
  return {
    patient: { birthDate: '2026-01-01', sex },
    history: historyOf(had, product),
    product: PRODUCTS[product],
    date,
    today: date,
    catalog: { products: Object.values(PRODUCTS), ruleSets: [...laterVersions, aRuleSet(ruleSet)] },
  };
}
