import { isDeepStrictEqual } from 'node:util';

/** Compares what would be stored, so neither the order of fields nor an unset one matters. */
export function sameData(a: unknown, b: unknown): boolean {
  const [storedA, storedB] = JSON.parse(JSON.stringify([a, b])) as unknown[];
  return isDeepStrictEqual(storedA, storedB);
}
