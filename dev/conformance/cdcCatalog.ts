import { asSex } from '../../functions/src/ops/catalog/cells';
import type { Product } from '../../src/domain/product';
import type { Series } from '../../src/domain/rules/ruleOptions';
import type { Catalog, Rule } from '../../src/domain/rules/ruleSet';
import { limitsOf } from './cdcLimits';
import { livePairsOf, productRulesOf, productsOf } from './cdcProducts';
import { skipsOf } from './cdcSkips';
import { agesIn } from './ranges';
import { all, text, texts, type Element, type SupportingData } from './supportingData';

const EDITION = { version: 'cdc', effectiveFrom: '1900-01-01' };

/** CDC's supporting data in the app's own rule format. */
export function cdcCatalog(data: SupportingData): Catalog {
  const products = productsOf(data);
  const series = [...data.series].sort((a, b) => preferenceOf(a) - preferenceOf(b));
  const ruleSet = {
    ...EDITION,
    onlyValidDosesCount: true,
    liveSpacing: { pairs: livePairsOf(data.schedule, products) },
    productRules: productRulesOf(data.schedule, products),
    series: series.map(seriesOf),
    rules: series.flatMap((one) => rulesOf(one, products)),
  };
  return { products, ruleSets: [ruleSet] };
}

/** CDC picks an "evaluation only" series only once it is complete, so it judges just a last dose. */
function seriesOf(series: Element): Series {
  const sexes = texts(series, 'requiredGender').map(asSex);
  const isEvaluationOnly = text(series, 'seriesType') === 'Evaluation Only';
  return {
    id: text(series, 'seriesName'),
    when: {
      sexes: sexes.length > 0 ? sexes : undefined,
      earlier: isEvaluationOnly ? [{ atLeast: all(series, 'seriesDose').length - 1 }] : [],
    },
    startsWhen: agesIn(all(series, 'selectSeries')[0], 'minAgeToStart', 'maxAgeToStart'),
  };
}

function rulesOf(series: Element, products: Product[]): Rule[] {
  const antigen = text(series, 'targetDisease');
  const doses = all(series, 'seriesDose');
  return doses.map((dose, index) => ({
    ...EDITION,
    id: `${text(series, 'seriesName')}/${index + 1}`,
    antigen,
    series: text(series, 'seriesName'),
    doseNumber: index + 1,
    minAgeDays: 0,
    maxDoses: doses.length,
    severity: 'block',
    limits: limitsOf(dose, products),
    skipWhen: skipsOf(dose, antigen, products),
    recurring: text(dose, 'recurringDose') === 'Yes',
  }));
}

function preferenceOf(series: Element): number {
  return Number(text(all(series, 'selectSeries')[0], 'seriesPreference'));
}
