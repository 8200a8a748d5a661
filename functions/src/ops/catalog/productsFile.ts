import { ROUTES, type Product } from '../../../../src/domain/product';
import { bareCode } from '../../../../src/domain/typedText';
import { asGtin, asId, asListOf, asOneOf, asText, asYesOrNo, BadValue } from './cells';
import { readTable } from './table';

const COLUMNS = [
  'id',
  'name',
  'name_ja',
  'maker',
  'antigens',
  'routes',
  'live',
  'withdrawn',
  'yj_code',
  'gtins',
] as const;

/** A row a product. Its first GTIN is the vial's, and its first route is the usual one. */
export function readProductsFile(path: string): Product[] {
  return readTable(path, COLUMNS, (cell) => {
    const gtins = cell('gtins', asOneOrMore(asGtin));
    const routes = cell('routes', asOneOrMore(asOneOf(ROUTES)));
    return {
      id: cell('id', asId),
      name: cell('name', asText),
      nameJa: cell('name_ja', asText),
      maker: cell('maker', asText),
      antigen: cell('antigens', asOneOrMore(asId)),
      route: routes[0],
      routes,
      live: cell('live', asYesOrNo),
      withdrawn: cell('withdrawn', asYesOrNo),
      yjCode: cell('yj_code', asYjCode),
      gtin: gtins[0],
      gtins,
    };
  });
}

function asOneOrMore<Item>(asItem: (cell: string) => Item): (cell: string) => [Item, ...Item[]] {
  return (cell) => {
    const [first, ...others] = new Set(asListOf(asItem)(cell));
    if (first === undefined) throw new BadValue('is empty');
    return [first, ...others];
  };
}

function asYjCode(cell: string): string | null {
  const code = bareCode(cell);
  if (!code) return null;
  if (/^\d{4}[0-9A-Z]{8}$/.test(code)) return code;
  throw new BadValue(`"${cell}" is not 12 digits and letters. Format the column as text`);
}
