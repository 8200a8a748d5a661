import { readBarcode, type BarcodeReading } from './barcode';

const GS = '\u001d';
const GTIN = '04987222250184';
const HEAD = `01${GTIN}`;
const FULL = `${HEAD}1729063010KB77`;

const PACK = { ok: true, gtin: GTIN, expiry: '2029-06-30', lot: 'KB77' };
const GTIN_ALONE = { ...PACK, expiry: null, lot: null };

function read(scan: string, today = '2027-05-20'): BarcodeReading {
  return readBarcode(scan, today);
}

describe('one pack reads the same', () => {
  test.each([
    ['with the lot last', FULL],
    ['with the lot in the middle', `${HEAD}10KB77${GS}17290630`],
    ['with the GTIN last', `10KB77${GS}17290630${HEAD}`],
    ['with a serial number that looks like other fields', `${FULL}${GS}211730010110X`],
    ['with production and best-before dates', `${HEAD}11261001152812011729063010KB77`],
    ['with a count', `${HEAD}17290630302${GS}10KB77`],
    ['with a weight, which needs no separator', `${HEAD}31030001251729063010KB77`],
    ['with a location, which needs no separator', `${HEAD}41495200000000111729063010KB77`],
    ['with a national code and a company field', `${HEAD}7161234${GS}99a=/${GS}1729063010KB77`],
    ['with an expiry time beside the expiry', `${HEAD}70032906291800${GS}1729063010KB77`],
    ['with a field repeated', `${FULL}${GS}17290630`],
    ['with spare separators', `${GS}${HEAD}${GS}17290630${GS}${GS}10KB77${GS}`],
    ['with | typed for the separator', `${HEAD}10KB77|17290630\r\n`],
    ['with ~ typed for the separator', `${HEAD}10KB77~17290630\t`],
    ['as the two halves of a composite', `]e0${HEAD}\r]e01729063010KB77\r`],
    ['as an EAN with its composite', ']E04987222250184]e01729063010KB77'],
    ['as printed', `(01)${GTIN}(17)290630(10)KB77`],
    ['as printed on two lines', `(17) 290630 (10) KB77\r\n(01) 0 4987222 25018 4`],
    ['with spaces for brackets', `01 ${GTIN} 17 290630 10 KB77`],
    [
      'in full-width characters',
      '（０１）０４９８７２２２２５０１８４(17)２９０６３０(10)ＫＢ７７',
    ],
    ['from a scanner in kana mode', `」ｄ２${HEAD}１０ＫＢ７７〜１７２９０６３０`],
  ])('%s', (_form, scan) => {
    expect(read(scan)).toEqual(PACK);
  });

  test.each([']C1', ']C0', ']d1', ']d2', ']e0', ']Q1', ']Q3', ']J1'])('after %s', (prefix) => {
    expect(read(prefix + FULL)).toEqual(PACK);
  });
});

describe('a Digital Link', () => {
  test.each([
    `https://maker.example/01/${GTIN}/10/KB77?17=290630`,
    `]Q1http://maker.example:8080/2026/01/news/01/${GTIN}/22/A/10/KB77/21/9?17=290630`,
    `HTTPS://MAKER.EXAMPLE/01/${GTIN}/10/KB77/?17=290630#top`,
    `https://maker.example/~ja/01/4987222250184?lang=ja&10=KB77&17=290630`,
    `https://maker.example/gtin/${GTIN}/lot/KB77?exp=290630`,
  ])('is read from %s', (link) => {
    expect(read(link)).toEqual(PACK);
  });

  test('has its lot unescaped', () => {
    expect(read(`https://maker.example/01/${GTIN}/10/K%2FB+7%25`)).toMatchObject({ lot: 'K/B+7%' });
  });
});

describe('a GTIN alone', () => {
  test.each([HEAD, GTIN, '4987222250184\r', '4 987222 250184', `]I1${GTIN}`, ']E3498722225018412'])(
    'is read from %j',
    (scan) => {
      expect(read(scan)).toEqual(GTIN_ALONE);
    },
  );

  test.each([
    ['of 8 digits', '95200002', '00000095200002'],
    ['of 12 digits that begins like a GTIN field', '012345678905', '00012345678905'],
    ['of 14 digits that begins like a lot field', '10012345678902', '10012345678902'],
  ])('%s is still a GTIN', (_kind, scan, gtin) => {
    expect(read(scan)).toEqual({ ...GTIN_ALONE, gtin });
  });
});

