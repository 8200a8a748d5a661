/** For what a gate or provider further up has made sure of. */
export function required<T>(value: T | null | undefined): T {
  if (value === null || value === undefined) throw new Error('A screen was shown before its gate.');
  return value;
}
