import type { Day } from '../../../../src/domain/day';
import { productByGtin, type Product } from '../../../../src/domain/product';
import type { Facts } from '../../../../src/domain/rules/chart';
import { checkSchedule } from '../../../../src/domain/rules/checkSchedule';
import type { RuleSet } from '../../../../src/domain/rules/ruleSet';
import { asDay, asGtin, asListOf, asOneOf, asSex, asText, BadValue } from './cells';
import { readTable } from './table';

const COLUMNS = ['id', 'birth_date', 'sex', 'history', 'gtin', 'date', 'expected'] as const;
const OUTCOMES = ['pass', 'warn', 'block'] as const;

/** One dose for one patient, and the worst finding that it should give. */
interface Case extends Omit<Facts, 'catalog'> {
  id: string;
  product: Product;
  date: Day;
  expected: (typeof OUTCOMES)[number];
}

interface CaseResult {
  isRight: boolean;
  /** The id and the outcome, then what led to it. */
  line: string;
}

export function tryCases(path: string, products: Product[], ruleSet: RuleSet): CaseResult[] {
  const catalog = { products, ruleSets: [ruleSet] };
  return readCases(path, products).map(({ id, expected, ...dose }) => {
    const { findings, earliestDate } = checkSchedule({ ...dose, catalog });
    const outcome = findings[0]?.severity ?? 'pass';
    const words = [id, outcome, ...findings.map(({ kind }) => kind)];
    if (earliestDate) words.push(`(can be given from ${earliestDate})`);
    if (outcome !== expected) words.push(`MISMATCH: expected ${expected}`);
    return { isRight: outcome === expected, line: words.join(' ') };
  });
}

/** A version that takes effect next year would otherwise judge none of this year's cases. */
export function alwaysInForce(ruleSet: RuleSet): RuleSet {
  const effectiveFrom = '1900-01-01';
  const rules = ruleSet.rules.map((rule) =>
    rule.effectiveFrom > ruleSet.effectiveFrom ? rule : { ...rule, effectiveFrom },
  );
  return { ...ruleSet, effectiveFrom, rules };
}

function readCases(path: string, products: Product[]): Case[] {
  const asProduct = (cell: string): Product => {
    const product = productByGtin(products, asGtin(cell));
    if (!product) throw new BadValue(`"${cell}" is the GTIN of no product in the catalog`);
    return product;
  };
  const asDose = (item: string): Case['history'][number] => {
    const [gtin, date, ...more] = item.split('@');
    if (!gtin || !date || more.length > 0) throw new BadValue(`"${item}" is not GTIN@date`);
    return { productId: asProduct(gtin).id, date: asDay(date) };
  };
  return readTable(path, COLUMNS, (cell) => {
    const patient = { birthDate: cell('birth_date', asDay), sex: cell('sex', asSex) };
    const date = cell('date', asDay);
    if (date < patient.birthDate) throw new BadValue('date lies before birth_date');
    return {
      id: cell('id', asText),
      patient,
      history: cell('history', (items) => asListOf(asDose)(items.replace(/\s*[@＠]\s*/g, '@'))),
      product: cell('gtin', asProduct),
      date,
      expected: cell('expected', asOneOf(OUTCOMES)),
    };
  });
}
