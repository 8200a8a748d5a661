import type { Consent } from './consent';
import { searchKey } from './typedText';

/** The patients who share their family name and birth date with another, as twins do. */
export function lookAlikeIds(consents: Record<string, Consent | null>): Set<string> {
  const groups = new Map<string, string[]>();
  for (const [patientId, consent] of Object.entries(consents)) {
    if (!consent) continue;
    const likeness = `${searchKey(consent.familyName)} ${consent.birthDate}`;
    groups.set(likeness, [...(groups.get(likeness) ?? []), patientId]);
  }
  return new Set([...groups.values()].filter((ids) => ids.length > 1).flat());
}
