import { useMemo } from 'react';

/** A copy of plain data that keeps its identity between renders until its content changes. */
export function useStable<T extends object>(value: T): T {
  const json = JSON.stringify(value);
  return useMemo(() => JSON.parse(json) as T, [json]);
}
