import { PRODUCTS, SHIPPED } from '../../../../dev/fixtures/products';
import { scratchFile } from '../../../../test/support/scratchFile';
import { readNoticeFile } from './noticeFile';

const { influenza, hib } = PRODUCTS;
const WORDING = 'kind: recall\ntitle: Title\nbody: Body\naction: Action\n';
const HEAD = `${WORDING}product: ${hib.id}\n`;

function draftsOf(content: string | Buffer) {
  return readNoticeFile(scratchFile('notice.yaml', content), SHIPPED.products);
}

test('the sample recall says that it is made up, and covers a lot of the seed', () => {
  const [draft] = readNoticeFile('dev/samples/recall.yaml', SHIPPED.products);
  expect(draft).toMatchObject({ kind: 'recall', productId: influenza.id });
  expect(draft?.title).toContain('not a real recall');
  expect(draft?.lots).toContain('SF210');
});

test.each([...hib.gtins, hib.gtin.slice(1), hib.id, hib.name, hib.nameJa])(
  'a product can be named as %s',
  (named) => {
    const drafts = draftsOf(`${WORDING}product: ${named}\nlots: A1`);
    expect(drafts).toMatchObject([{ productId: hib.id }]);
  },
);

test('lots that look like numbers stay as written', () => {
  const drafts = draftsOf(`${HEAD}lots: [0677, 12E3, 0x1F, 1.50]`);
  expect(drafts).toMatchObject([{ lots: ['0677', '12E3', '0X1F', '1.50'] }]);
});

test('a lot that is listed twice counts once', () => {
  expect(draftsOf(`${HEAD}lots: A1~A2, a2`)).toMatchObject([{ lots: ['A1', 'A2'] }]);
});

test('a JSON file with two products gives a notice for each, with its own lots', () => {
  const products = [
    { product: hib.id, lots: ['HF053A、HF054A'] },
    { product: influenza.id, lots: 'MF005A' },
  ];
  const wording = { kind: 'safety', title: 'Title', body: 'Body', action: 'Action' };
  expect(draftsOf(JSON.stringify({ ...wording, products }))).toEqual([
    { ...wording, productId: hib.id, lots: ['HF053A', 'HF054A'] },
    { ...wording, productId: influenza.id, lots: ['MF005A'] },
  ]);
});

test('a file saved on Windows reads the same', () => {
  const text = `${HEAD}lots:\n  - A1\n  - A2\n`;
  expect(draftsOf(`\uFEFF${text.replaceAll('\n', '\r\n')}`)).toEqual(draftsOf(text));
});

test('a kind typed in full-width letters reads the same', () => {
  const drafts = draftsOf(`${HEAD.replace('recall', 'Ｒｅｃａｌｌ')}lots: A1`);
  expect(drafts).toMatchObject([{ kind: 'recall' }]);
});

test('"lots: all" means every lot', () => {
  expect(draftsOf(`${HEAD}lots: All`)).toMatchObject([{ lots: [] }]);
});

test('exactLots takes a lot that would otherwise be in doubt', () => {
  const drafts = draftsOf(`${HEAD}lots: A1\nexactLots: [1234-5678, ABC]`);
  expect(drafts).toMatchObject([{ lots: ['A1', '1234-5678', 'ABC'] }]);
});

test.each([
  ['', 'has no lots'],
  ['lots:', 'lots is missing or blank'],
  ['lots: " "', 'lots is missing or blank'],
  ['lots: null', 'lots is missing or blank'],
  ['lots: []', 'lots is empty'],
  ['lots: 、', 'has no lots'],
  ['lots:\n  - A1\n  -', 'lots[1] is missing or blank'],
  ['lots: al', '"AL" does not look like a lot'],
  ['lots: all, A1', '"ALL" does not look like a lot'],
  ['lots: { from: A1 }', 'lots must be text'],
  ['lot: A1', 'Unknown field: lot'],
  ['lots: A1\nlots: A2', 'keys must be unique'],
  ['exactLots: ロット', 'is not a lot'],
])('%j is an error, never a notice for every lot', (lots, message) => {
  expect(() => draftsOf(HEAD + lots)).toThrow(message);
});

const ENTRY = `{ product: ${hib.id}, lots: A1 }`;

test.each([
  ['kind must be recall, safety or info', `${HEAD.replace('recall', 'recal')}lots: A1`],
  ['title is missing or blank', `${HEAD.replace('Title', '')}lots: A1`],
  ['title must be one line', `${HEAD.replace('Title', '"A\\nB"')}lots: A1`],
  ['title is longer than 200', `${HEAD.replace('Title', 'x'.repeat(201))}lots: A1`],
  ['No product has the GTIN, id or name "Hib"', `${WORDING}product: Hib\nlots: A1`],
  ['A product is listed twice', `${WORDING}products: [${ENTRY}, ${ENTRY}]`],
  ['Unknown field: lots', `${WORDING}lots: A2\nproducts: [${ENTRY}]`],
  ['products is empty', `${WORDING}products: []`],
  ['A notice needs the fields', ''],
  ['not UTF-8', Buffer.from([0x89, 0xf1, 0x8e, 0xfb])],
])('a faulty file is refused: %s', (message, content) => {
  expect(() => draftsOf(content)).toThrow(message);
});
