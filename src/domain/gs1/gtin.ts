/** A GTIN of 8, 12, 13 or 14 digits in its 14-digit form. Null for any other text. */
export function toGtin14(text: string): string | null {
  return /^(\d{8}|\d{12,14})$/.test(text) ? text.padStart(14, '0') : null;
}

/** Weighted 3, 1, 3, 1 and so on, the 14 digits of a GTIN add up to a multiple of ten. */
export function isGtin(text: string): boolean {
  if (!/^\d{14}$/.test(text)) return false;
  const weighted = [...text].map((digit, index) => Number(digit) * (index % 2 === 0 ? 3 : 1));
  return weighted.reduce((sum, term) => sum + term) % 10 === 0;
}
