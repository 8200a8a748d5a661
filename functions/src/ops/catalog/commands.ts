import type { Command } from 'commander';
import { ruleSetOn } from '../../../../src/domain/rules/ruleSet';
import { productProblems } from '../../catalog/productProblems';
import { publishProducts, publishRuleSet } from '../../catalog/publish';
import { isPublished, ruleSetProblems } from '../../catalog/ruleSetProblems';
import { readStoredCatalog } from '../../catalog/storedCatalog';
import { confirm, OpsError, requireProject } from '../terminal';
import { alwaysInForce, tryCases } from './cases';
import { productChanges, ruleSetChanges } from './changes';
import { refuseFile } from './inputFile';
import { readProductsFile } from './productsFile';
import { readRulesFile } from './rulesFile';
import { SHIPPED_FILES } from './shippedCatalog';

export function addCatalogCommands(program: Command): void {
  const rules = program.command('rules').description('Try and publish vaccination rules.');
  rules
    .command('publish')
    .description('Check a version of the rules, show what changes, and publish it.')
    .argument('[file]', 'the rules, in YAML', SHIPPED_FILES.rules)
    .option('--cases <file>', 'the cases that the rules must get right', SHIPPED_FILES.cases)
    .option('-y, --yes', 'do not ask before publishing')
    .action(publishRulesFile);
  rules
    .command('try')
    .description('Judge a file of cases against catalog/. Needs no project.')
    .argument('<file>', 'the cases, in CSV')
    .option('--rules <file>', 'judge by these rules, whichever day they take effect on')
    .action(tryCasesFile);
  program
    .command('products')
    .description('Publish vaccine products.')
    .command('publish')
    .description('Check the products, show what changes, and publish them. Deletes none.')
    .argument('[file]', 'the products, in CSV', SHIPPED_FILES.products)
    .option('-y, --yes', 'do not ask before publishing')
    .action(publishProductsFile);
}

function tryCasesFile(file: string, options: { rules?: string }): void {
  const products = readProductsFile(SHIPPED_FILES.products);
  refuseFile(SHIPPED_FILES.products, productProblems(products, []));
  const rulesFile = options.rules ?? SHIPPED_FILES.rules;
  const ruleSet = readRulesFile(rulesFile);
  refuseFile(rulesFile, ruleSetProblems(ruleSet, { products, ruleSets: [] }));

  const results = tryCases(file, products, options.rules ? alwaysInForce(ruleSet) : ruleSet);
  console.log(results.map(({ line }) => line).join('\n'));
  const wrong = results.filter(({ isRight }) => !isRight).length;
  if (wrong > 0) throw new OpsError(`${wrong} of ${results.length} cases did not go as expected.`);
}

async function publishRulesFile(
  file: string,
  options: { cases: string; yes?: boolean },
): Promise<void> {
  const ruleSet = readRulesFile(file);
  const { version, effectiveFrom } = ruleSet;
  requireProject();
  const { catalog } = await readStoredCatalog();
  if (isPublished(ruleSet, catalog)) return console.log(`${version} is already published.`);
  if (catalog.products.length === 0) {
    throw new OpsError('Rules name products, and none is published. Run "products publish" first.');
  }
  refuseFile(file, ruleSetProblems(ruleSet, catalog));
  const results = tryCases(options.cases, catalog.products, alwaysInForce(ruleSet));
  const failures = results.filter(({ isRight }) => !isRight);
  refuseFile(
    options.cases,
    failures.map(({ line }) => `${version} fails the case ${line}`),
  );

  const inForce = ruleSetOn(catalog.ruleSets, effectiveFrom);
  const changes = ruleSetChanges(inForce, ruleSet);
  console.log(`${version} gets all ${results.length} cases right.`);
  if (inForce) console.log(`It takes the place of ${inForce.version}.`);
  console.log(changes.join('\n') || 'No rule changes.');
  for (const later of catalog.ruleSets.filter((other) => other.effectiveFrom > effectiveFrom)) {
    console.log(`Note: ${later.version} still takes over on ${later.effectiveFrom}.`);
  }
  await confirm(`Publish ${version}, in force from ${effectiveFrom}?`, options.yes);
  await publishRuleSet(ruleSet);
  console.log(`Published ${version}, in force from ${effectiveFrom}.`);
}

async function publishProductsFile(file: string, options: { yes?: boolean }): Promise<void> {
  const products = readProductsFile(file);
  requireProject();
  const published = (await readStoredCatalog()).catalog.products;
  refuseFile(file, productProblems(products, published));

  const kept = published.filter(({ id }) => !products.some((product) => product.id === id));
  if (kept.length > 0) {
    console.log(`Kept, though not in the file: ${kept.map(({ id }) => id).join(', ')}`);
  }
  const changes = productChanges(published, products);
  if (changes.length === 0) return console.log('These products are already published.');
  console.log(changes.join('\n'));
  await confirm('Publish these changes?', options.yes);
  await publishProducts(products);
  console.log(`Published. The catalog holds ${products.length + kept.length} products.`);
}
