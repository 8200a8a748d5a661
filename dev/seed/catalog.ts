import { publishProducts, publishRuleSet } from '../../functions/src/catalog/publish';
import { SHIPPED } from '../fixtures/products';

export async function publishShippedCatalog(): Promise<void> {
  await publishProducts(SHIPPED.products);
  await publishRuleSet(SHIPPED.ruleSet);
}
