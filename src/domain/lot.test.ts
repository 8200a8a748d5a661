import { lotKey, lotSchema } from './lot';

test('lots compare without regard to case, width, spaces and dashes', () => {
  expect(lotKey('ｋｂー 77')).toBe(lotKey('KB77'));
});

test('leading zeros tell lots apart', () => {
  expect(lotKey('0077')).not.toBe(lotKey('77'));
});

test('a typed lot keeps its case and dashes', () => {
  expect(lotSchema.validateSync(' ｋＢー7 7')).toBe('kB-77');
});

test.each(['', '--', 'KB#77', 'ロット', 'K'.repeat(21)])('%j is refused as a lot', (typed) => {
  expect(() => lotSchema.validateSync(typed)).toThrow('lot');
});
