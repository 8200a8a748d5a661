import { productProblems } from '../../functions/src/catalog/productProblems';
import { readProductsFile } from '../../functions/src/ops/catalog/productsFile';
import { scratchFile } from '../support/scratchFile';
import { aProduct } from './builders';

// GS1 keeps the prefix 952 for examples.
const FILE = `id,name,name_ja,maker,antigens,routes,live,withdrawn,yj_code,gtins
duo,Duo,デュオ（２種）,Maker,a B,IM sc,FALSE,yes,,9520000000011 19520000000018
`;

const read = (content: string) => readProductsFile(scratchFile('products.csv', content));

test('a row is a product, whose first GTIN and first route are the usual ones', () => {
  expect(read(FILE)).toEqual([
    aProduct('duo', ['a', 'b'], {
      name: 'Duo',
      nameJa: 'デュオ（２種）',
      gtin: '09520000000011',
      gtins: ['09520000000011', '19520000000018'],
      route: 'im',
      routes: ['im', 'sc'],
      withdrawn: true,
    }),
  ]);
});

test.each([
  ['IM sc', 'iv', 'line 2: routes "iv" is not one of'],
  ['FALSE', '', 'line 2: live "" is not one of yes, no'],
  ['a B', '', 'line 2: antigens is empty'],
  ['duo', 'du/o', 'line 2: id "du/o" may hold only'],
  ['yes,', 'yes,6.31E+10', 'line 2: yj_code "6.31E+10" is not 12 digits and letters'],
])('with %j written as %j, the file is refused: %s', (right, wrong, message) => {
  expect(() => read(FILE.replace(right, wrong))).toThrow(message);
});

test('a GTIN cannot be taken from a published product', () => {
  const published = [aProduct('old', ['a'], { gtins: ['09520000000011'] })];
  expect(productProblems(read(FILE), published)).toEqual([
    'gtins: 09520000000011 belongs to both duo and old',
  ]);
});

test('two products cannot share an id', () => {
  const twins = [aProduct('twin', ['a']), aProduct('twin', ['b'])];
  expect(productProblems(twins, [])).toEqual(['id: two products are called twin']);
});
