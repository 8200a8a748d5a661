import fc from 'fast-check';
import { readBarcode } from './barcode';
import { addDays, isDay } from './day';
import { isGtin } from './gs1/gtin';
import { isLot } from './lot';

const TODAY = '2027-05-20';
const SEEDED = { seed: 128, numRuns: 500 };
const DIGITS = [...'0123456789'];

const gtins = fc.stringMatching(/^\d{13}$/).map((body) =>
  DIGITS.map((digit) => body + digit)
    .filter(isGtin)
    .join(''),
);
const lots = fc.stringMatching(/^[A-Za-z0-9][A-Za-z0-9%&+\-./=?_]{0,19}$/);
const expiries = fc.integer({ min: -17_000, max: 18_000 }).map((days) => addDays(TODAY, days));

/** A pack with a serial number, and its fields in any order. */
const labels = fc.tuple(gtins, expiries, lots, lots).chain(([gtin, expiry, lot, serial]) => {
  const all: [string, string][] = [
    ['01', gtin],
    ['17', expiry.slice(2).replace(/-/g, '')],
    ['10', lot],
    ['21', serial],
  ];
  const reading = { ok: true, gtin, expiry, lot };
  return fc.shuffledSubarray(all, { minLength: 4 }).map((fields) => ({ fields, reading }));
});

function scanned(fields: [string, string][], separator = '\u001d'): string {
  return fields.map(([ai, value]) => ai + value + (/10|21/.test(ai) ? separator : '')).join('');
}

function printed(fields: [string, string][]): string {
  return fields.map(([ai, value]) => `(${ai})${value}`).join(' ');
}

function fullWidth(fields: [string, string][]): string {
  return scanned(fields, '|').replace(/./g, (key) =>
    String.fromCharCode(key.charCodeAt(0) + 0xfee0),
  );
}

function linked(fields: [string, string][]): string {
  const { '01': gtin, ...rest } = Object.fromEntries(fields);
  return `https://maker.example/01/${gtin}?${new URLSearchParams(rest).toString()}`;
}

test.each(Object.entries({ scanned, printed, fullWidth, linked }))(
  'any pack comes back from its %s form',
  (_name, write) => {
    fc.assert(
      fc.property(labels, ({ fields, reading }) => {
        expect(readBarcode(write(fields), TODAY)).toEqual(reading);
      }),
      SEEDED,
    );
  },
);

test('one wrong digit in a GTIN is always noticed', () => {
  fc.assert(
    fc.property(gtins, fc.nat(13), fc.integer({ min: 1, max: 9 }), (gtin, at, error) => {
      const misread = gtin.slice(0, at) + ((Number(gtin[at]) + error) % 10) + gtin.slice(at + 1);
      expect(readBarcode(`01${misread}`, TODAY)).toEqual({ ok: false, cause: 'bad-check-digit' });
    }),
    SEEDED,
  );
});

test('a damaged scan is refused or gives well-formed values, and never throws', () => {
  const noise = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));
  const forms = fc.constantFrom(scanned, printed, linked);
  fc.assert(
    fc.property(labels, forms, fc.nat(80), fc.nat(5), noise, ({ fields }, write, at, cut, junk) => {
      const scan = write(fields);
      const reading = readBarcode(scan.slice(0, at) + junk + scan.slice(at + cut), TODAY);
      if (!reading.ok) return;
      const { gtin, expiry, lot } = reading;
      expect(isGtin(gtin) && isDay(expiry ?? TODAY) && isLot(lot ?? 'A')).toBe(true);
    }),
    SEEDED,
  );
});
