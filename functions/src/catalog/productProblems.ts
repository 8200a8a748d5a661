import type { Product } from '../../../src/domain/product';
import { repeatsIn } from './repeats';

/** Every phone holds all the products, and one transaction writes them. */
const MAX_PRODUCTS = 450;

/** Why these products cannot join those that are published; empty if they can. */
export function productProblems(products: Product[], published: Product[]): string[] {
  const ids = products.map(({ id }) => id);
  const all = [...products, ...published.filter(({ id }) => !ids.includes(id))];
  if (all.length > MAX_PRODUCTS) {
    return [`The catalog would hold ${all.length} products, and the limit is ${MAX_PRODUCTS}.`];
  }
  const sharedGtins = repeatsIn(all.flatMap(({ gtins }) => gtins)).map((gtin) => {
    const owners = all.filter(({ gtins }) => gtins.includes(gtin)).map(({ id }) => id);
    return `gtins: ${gtin} belongs to both ${owners.join(' and ')}`;
  });
  return [...repeatsIn(ids).map((id) => `id: two products are called ${id}`), ...sharedGtins];
}