describe('the expiry', () => {
  test.each([
    ['290600', '2029-06-30'],
    ['290200', '2029-02-28'],
    ['320200', '2032-02-29'],
    ['291200', '2029-12-31'],
  ])('%s is the last day of its month', (date, expiry) => {
    expect(read(`${HEAD}17${date}`)).toMatchObject({ expiry });
  });

  test.each([
    ['2030-01-01', '800505', '2080-05-05'],
    ['2030-12-31', '810505', '1981-05-05'],
    ['2098-06-01', '020505', '2102-05-05'],
  ])('on %s, %s lies at most fifty years ahead', (today, date, expiry) => {
    expect(read(`${HEAD}17${date}`, today)).toMatchObject({ expiry });
  });

  test('is the day of the expiry time where the code has no other', () => {
    expect(read(`${HEAD}70032906291800`)).toMatchObject({ expiry: '2029-06-29' });
  });

  test('is never taken from a best-before date', () => {
    expect(read(`${HEAD}15290630`)).toEqual(GTIN_ALONE);
  });
});

describe('the lot', () => {
  test.each(['7', '007', 'kB7-a', '17290630', 'K(21)B', 'K"<B>&', 'K'.repeat(20)])(
    '%s is kept as it stands',
    (lot) => {
      expect(read(`${HEAD}10${lot}`)).toEqual({ ...GTIN_ALONE, lot });
    },
  );

  test('is never split where a separator may have been lost', () => {
    expect(read(`${HEAD}10KB7717290630`)).toEqual({ ...GTIN_ALONE, lot: 'KB7717290630' });
  });

  test('takes the long-vowel mark for a hyphen', () => {
    expect(read(`${HEAD}10ＫＢー７`)).toMatchObject({ lot: 'KB-7' });
  });
});

test.each([
  ['not-gs1', 'nothing', ' \r\n'],
  ['not-gs1', 'a lot on its own', 'KB77'],
  ['not-gs1', 'a date', '2029-06-30'],
  ['not-gs1', 'a leaflet link', 'https://maker.example/2026/01/15?17=290630'],
  ['not-gs1', 'a link that goes on past the GTIN', `https://maker.example/01/${GTIN}/leaflet.pdf`],
  ['not-gs1', 'a scan of over 1,000 characters', HEAD.repeat(63)],
  ['no-gtin', 'the upper half of a composite', '1729063010KB77'],
  ['no-gtin', 'an upper half as long as a GTIN', '17290630101234'],
  ['no-gtin', 'a GS1-128 lot as long as a GTIN', ']C110012345678902'],
  ['no-gtin', 'the contents of a pallet', `02${GTIN}3712`],
  ['bad-check-digit', 'a misread GTIN', '01049872222501851729063010KB77'],
  ['bad-check-digit', 'a misread EAN', '4987222250185'],
  ['bad-check-digit', 'a letter in the GTIN', '(01)O4987222250184'],
  ['bad-date', 'a thirteenth month', `${HEAD}17291301`],
  ['bad-date', '29 February in a common year', `${HEAD}17290229`],
  ['bad-date', 'a four-digit year', `(01)${GTIN}(17)20290630`],
  ['bad-date', 'an impossible production date', `${HEAD}1126023117290630`],
  ['bad-date', 'an expiry time of 24:00', `${HEAD}70032906292400`],
  ['cut-off', 'part of a GTIN', HEAD.slice(0, 14)],
  ['cut-off', 'part of a date', `${HEAD}172906${GS}10KB77`],
  ['cut-off', 'part of an identifier', `${HEAD}700`],
  ['cut-off', 'an empty lot', `(01)${GTIN}(10)(17)290630`],
  ['cut-off', 'a broken escape', `https://maker.example/01/${GTIN}/10/KB%2`],
  ['bad-lot', 'a lot of 21 characters', `${HEAD}10${'K'.repeat(21)}`],
  ['bad-lot', 'a character that GS1 forbids', `${HEAD}10KB@77`],
  ['bad-lot', 'a space that may be a separator', `${HEAD}10KB77 17290630`],
  ['bad-lot', 'a count that swallowed the lot', `${HEAD}30210KB77`],
  ['unknown-ai', 'an identifier that GS1 has not assigned', `${HEAD}2612345${GS}10KB77`],
  ['unknown-ai', 'the same in brackets', `(01)${GTIN}(26)12345`],
  ['conflict', 'two expiries', `${FULL}${GS}17290629`],
  ['conflict', 'two lots', `https://maker.example/01/${GTIN}/10/KB77?10=KB78`],
  ['conflict', 'two packs', `${FULL}\r0104987199602054`],
])('the cause is %s for %s', (cause, _what, scan) => {
  expect(read(scan)).toEqual({ ok: false, cause });
});
