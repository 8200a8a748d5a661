import { parse } from 'yaml';
import { ValidationError } from 'yup';
import { toGtin14 } from '../../../../src/domain/gs1/gtin';
import { isLot, lotKey, lotSchema } from '../../../../src/domain/lot';
import type { Product } from '../../../../src/domain/product';
import { bareCode, searchKey } from '../../../../src/domain/typedText';
import type { NoticeDraft } from '../../notices/issueNotice';
import { fileError, readText } from '../catalog/inputFile';
import { OpsError } from '../terminal';
import { MAX_LOTS, parseLotList } from './lotList';
import { oneProductSchema, severalProductsSchema, type ProductEntry } from './noticeSchema';

/** One notice for each product of the file. */
export function readNoticeFile(path: string, products: Product[]): NoticeDraft[] {
  const text = readText(path);
  try {
    return parseNoticeFile(text, products);
  } catch (error) {
    if (!(error instanceof Error)) throw error;
    throw fileError(path, ValidationError.isError(error) ? error.errors : [error.message]);
  }
}

function parseNoticeFile(text: string, products: Product[]): NoticeDraft[] {
  // The failsafe schema knows no numbers, so 0677 and 12E3 stay as they were written.
  const content: unknown = parse(text, { schema: 'failsafe', customTags: ['null'] });
  if (typeof content !== 'object' || content === null || Array.isArray(content)) {
    throw new OpsError('A notice needs the fields kind, title, body, action, product and lots.');
  }
  const schema = 'products' in content ? severalProductsSchema : oneProductSchema;
  const file = schema.validateSync(content, { abortEarly: false });
  const { kind, title, body, action } = file;

  const drafts = ('products' in file ? file.products : [file]).map((entry) => {
    const productId = findProduct(products, entry.product).id;
    return { kind, title, body, action, productId, lots: lotsOf(entry) };
  });
  if (new Set(drafts.map(({ productId }) => productId)).size < drafts.length) {
    throw new OpsError('A product is listed twice. Put all its lots in one entry.');
  }
  return drafts;
}

function findProduct(products: Product[], named: string): Product {
  const gtin = toGtin14(bareCode(named));
  const found = products.filter(
    ({ id, name, nameJa, gtins }) =>
      gtins.some((code) => code === gtin) ||
      [id, name, nameJa].map(searchKey).includes(searchKey(named)),
  );
  const [product] = found;
  if (!product) throw new OpsError(`No product has the GTIN, id or name "${named}".`);
  if (found.length > 1) throw new OpsError(`"${named}" names several products. Give the GTIN.`);
  return product;
}

/** An empty list means every lot, so nothing but the word `all` may lead to one. */
function lotsOf({ product, lots = [], exactLots = [] }: ProductEntry): string[] {
  const listed = [lots].flat().join('\n');
  const exact = [exactLots].flat().map(exactLot);
  if (bareCode(listed) === 'ALL' && exact.length === 0) return [];

  const byKey = new Map([...parseLotList(listed), ...exact].map((lot) => [lotKey(lot), lot]));
  if (byKey.size === 0) {
    throw new OpsError(`"${product}" has no lots. List them, or write "lots: all" for every lot.`);
  }
  if (byKey.size > MAX_LOTS) throw new OpsError(`List at most ${MAX_LOTS} lots.`);
  return [...byKey.values()];
}

function exactLot(text: string): string {
  const lot = lotSchema.cast(text);
  if (!isLot(lot)) throw new OpsError(`"${text}" under exactLots is not a lot.`);
  return lot;
}
