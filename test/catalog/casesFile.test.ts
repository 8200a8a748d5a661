import fc from 'fast-check';
import { tryCases } from '../../functions/src/ops/catalog/cases';
import { asDay } from '../../functions/src/ops/catalog/cells';
import { readShippedCatalog, SHIPPED_FILES } from '../../functions/src/ops/catalog/shippedCatalog';
import { OpsError } from '../../functions/src/ops/terminal';
import { runOps } from '../support/runOps';
import { scratchFile } from '../support/scratchFile';
import { daysFrom } from './arbitraryDays';

const { products, ruleSet } = readShippedCatalog();
const HEADER = 'id,birth_date,sex,history,gtin,date,expected';
const CLEAN = `${HEADER}\nsecond,2026-05-05,male,04987222251518@2026-08-01,04987222251518,2026-08-09,block\n`;
const VERDICT = 'second block too-soon (can be given from 2026-08-22)';

const judge = (content: string | Uint8Array) =>
  tryCases(scratchFile('cases.csv', content), products, ruleSet);

describe('rules try', () => {
  test('gets every case of the catalog right', () => {
    const { stdout, status } = runOps(['rules', 'try', SHIPPED_FILES.cases]);
    expect(stdout.split('\n').filter((line) => line.includes('MISMATCH'))).toEqual([]);
    expect(status).toBe(0);
  });

  test('marks a mismatch and exits 1', () => {
    const file = scratchFile('wrong.csv', CLEAN.replace('block', 'pass'));
    expect(runOps(['rules', 'try', file])).toMatchObject({
      stdout: `${VERDICT} MISMATCH: expected pass\n`,
      status: 1,
    });
  });
});

test.each([
  ['a byte-order mark and CRLF', `\ufeff${CLEAN.replaceAll('\n', '\r\n')}`],
  ['semicolons', CLEAN.replaceAll(',', ';')],
  ['tabs', CLEAN.replaceAll(',', '\t')],
  ['a title and empty rows', `Our cases\n\n${CLEAN},,,,,,\n\n`],
  [
    'headings and words in other cases',
    CLEAN.replace('birth_date', 'Birth Date').replace('block', 'BLOCK'),
  ],
  ['GTINs without their leading zero', CLEAN.replaceAll(',0498', ',498')],
  ['dates with slashes', CLEAN.replace(/-0(\d)-0/g, '/$1/')],
  ['dates day first', CLEAN.replace('2026-05-05', '15.4.2026').replace('2026-08-09', '9.8.2026')],
  ['dates month first', CLEAN.replace('2026-05-05', '4/15/2026').replace('2026-08-09', '8/9/2026')],
  ['full-width digits', CLEAN.replaceAll('2', '２')],
])('a file with %s reads like a clean one', (_form, content) => {
  expect(judge(content)).toEqual([{ isRight: true, line: VERDICT }]);
});

test.each([
  ['2026-08-09', '08/09/2026', 'line 2: date "08/09/2026" is not a date with the year first'],
  ['2026-08-09', '2026-09-31', 'line 2: date "2026-09-31" is not a day of the calendar'],
  ['2026-08-09', '2025-08-09', 'line 2: date lies before birth_date'],
  [',04987222251518,', ',4.98722E+12,', 'is a GTIN that a spreadsheet rounded'],
  [',04987222251518,', ',04987222251519,', 'has a wrong check digit'],
  [',04987222251518,', ',09520000000011,', 'is the GTIN of no product'],
  ['@2026-08-01', '', 'line 2: history "04987222251518" is not GTIN@date'],
  ['block', 'stop', 'expected "stop" is not one of pass, warn, block'],
  ['second', '"second', 'line 2: a quotation mark is not closed'],
  ['history', 'earlier', 'the header lacks these columns: history'],
])('with %s written as %s, the file is refused: %s', (right, wrong, message) => {
  expect(() => judge(CLEAN.replace(right, wrong))).toThrow(message);
});

test.each([
  ['no cases', HEADER, 'there are no rows'],
  ['another encoding', Uint8Array.of(0x82, 0xa0), 'not UTF-8'],
  ['too many bytes', new Uint8Array(5_000_001), 'over the limit of 5 MB'],
])('a file with %s is refused', (_fault, content, message) => {
  expect(() => judge(content)).toThrow(message);
});

test('any day reads the same in each way of writing the year first', () => {
  const forms = fc.constantFrom('$1/$2/$3', '$1.$2.$3', '$1年$2月$3日', '$1-$2-$3 0:00');
  const property = fc.property(daysFrom('2024-01-01'), forms, (day, form) => {
    expect(asDay(day.replace(/(\d+)-0?(\d+)-0?(\d+)/, form))).toBe(day);
  });
  fc.assert(property, { seed: 8 });
});

test('any other text under the header gets a message, never a crash', () => {
  const property = fc.property(fc.string({ unit: 'grapheme' }), (text) => {
    expect(() => judge(`${HEADER}\n${text}`)).toThrow(OpsError);
  });
  fc.assert(property, { seed: 9 });
});
