import {
  array,
  mixed,
  object,
  type ArraySchema,
  type ISchema,
  type MixedSchema,
  type ObjectShape,
  type AnyObject,
} from 'yup';
import { BadValue } from './cells';

/** A single value of a YAML file, read by the same functions as a spreadsheet's cell. */
export function value<T extends NonNullable<unknown>>(
  as: (text: string) => T,
): MixedSchema<T | undefined> {
  const read = (raw: unknown): T | BadValue | null => {
    if (raw === null) return null;
    if (typeof raw !== 'string') return new BadValue('must be a single value');
    try {
      return as(raw.trim());
    } catch (error) {
      if (error instanceof BadValue) return error;
      throw error;
    }
  };
  return mixed<T>()
    .transform(read)
    .test((result: unknown, { createError }) =>
      result instanceof BadValue ? createError({ message: () => result.message }) : true,
    );
}

export function listOf<T>(item: ISchema<T>): ArraySchema<T[] | undefined, AnyObject> {
  return array<AnyObject, T>(item).typeError('must be a list').min(1, 'is empty');
}

type Fields<Shape extends ObjectShape> = ReturnType<typeof object<AnyObject, Shape>>;

/** A misspelt field is refused, since ignoring it would drop a check without a word. */
export function fields<Shape extends ObjectShape>(shape: Shape): Fields<Shape> {
  return object(shape)
    .exact('has no field called ${properties}')
    .typeError('must be a set of fields');
}
