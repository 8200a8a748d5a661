import { array, lazy, object, string, type InferType, type StringSchema } from 'yup';
import { toAscii } from '../../../../src/domain/typedText';

const MAX_PRODUCTS = 20;

function textSchema(longest: number): StringSchema<string> {
  return string()
    .typeError('${path} must be text.')
    .transform((value: unknown) => (typeof value === 'string' ? value.trim() : value))
    .required('${path} is missing or blank.')
    .max(longest, '${path} is longer than ${max} characters.');
}

const lotTextSchema = textSchema(30_000);

/** A text or a list of texts. It may be left out, but never blank. */
const lotsSchema = lazy((value: unknown) => {
  if (value === undefined) return string();
  return Array.isArray(value) ? array(lotTextSchema).min(1, '${path} is empty.') : lotTextSchema;
});

const UNKNOWN_FIELD = 'Unknown field: ${properties}. docs/notices.md lists the fields.';

const productSchema = object({ product: textSchema(200), lots: lotsSchema, exactLots: lotsSchema })
  .typeError('${path} must hold the fields product and lots.')
  .exact(UNKNOWN_FIELD);

const wordingSchema = object({
  kind: textSchema(20)
    .transform((kind: unknown) => (typeof kind === 'string' ? toAscii(kind).toLowerCase() : kind))
    .oneOf(['recall', 'safety', 'info'] as const, 'kind must be recall, safety or info.'),
  title: textSchema(200).matches(/^\P{Cc}*$/u, 'title must be one line of plain text.'),
  body: textSchema(4000),
  action: textSchema(2000),
});

export type ProductEntry = InferType<typeof productSchema>;

export const oneProductSchema = wordingSchema.concat(productSchema);

export const severalProductsSchema = wordingSchema
  .shape({
    products: array(productSchema)
      .typeError('products must be a list.')
      .required('products is blank.')
      .min(1, 'products is empty.')
      .max(MAX_PRODUCTS, 'List at most ${max} products.'),
  })
  .exact(UNKNOWN_FIELD);
