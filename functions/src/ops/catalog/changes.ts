import type { Product } from '../../../../src/domain/product';
import type { RuleSet } from '../../../../src/domain/rules/ruleSet';
import { sameData } from '../../catalog/sameData';

type Parts = Map<string, unknown>;

/** A line for each product that is added (+) and each field that is changed (~). */
export function productChanges(published: Product[], products: Product[]): string[] {
  const after = new Map(products.map((product) => [product.id, product]));
  const before = published.filter(({ id }) => after.has(id));
  return changes(new Map(before.map((product) => [product.id, product])), after);
}

/** A line for each part that is added (+) or removed (-) and each field that is changed (~). */
export function ruleSetChanges(inForce: RuleSet | undefined, ruleSet: RuleSet): string[] {
  return changes(inForce ? partsOf(inForce) : new Map<string, unknown>(), partsOf(ruleSet));
}

function partsOf(ruleSet: RuleSet): Parts {
  const { version, effectiveFrom, sequence, rules, ...options } = ruleSet;
  const { series = [], antigens = [], productRules = [], offers = [], ...settings } = options;
  const parts: Parts = new Map(Object.entries(settings));
  const add = (name: string, part: unknown): void => {
    if (parts.has(name)) add(`${name} (another)`, part);
    else parts.set(name, part);
  };
  for (const one of antigens) add(`antigen ${one.id}`, one);
  for (const one of productRules) add(`product rule ${one.products[0]}`, one);
  for (const one of series) add(`series ${one.id}`, one);
  for (const { version, effectiveFrom: from, ...rule } of rules) {
    add(`rule ${rule.id}`, from > effectiveFrom ? { ...rule, effectiveFrom: from } : rule);
  }
  for (const one of offers) add(`offer ${one.name}`, one);
  return parts;
}

function changes(before: Parts, after: Parts): string[] {
  return [...new Set([...after.keys(), ...before.keys()])].flatMap((name) => {
    if (!before.has(name)) return [`+ ${name}`];
    if (!after.has(name)) return [`- ${name}`];
    return fieldChanges([name], before.get(name), after.get(name));
  });
}

function fieldChanges(path: string[], before: unknown, after: unknown): string[] {
  if (sameData(before, after)) return [];
  if (!hasFields(before) || !hasFields(after)) {
    const [name, ...field] = path;
    return [`~ ${`${name} ${field.join('.')}`.trim()}: ${show(before)} -> ${show(after)}`];
  }
  return Object.keys({ ...before, ...after }).flatMap((key) =>
    fieldChanges([...path, key], before[key], after[key]),
  );
}

/** A list of words reads better whole than item by item. */
function hasFields(value: unknown): value is Record<string, unknown> {
  if (Array.isArray(value)) return value.some(hasFields);
  return typeof value === 'object' && value !== null;
}

function show(value: unknown): string {
  return value === undefined || value === null ? 'nothing' : JSON.stringify(value);
}
