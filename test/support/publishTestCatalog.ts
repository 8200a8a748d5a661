import { SHIPPED } from '../../dev/fixtures/products';
import { publishProducts, publishRuleSet } from '../../functions/src/catalog/publish';
import { TWENTY_DAY_RULES, TWENTY_DAY_VACCINE, UNRULED_VACCINE } from './testCatalog';

/** Tests share one catalog, and keep apart by each making a clinic of its own. */
export async function publishTestCatalog(): Promise<void> {
  const { products, ruleSet } = SHIPPED;
  await publishProducts([...products, TWENTY_DAY_VACCINE, UNRULED_VACCINE]);
  await publishRuleSet({ ...ruleSet, rules: [...ruleSet.rules, ...TWENTY_DAY_RULES] });
}
