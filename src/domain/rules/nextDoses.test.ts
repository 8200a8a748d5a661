import { aDose, aRule } from '../../../test/catalog/builders';
import { nextDoseFrom, nextDoses } from './nextDoses';

const offer = { name: 'A', nameJa: 'あ', products: ['plain'] };
const offerOfB = { name: 'B', nameJa: 'び', products: ['other'] };
const offers = [offer];

test('a row gives the dose number and the days on which the dose can be given', () => {
  const rules = [aRule({ minIntervalDaysFromPrev: 28, maxAgeDays: 200 })];
  expect(nextDoses(aDose({ rules, offers, had: ['2026-05-20'] }))).toEqual([
    {
      name: 'A',
      nameJa: 'あ',
      antigens: ['a'],
      doseNumber: 2,
      from: '2026-06-17',
      until: '2026-07-20',
    },
  ]);
});

test('what can be given today comes first', () => {
  const rules = [aRule({ minAgeDays: 200 }), aRule({ antigen: 'b' })];
  const rows = nextDoses(aDose({ rules, offers: [offer, offerOfB] }));
  expect(rows).toMatchObject([{ name: 'B', from: '2026-06-01' }, { name: 'A' }]);
});

test('a live vaccine waits for its spacing', () => {
  const question = aDose({
    offers: [{ ...offer, products: ['live'] }],
    had: ['otherLive@2026-05-20'],
  });
  expect(nextDoses(question)).toMatchObject([{ from: '2026-06-17' }]);
});

test('a vaccine not yet begun is left out while it is over a year away', () => {
  expect(nextDoses(aDose({ rules: [aRule({ minAgeDays: 900 })], offers }))).toEqual([]);
});

test('a vaccine that is begun is listed however far away', () => {
  const rules = [aRule({ minIntervalDaysFromPrev: 900 })];
  expect(nextDoses(aDose({ rules, offers, had: ['2026-05-01'] }))).toHaveLength(1);
});

test('a seasonal vaccine is offered for its next season', () => {
  const question = aDose({ offers: [{ ...offer, season: { from: '10-01', until: '03-31' } }] });
  expect(nextDoses(question)).toMatchObject([{ from: '2026-10-01', until: '2027-03-31' }]);
});

test('rules with no offers list a combination rather than its parts', () => {
  const rules = [aRule(), aRule({ antigen: 'b' })];
  expect(nextDoses(aDose({ rules }))).toMatchObject([{ name: 'combined' }]);
});

test('the next dose of a vaccine just given follows its interval', () => {
  const rules = [aRule({ minIntervalDaysFromPrev: 28 })];
  expect(nextDoseFrom(aDose({ rules, offers, had: ['2026-06-01'] }))).toBe('2026-06-29');
});

test('the last dose of a series has no next dose', () => {
  const rules = [aRule({ maxDoses: 1 })];
  expect(nextDoseFrom(aDose({ rules, offers, had: ['2026-06-01'] }))).toBeNull();
});

test('a series begun past the routine age still has a next dose', () => {
  const rules = [aRule({ minIntervalDaysFromPrev: 28, maxAgeDays: 30, severity: 'warn' })];
  expect(nextDoseFrom(aDose({ rules, offers, had: ['2026-06-01'] }))).toBe('2026-06-29');
});
