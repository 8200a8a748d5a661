import { searchKey } from './typedText';

export const ROUTES = ['sc', 'im', 'id', 'oral', 'nasal', 'percutaneous'] as const;
export type Route = (typeof ROUTES)[number];

/** Something that the catalog names in English and in Japanese. */
export interface Named {
  name: string;
  nameJa: string;
}

export interface Product extends Named {
  id: string;
  /** The code of one vial or syringe. */
  gtin: string;
  /** Every code that the product is packed under: unit, carton and case. Holds `gtin` too. */
  gtins: string[];
  yjCode: string | null;
  antigen: string[];
  maker: string;
  /** The usual route. */
  route: Route;
  /** Every route that the product may be given by. Holds `route` too. */
  routes: Route[];
  live: boolean;
  /** No longer sold, and kept because histories hold it. */
  withdrawn: boolean;
}

export function productById(products: Product[], id: string): Product | undefined {
  return products.find((product) => product.id === id);
}

export function productByGtin(products: Product[], gtin: string): Product | undefined {
  return products.find((product) => product.gtins.includes(gtin));
}

export function searchProducts(products: Product[], text: string): Product[] {
  const words = text.split(/\s+/).map(searchKey);
  return products.filter(({ name, nameJa, maker, antigen }) => {
    const known = searchKey([name, nameJa, maker, ...antigen].join('|'));
    return words.every((word) => known.includes(word));
  });
}
