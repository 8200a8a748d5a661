import type { Product } from '../../../src/domain/product';
import type { RuleSet } from '../../../src/domain/rules/ruleSet';
import { toDocument } from '../documents';
import { db } from '../firebase';
import { productProblems } from './productProblems';
import { isPublished, ruleSetProblems } from './ruleSetProblems';
import { readCatalogIn, stampDocument } from './storedCatalog';

/** Adds and updates products, all at once. It deletes none, as records and histories cite them. */
export async function publishProducts(products: Product[]): Promise<void> {
  await db.runTransaction(async (transaction) => {
    const { catalog, sequence } = await readCatalogIn(transaction);
    refuseIfAny(productProblems(products, catalog.products));
    for (const product of products) {
      transaction.set(db.collection('products').doc(product.id), toDocument(product));
    }
    transaction.set(stampDocument(), { sequence: sequence + 1 });
  });
}

/** Adds a version. Publishing the very same version again changes nothing. */
export async function publishRuleSet(ruleSet: RuleSet): Promise<void> {
  await db.runTransaction(async (transaction) => {
    const stored = await readCatalogIn(transaction);
    if (isPublished(ruleSet, stored.catalog)) return;
    refuseIfAny(ruleSetProblems(ruleSet, stored.catalog));
    const sequence = stored.sequence + 1;
    transaction.create(db.collection('rules').doc(ruleSet.version), { ...ruleSet, sequence });
    transaction.set(stampDocument(), { sequence });
  });
}

function refuseIfAny(problems: string[]): void {
  if (problems.length > 0) throw new Error(['Nothing was published.', ...problems].join('\n'));
}
