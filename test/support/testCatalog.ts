import type { Product } from '../../src/domain/product';
import type { Rule } from '../../src/domain/rules/ruleSet';

function testProduct(id: string, name: string, gtin: string): Product {
  return {
    id,
    name,
    nameJa: name,
    gtin,
    gtins: [gtin],
    yjCode: null,
    antigen: [id],
    maker: 'Test maker',
    route: 'sc',
    routes: ['sc'],
    live: false,
    withdrawn: false,
  };
}

// GS1 keeps the prefix 952 for examples.
export const TWENTY_DAY_VACCINE = testProduct('twenty-day', 'Twenty-day vaccine', '09520000000011');
export const UNRULED_VACCINE = testProduct('unruled', 'Unruled vaccine', '09520000000028');

export const TWENTY_DAY_RULES: Rule[] = [1, 2].map((doseNumber) => ({
  id: `twenty-day-${doseNumber}`,
  antigen: 'twenty-day',
  version: 'test',
  effectiveFrom: '2026-04-01',
  doseNumber,
  minAgeDays: 0,
  maxDoses: 2,
  severity: 'block',
  ...(doseNumber === 2 && { minIntervalDaysFromPrev: 20 }),
}));
