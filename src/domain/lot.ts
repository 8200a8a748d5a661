import { string, type StringSchema } from 'yup';
import { bareCode, toAscii } from './typedText';
import { invalid } from './validation';

/** GS1 allows a lot up to 20 characters from this set. */
const GS1_LOT = /^[A-Za-z0-9!"%&'()*+,\-./:;<=>?_]{1,20}$/;

export function isLot(text: string): boolean {
  return GS1_LOT.test(text) && /[A-Za-z0-9]/.test(text);
}

/** Two lots are the same when their keys are. Leading zeros count. */
export function lotKey(lot: string): string {
  return bareCode(lot);
}

export const lotSchema: StringSchema<string> = string()
  .transform((lot: unknown) => (typeof lot === 'string' ? toAscii(lot).replace(/\s/g, '') : lot))
  .required(invalid('lot'))
  .test('lot', invalid('lot'), isLot);
