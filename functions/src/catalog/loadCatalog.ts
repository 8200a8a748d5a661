import type { Catalog } from '../../../src/domain/rules/ruleSet';
import { readStoredCatalog, stampDocument, type StoredCatalog } from './storedCatalog';

let copy: StoredCatalog | undefined;

/** The catalog as last published. While the stamp stands still, this costs one small read. */
export async function loadCatalog(): Promise<Catalog> {
  const { updateTime } = await stampDocument().get();
  if (!updateTime || !copy?.stampedAt?.isEqual(updateTime)) copy = await readStoredCatalog();
  return copy.catalog;
}
