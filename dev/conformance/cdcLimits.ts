import type { Product } from '../../src/domain/product';
import type { Interval, Limit } from '../../src/domain/rules/ruleOptions';
import { cvxOf, idsFor, productId } from './cdcProducts';
import { agesIn, inEffect, spanIn } from './ranges';
import { all, text, type Element } from './supportingData';

const severity = 'block';

/** What a dose of a series needs. CDC's "absolute" minimums already hold its four days of grace. */
export function limitsOf(dose: Element, products: Product[]): Limit[] {
  return [...ageLimits(dose), ...intervalLimits(dose, products), ...vaccineLimits(dose, products)];
}

function ageLimits(dose: Element): Limit[] {
  return all(dose, 'age').map((age) => ({
    severity,
    ...agesIn(age, 'absMinAge', 'maxAge'),
    when: inEffect(age),
  }));
}

/** A dose that misses an interval is still valid if it keeps the allowable one. */
function intervalLimits(dose: Element, products: Product[]): Limit[] {
  const unless = all(dose, 'allowableInterval').map((allowable) => ({
    ...intervalOf(allowable, products),
    ...inEffect(allowable),
  }));
  return all(dose, 'interval').map((interval) => ({
    severity,
    ...intervalOf(interval, products),
    when: inEffect(interval),
    unless,
  }));
}

function intervalOf(interval: Element, products: Product[]): Interval {
  const mostRecent = text(interval, 'fromMostRecent');
  return {
    minInterval: spanIn(interval, 'absMinInt'),
    afterDose: Number(text(interval, 'fromTargetDose')) || undefined,
    afterProducts: mostRecent ? idsFor(mostRecent, products) : undefined,
  };
}

/** The vaccine must be allowable or preferable, and given within the ages listed with it. */
function vaccineLimits(dose: Element, products: Product[]): Limit[] {
  const allowable = all(dose, 'allowableVaccine');
  const onlyPreferable = all(dose, 'preferableVaccine').filter(
    (vaccine) => !allowable.map(cvxOf).includes(cvxOf(vaccine)),
  );
  const vaccines = [...allowable, ...onlyPreferable];
  const idsOf = (vaccine: Element): string[] =>
    text(vaccine, 'mvx')
      ? [productId(cvxOf(vaccine), text(vaccine, 'mvx'))]
      : idsFor(cvxOf(vaccine), products);

  const ownAges = vaccines.map((vaccine): Limit => ({
    severity,
    ...agesIn(vaccine, 'beginAge', 'endAge'),
    when: { products: idsOf(vaccine) },
  }));
  return [{ severity, onlyProducts: vaccines.flatMap(idsOf) }, ...ownAges];
}
