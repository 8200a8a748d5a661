import { clinicSees, namePrefix, periodStart, searchableIdentity, type Consent } from './consent';

const NOW = Date.parse('2027-05-20T10:00Z');
const WEEK_AGO = Date.parse('2027-05-13T10:00Z');

function isSeen(consent: Pick<Consent, 'revokedAt' | 'lastActivityAt'>): boolean {
  return clinicSees(consent as Consent, periodStart(NOW, 7));
}

function finds(typed: string, familyName: string, givenName: string): boolean {
  const { namePrefixes } = searchableIdentity({ familyName, givenName, birthDate: '2026-01-01' });
  return namePrefixes.includes(namePrefix(typed));
}

test('a patient is seen until the period ends', () => {
  expect(isSeen({ revokedAt: null, lastActivityAt: WEEK_AGO })).toBe(true);
});

test('a patient is not seen a moment later', () => {
  expect(isSeen({ revokedAt: null, lastActivityAt: WEEK_AGO - 1 })).toBe(false);
});

test('a patient who has revoked is not seen', () => {
  expect(isSeen({ revokedAt: NOW, lastActivityAt: NOW })).toBe(false);
});

test.each(['m', 'MORI', 'mori h', 'Hana Mo'])('%j finds Mori Hana', (typed) => {
  expect(finds(typed, 'Mori', 'Hana')).toBe(true);
});

test('the middle of a name finds nobody', () => {
  expect(finds('ori', 'Mori', 'Hana')).toBe(false);
});

test('a long name is found when typed in full', () => {
  expect(finds('Featherstonehaugh Alexandra', 'Featherstonehaugh', 'Alexandra')).toBe(true);
});

test('a character outside the basic plane is not cut in half', () => {
  expect(finds('𠮷', '𠮷田', '花')).toBe(true);
});
