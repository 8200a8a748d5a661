import type { DocumentReference, Timestamp, Transaction } from 'firebase-admin/firestore';
import type { Product } from '../../../src/domain/product';
import type { Catalog, RuleSet } from '../../../src/domain/rules/ruleSet';
import { read, readAll } from '../documents';
import { db } from '../firebase';

export interface StoredCatalog {
  catalog: Catalog;
  /** How many times something has been published. */
  sequence: number;
  stampedAt: Timestamp | undefined;
}

/** Every publication writes this small document along with what it publishes. */
export function stampDocument(): DocumentReference {
  return db.doc('catalog/stamp');
}

/** The products, the rule sets and the stamp as they were at one instant. */
export function readStoredCatalog(): Promise<StoredCatalog> {
  return db.runTransaction(readCatalogIn, { readOnly: true });
}

export async function readCatalogIn(transaction: Transaction): Promise<StoredCatalog> {
  const [stamp, products, ruleSets] = await Promise.all([
    transaction.get(stampDocument()),
    transaction.get(db.collection('products')),
    transaction.get(db.collection('rules')),
  ]);
  return {
    catalog: {
      products: readAll<Product>(products),
      ruleSets: ruleSets.docs.map((document) => document.data() as RuleSet),
    },
    sequence: read<{ sequence: number }>(stamp)?.sequence ?? 0,
    stampedAt: stamp.updateTime,
  };
}
