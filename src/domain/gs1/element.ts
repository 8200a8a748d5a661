/** One field of a GS1 code: an application identifier, and the value that follows it. */
export interface Element {
  ai: string;
  value: string;
}

export const AI = { gtin: '01', lot: '10', expiry: '17', expiryTime: '7003' } as const;

export type BarcodeCause =
  | 'not-gs1'
  | 'no-gtin'
  | 'bad-check-digit'
  | 'bad-date'
  | 'cut-off'
  | 'bad-lot'
  | 'unknown-ai'
  | 'conflict';

export function valueOf(elements: Element[], ai: string): string | null {
  return elements.find((element) => element.ai === ai)?.value ?? null;
}
