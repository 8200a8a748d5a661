import type { Finding } from '../../domain/finding';
import { describeFinding } from './describeFinding';
import { en } from './en';
import { createFormat } from './format';
import { ja } from './ja';
import { createWording } from './wording';

function placeholders(texts: object, path = ''): string[] {
  return Object.entries(texts).flatMap(([key, value]: [string, string | object]) => {
    if (typeof value !== 'string') return placeholders(value, `${path}${key}.`);
    return key.endsWith('_one')
      ? []
      : (value.match(/{{\w+}}/g) ?? []).map((name) => `${path}${key} ${name}`);
  });
}

test('each Japanese text has the placeholders of its English one', () => {
  expect(new Set(placeholders(ja))).toEqual(new Set(placeholders(en)));
});

const base = { severity: 'block', antigens: ['polio'] } satisfies Partial<Finding>;
const gap = { ...base, otherDate: '2026-12-28', gapDays: 10, neededDays: 21 };
const FINDINGS: Finding[] = [
  { ...base, kind: 'no-rule' },
  { ...base, kind: 'too-young', minAge: { months: 2 } },
  { ...base, kind: 'too-old', maxAge: { weeks: 14, days: 6 }, lastDay: '2026-12-28' },
  { ...gap, kind: 'too-soon', otherDoseNumber: 1 },
  { ...gap, kind: 'too-close-to-later' },
  { ...gap, kind: 'live-spacing', otherProductId: 'other' },
  { ...base, kind: 'same-day' },
  { ...base, kind: 'series-complete', maxDoses: 2, seasonal: false },
  { ...base, kind: 'series-complete', maxDoses: 2, seasonal: true },
  { ...base, kind: 'product-change', otherProductId: 'other' },
  { ...base, kind: 'product-not-allowed' },
  { kind: 'expired', severity: 'block', expiry: '2026-12-28' },
  { kind: 'recalled', severity: 'block', lot: 'Y402' },
  { kind: 'begins-with-recalled', severity: 'warn', lot: 'Y40221', recalledLot: 'Y402' },
];

describe.each(['en', 'ja'] as const)('in %s', (language) => {
  const { t } = createWording(language);
  const catalog = { products: [], ruleSets: [] };
  const format = createFormat({
    t,
    language,
    timeZone: 'Asia/Tokyo',
    today: '2027-01-07',
    catalog,
    staff: [],
  });

  test.each(FINDINGS)('$kind is worded with all its facts', (finding) => {
    const { title, text } = describeFinding(finding, t, format);
    expect(title + text).not.toMatch(/{{|finding\.|undefined|object|\d{4}-\d\d/);
  });
});

test("a user's text is never read as a placeholder or a key", () => {
  const notes = '{{notes}} $t(app.name) <b>';
  expect(createWording('en').t('patient.note', { notes })).toBe(`Note: ${notes}`);
});
