import type { Instant } from './day';

interface Timestamp {
  toMillis(): Instant;
}

function isTimestamp(value: unknown): value is Timestamp {
  return typeof value === 'object' && value !== null && 'toMillis' in value;
}

/** A stored document as the domain sees it: with its id, and with instants for timestamps. */
export function fromDocument<T>(document: { id: string; data(): object | undefined }): T {
  const fields = Object.entries(document.data() ?? {}).map(([field, value]): [string, unknown] => [
    field,
    isTimestamp(value) ? value.toMillis() : value,
  ]);
  return { ...Object.fromEntries(fields), id: document.id } as T;
}
