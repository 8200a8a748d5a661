import { DAY_MS } from './day';
import { changesBetween, editBar, recordReference, type VaccinationRecord } from './record';
import type { Member } from './staff';

const RECORD = {
  institutionId: 'sakura',
  createdBy: 'author',
  createdAt: 0,
  status: 'active',
  lot: 'KB77',
  site: 'left_arm',
} as VaccinationRecord;

function member(fields: Partial<Member> = {}): Member {
  return { id: 'author', institutionId: 'sakura', role: 'staff', ...fields } as Member;
}

test('the author can edit for seven days', () => {
  expect(editBar(RECORD, member(), 7 * DAY_MS)).toBeNull();
});

test('the author cannot edit a moment later', () => {
  expect(editBar(RECORD, member(), 7 * DAY_MS + 1)).toBe('too-late');
});

test('an administrator can edit', () => {
  expect(editBar(RECORD, member({ id: 'other', role: 'admin' }), 0)).toBeNull();
});

test('a colleague cannot edit', () => {
  expect(editBar(RECORD, member({ id: 'other' }), 0)).toBe('not-author');
});

test("another clinic's administrator cannot edit", () => {
  const outsider = member({ id: 'other', role: 'admin', institutionId: 'momiji' });
  expect(editBar(RECORD, outsider, 2 * DAY_MS)).toBe('not-author');
});

test('a voided record cannot be edited', () => {
  expect(editBar({ ...RECORD, status: 'voided' }, member(), 0)).toBe('voided');
});

test('changes hold only the fields that differ', () => {
  const changes = changesBetween(RECORD, { ...RECORD, lot: 'KB78' });
  expect(changes).toEqual({ before: { lot: 'KB77' }, after: { lot: 'KB78' } });
});

test('a reference is the beginning of the id', () => {
  expect(recordReference('0b5e77ad-1c2d-4e3f-8a9b-0c1d2e3f4a5b')).toBe('0B5E-77AD');
});
