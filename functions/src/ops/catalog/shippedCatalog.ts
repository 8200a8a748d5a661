import { resolve } from 'node:path';
import type { Product } from '../../../../src/domain/product';
import type { RuleSet } from '../../../../src/domain/rules/ruleSet';
import { readProductsFile } from './productsFile';
import { readRulesFile } from './rulesFile';

const FOLDER = resolve(__dirname, '../../../../catalog');

export const SHIPPED_FILES = {
  products: resolve(FOLDER, 'products.csv'),
  rules: resolve(FOLDER, 'rules.yaml'),
  cases: resolve(FOLDER, 'cases.csv'),
};

export function readShippedCatalog(): { products: Product[]; ruleSet: RuleSet } {
  return {
    products: readProductsFile(SHIPPED_FILES.products),
    ruleSet: readRulesFile(SHIPPED_FILES.rules),
  };
}
