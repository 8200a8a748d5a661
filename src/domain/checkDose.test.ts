import { SHIPPED } from '../../dev/fixtures/products';
import {
  TWENTY_DAY_RULES,
  TWENTY_DAY_VACCINE,
  UNRULED_VACCINE,
} from '../../test/support/testCatalog';
import { readBarcode } from './barcode';
import { checkDose, sameDayDose, type DoseFacts } from './checkDose';
import { handbookEntry, type HistoryEntry } from './history';

const TODAY = '2027-05-20';
const COMBINED = { ...UNRULED_VACCINE, id: 'combined', antigen: ['unruled', 'twenty-day'] };

function facts(fields: Partial<DoseFacts> = {}): DoseFacts {
  return {
    product: TWENTY_DAY_VACCINE,
    lot: 'KB77',
    expiry: '2029-06-30',
    date: TODAY,
    today: TODAY,
    patient: { birthDate: '2027-01-15', sex: 'male' },
    history: [],
    catalog: {
      products: [TWENTY_DAY_VACCINE, UNRULED_VACCINE, COMBINED],
      ruleSets: [{ ...SHIPPED.ruleSet, rules: TWENTY_DAY_RULES }],
    },
    recalls: [],
    ...fields,
  };
}

function doseOn(date: string, productId = TWENTY_DAY_VACCINE.id): HistoryEntry {
  return handbookEntry({ id: date, productId, date }, 'clinic', 'nurse');
}

function found(fields: Partial<DoseFacts>): string[] {
  return checkDose(facts(fields)).findings.map(({ severity, kind }) => `${severity} ${kind}`);
}

test('a first dose from a good pack has no finding', () => {
  expect(checkDose(facts())).toMatchObject({ findings: [], doseNumber: 1 });
});

test('a dose that is too soon cannot be moved into the future', () => {
  const history = [doseOn('2027-05-10')];
  expect(found({ history })).toEqual(['block too-soon']);
  expect(found({ history, date: '2027-05-30' })).toEqual(['block future-date']);
});

test('a dose can be given on the day of birth', () => {
  expect(found({ date: '2027-01-15' })).toEqual([]);
});

test('a dose dated the day before birth is blocked', () => {
  expect(found({ date: '2027-01-14' })).toContain('block before-birth');
});

test('a history that has not loaded never passes for an empty one', () => {
  expect(found({ history: null })).toEqual(['warn history-not-loaded']);
});

test('an earlier dose of an unknown product gets a warning', () => {
  expect(found({ history: [doseOn('2027-05-10', 'new')] })).toEqual([
    'warn unknown-earlier-product',
  ]);
});

test('a dose that was set aside does not count', () => {
  const setAside = { reason: 'Wrong child', institutionId: 'clinic', staffId: 'nurse' };
  const withIt = facts({ history: [{ ...doseOn(TODAY), setAside }] });
  expect(checkDose(withIt)).toMatchObject({ findings: [], doseNumber: 1 });
  expect(sameDayDose(withIt)).toBeUndefined();
});

test('blocks come before warnings', () => {
  const recalls = [{ id: 'notice', productId: TWENTY_DAY_VACCINE.id, lots: ['KB77'] }];
  const findings = found({ lot: 'KB778', recalls, expiry: '2027-05-19' });
  expect(findings).toEqual(['block expired', 'warn begins-with-recalled']);
});

test.each([
  ['with its separator', '\u001d', 'block recalled'],
  ['without it', '', 'warn begins-with-recalled'],
])('a recalled pack is noticed when scanned %s', (_how, separator, finding) => {
  const { id: productId, gtin } = TWENTY_DAY_VACCINE;
  const reading = readBarcode(`01${gtin}1729063010KB77${separator}21SER`, TODAY);
  const recalls = [{ id: 'notice', productId, lots: ['KB77'] }];
  expect(found({ lot: (reading.ok && reading.lot) || '', recalls })).toEqual([finding]);
});

test('a dose of the same day is one that shares an antigen', () => {
  const sharing = doseOn(TODAY, COMBINED.id);
  const others = [doseOn(TODAY, UNRULED_VACCINE.id), doseOn('2027-05-19')];
  expect(sameDayDose(facts({ history: [...others, sharing] }))).toBe(sharing);
});
