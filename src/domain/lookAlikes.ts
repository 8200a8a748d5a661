import type { Consent } from './consent';
import { searchKey } from './typedText';

/** The patients who share their family name and birth date with another, as twins do. */
export function lookAlikeIds(consents: Consent[]): Set<string> {
  const groups = new Map<string, string[]>();
  for (const { patientId, familyName, birthDate } of consents) {
    const likeness = `${searchKey(familyName)} ${birthDate}`;
    groups.set(likeness, [...(groups.get(likeness) ?? []), patientId]);
  }
  return new Set([...groups.values()].filter((ids) => ids.length > 1).flat());
}
