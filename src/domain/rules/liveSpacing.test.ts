import { aDose, aRule } from '../../../test/catalog/builders';
import { checkSchedule } from './checkSchedule';

const product = 'live';

test.each([
  [1, '2026-05-31', '2026-06-28'],
  [27, '2026-05-05', '2026-06-02'],
])('a live vaccine %i days after another is blocked', (gapDays, otherDate, earliestDate) => {
  expect(checkSchedule(aDose({ product, had: [`otherLive@${otherDate}`] }))).toMatchObject({
    findings: [{ kind: 'live-spacing', severity: 'block', otherProductId: 'otherLive', gapDays }],
    earliestDate,
  });
});

test.each([
  ['on the day of another', 'otherLive@2026-06-01'],
  ['28 days after another', 'otherLive@2026-05-04'],
  ['a day after an inactivated one', 'other@2026-05-31'],
])('a live vaccine %s passes', (_when, earlier) => {
  expect(checkSchedule(aDose({ product, had: [earlier] })).findings).toEqual([]);
});

test('a live vaccine dated shortly before another is blocked', () => {
  const { findings } = checkSchedule(aDose({ product, had: ['otherLive@2026-06-08'] }));
  expect(findings).toMatchObject([{ kind: 'live-spacing', otherDate: '2026-06-08', gapDays: 7 }]);
});

test('an oral live vaccine needs spacing like any other', () => {
  const dose = aDose({ product, had: ['oralLive@2026-05-31'] });
  expect(checkSchedule(dose).findings).toMatchObject([{ kind: 'live-spacing' }]);
});

test('a route that the rule set exempts needs no spacing', () => {
  const had = ['oralLive@2026-05-31'];
  const dose = aDose({ product, had, liveSpacing: { exemptRoutes: ['oral'] } });
  expect(checkSchedule(dose).findings).toEqual([]);
});

test('a listed pair has its own number of days', () => {
  const liveSpacing = { pairs: [{ earlier: ['otherLive'], later: ['live'], days: 30 }] };
  const dose = aDose({ product, had: ['otherLive@2026-05-03'], liveSpacing });
  expect(checkSchedule(dose).findings).toMatchObject([{ gapDays: 29, neededDays: 30 }]);
});

test('a listed pair can need more days after an invalid dose', () => {
  const dose = aDose({
    product,
    had: ['2026-05-07'],
    rules: [aRule({ minAgeDays: 140 })],
    onlyValidDosesCount: true,
    liveSpacing: {
      pairs: [{ earlier: ['live'], later: ['live'], days: 24, daysAfterInvalid: 28 }],
    },
  });
  expect(checkSchedule(dose).findings).toMatchObject([{ gapDays: 25, neededDays: 28 }]);
});

test('spacing and an interval from the same dose make one finding', () => {
  const rules = [aRule({ minIntervalDaysFromPrev: 90, severity: 'warn' })];
  const { findings } = checkSchedule(aDose({ product, rules, had: ['2026-05-22'] }));
  expect(findings).toMatchObject([{ kind: 'too-soon', severity: 'block', neededDays: 90 }]);
});
