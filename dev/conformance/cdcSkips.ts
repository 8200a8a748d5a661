import { BadValue } from '../../functions/src/ops/catalog/cells';
import type { Product } from '../../src/domain/product';
import type { Condition, DoseCount } from '../../src/domain/rules/ruleOptions';
import { idsFor } from './cdcProducts';
import { agesIn, datesIn, inEffect, spanIn } from './ranges';
import { all, text, type Element } from './supportingData';

/** The ways in which a dose of a series is skipped, less those that only steer CDC's forecasts. */
export function skipsOf(dose: Element, antigen: string, products: Product[]): Condition[] {
  const waysOf = (set: Element): Condition[] => {
    const conditions = all(set, 'condition').map((one) => conditionOf(one, antigen, products));
    const ways = text(set, 'conditionLogic') === 'AND' ? [conditions.reduce(both)] : conditions;
    return ways.map((way) => ({ ...way, ...inEffect(set) }));
  };
  return all(dose, 'conditionalSkip')
    .filter((skip) => text(skip, 'context') !== 'Forecast')
    .flatMap((skip) => {
      const sets = all(skip, 'set').map(waysOf);
      return text(skip, 'setLogic') === 'AND' ? sets.reduce(oneOfEach) : sets.flat();
    });
}

function both(a: Condition, b: Condition): Condition {
  return { ...a, ...b, earlier: [...(a.earlier ?? []), ...(b.earlier ?? [])] };
}

function oneOfEach(these: Condition[], those: Condition[]): Condition[] {
  return these.flatMap((one) => those.map((other) => both(one, other)));
}

function conditionOf(condition: Element, antigen: string, products: Product[]): Condition {
  const type = text(condition, 'conditionType').toLowerCase();
  if (type === 'age') return agesIn(condition, 'beginAge', 'endAge');
  if (type === 'interval') return { minInterval: spanIn(condition, 'interval') };
  if (type.startsWith('vaccine count')) return { earlier: [countOf(condition, antigen, products)] };
  throw new BadValue(`${antigen} skips a dose by "${type}", which our rules cannot express`);
}

function countOf(condition: Element, antigen: string, products: Product[]): DoseCount {
  const codes = text(condition, 'vaccineTypes');
  const ofAntigen = products.filter((product) => product.antigen.includes(antigen));
  return {
    products: codes ? idsFor(codes, products) : ofAntigen.map(({ id }) => id),
    wholeHistory: text(condition, 'doseType') === 'Total',
    ...agesIn(condition, 'beginAge', 'endAge'),
    ...datesIn(condition),
    ...boundsOf(text(condition, 'doseCountLogic'), Number(text(condition, 'doseCount'))),
  };
}

function boundsOf(logic: string, count: number): DoseCount {
  if (/greater/i.test(logic)) return { atLeast: count + 1 };
  if (/less/i.test(logic)) return { atMost: count - 1 };
  return { atLeast: count, atMost: count };
}
