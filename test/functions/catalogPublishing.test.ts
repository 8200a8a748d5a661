import { readFileSync } from 'node:fs';
import { loadCatalog } from '../../functions/src/catalog/loadCatalog';
import { publishProducts, publishRuleSet } from '../../functions/src/catalog/publish';
import { db } from '../../functions/src/firebase';
import { readShippedCatalog, SHIPPED_FILES } from '../../functions/src/ops/catalog/shippedCatalog';
import { ruleSetOn } from '../../src/domain/rules/ruleSet';
import { aRule, aRuleSet } from '../catalog/builders';
import { runOps } from '../support/runOps';
import { scratchFile } from '../support/scratchFile';

// The other tests share one catalog, so here the real module connects to a project of its own.
jest.mock('../../functions/src/firebase', () => {
  process.env.GCLOUD_PROJECT = 'demo-vialmark-catalog';
  jest.resetModules();
  return jest.requireActual<object>('../../functions/src/firebase');
});

const { products, ruleSet } = readShippedCatalog();
const shippedRules = readFileSync(SHIPPED_FILES.rules, 'utf8');
const nextRules = shippedRules
  .replace(/^version: .*/m, 'version: next')
  .replace(/^effectiveFrom: .*/m, 'effectiveFrom: 2099-04-01');

const publishRules = (content: string) =>
  runOps(['rules', 'publish', scratchFile('rules.yaml', content), '--yes']);
const versionOn = async (day: string) => ruleSetOn((await loadCatalog()).ruleSets, day)?.version;

beforeEach(async () => {
  await db.doc('rules/next').delete();
  await publishProducts(products);
  await publishRuleSet(ruleSet);
});

afterAll(() => db.terminate());

test('the catalog is loaded as it was published', async () => {
  const catalog = await loadCatalog();
  expect(catalog.ruleSets).toMatchObject([ruleSet]);
  expect(new Set(catalog.products)).toEqual(new Set(products));
});

test('the catalog is not read again while nothing is published', async () => {
  expect(await loadCatalog()).toBe(await loadCatalog());
});

test('a new version shows what it changes, and takes effect on its own date', async () => {
  await loadCatalog();
  const { stdout } = publishRules(
    nextRules.replace('minInterval: 5 years', 'minInterval: 6 years'),
  );
  expect(stdout).toContain('~ series ppsv limits.2.minInterval.years: 5 -> 6');
  expect(await versionOn('2099-03-31')).toBe(ruleSet.version);
  expect(await versionOn('2099-04-01')).toBe('next');
});

test('a correction takes the place of the version of the same day', async () => {
  await publishRuleSet({ ...ruleSet, version: 'next' });
  expect(await versionOn(ruleSet.effectiveFrom)).toBe('next');
});

test('an upper age under the lower is refused, and the old version stays in force', async () => {
  const rules = [aRule({ id: 'bcg-1', antigen: 'bcg', minAgeDays: 60, maxAgeDays: 30 })];
  const result = publishRules(JSON.stringify(aRuleSet({ effectiveFrom: '2099-04-01', rules })));
  expect(result.stderr).toContain('rule bcg-1: maxAgeDays lies under minAgeDays');
  expect(result.status).toBe(1);
  expect(await versionOn('2099-04-01')).toBe(ruleSet.version);
});

test('rules that fail a case of the catalog are refused', async () => {
  const { stderr } = publishRules(nextRules.replace('140 days', '139 days'));
  expect(stderr).toContain('next fails the case hepatitis-b-third-a-day-early');
  expect(await versionOn('2099-04-01')).toBe(ruleSet.version);
});

test('nothing is published unless the operator agrees', async () => {
  const { stderr } = runOps(['rules', 'publish', scratchFile('rules.yaml', nextRules)]);
  expect(stderr).toContain('Nothing was changed');
  expect(await versionOn('2099-04-01')).toBe(ruleSet.version);
});

test('a published version cannot be changed', async () => {
  const changed = { ...ruleSet, rules: ruleSet.rules.slice(1) };
  await expect(publishRuleSet(changed)).rejects.toThrow('Give these rules a new version');
});

test('publishing one changed product shows the change and keeps the others', async () => {
  const [header, first] = readFileSync(SHIPPED_FILES.products, 'utf8').split('\n');
  const file = scratchFile('products.csv', `${header}\n${first?.replace(',no,no,', ',no,yes,')}`);
  const { stdout } = runOps(['products', 'publish', file, '--yes']);
  expect(stdout).toContain('~ gobik withdrawn: false -> true');
  expect(new Set((await loadCatalog()).products)).toEqual(
    new Set([{ ...products[0], withdrawn: true }, ...products.slice(1)]),
  );
});
