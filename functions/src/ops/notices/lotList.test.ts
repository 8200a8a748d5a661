import fc from 'fast-check';
import { isLot } from '../../../../src/domain/lot';
import { OpsError } from '../terminal';
import { parseLotList } from './lotList';

const SEEDED = { seed: 6, numRuns: 300 };

test.each([
  ['Y302〜Y304及びY311~Y312', ['Y302', 'Y303', 'Y304', 'Y311', 'Y312']],
  ['ｙ３０２　～　ｙ３０３', ['Y302', 'Y303']],
  ['HF053A、HF054A，HF058A。', ['HF053A', 'HF054A', 'HF058A']],
  ['UT023DA, UT028CB; UT028DA\nand UT030CA,', ['UT023DA', 'UT028CB', 'UT028DA', 'UT030CA']],
  ['HF099A〜HF101A', ['HF099A', 'HF100A', 'HF101A']],
  ['A9~A11', ['A9', 'A10', 'A11']],
  ['X0667-2, W1419ー3', ['X0667-2', 'W1419-3']],
  ['X0667-2~X0667-3', ['X0667-2', 'X0667-3']],
  ['0677U J2438 00376', ['0677U', 'J2438', '00376']],
])('%j is read as %j', (text, lots) => {
  expect(parseLotList(text)).toEqual(lots);
});

test.each([
  ['Y309〜Y302', 'runs backwards'],
  ['Y302〜309', 'Write both ends in full'],
  ['Y302〜F309', 'not a clear range'],
  ['Y302A〜Y309B', 'not a clear range'],
  ['UT023AA~UT023FA', 'not a clear range'],
  ['Y002~Y9', 'not a clear range'],
  ['Y302〜', 'not a clear range'],
  ['Y1~Y2~Y3', 'not a clear range'],
  ['Y302-Y309', 'may mean several lots'],
  ['Y302–309', 'may mean several lots'],
  ['HF053A-054A', 'may mean several lots'],
  ['Y98-Y102', 'may mean several lots'],
  ['Y302/F112', 'may mean several lots'],
  ['Y302、303', 'looks like part of a lot'],
  ['HF053A、054A', 'looks like part of a lot'],
  ['X0667 2', 'looks like part of a lot'],
  ['Y302 to Y309', '"TO" does not look like a lot'],
  ['Y302, Y303.', '"Y303." does not look like a lot'],
  ['Y302(2023-12-14)', 'does not look like a lot'],
  ['Y302 - Y309', '"-" is not a lot'],
  ['全ロット', 'is not a lot'],
  ['A1~A9999999999999999999', 'over 1000 lots'],
  ['A000~A999, B1', 'at most 1000 lots'],
])('%j is refused: %s', (text, message) => {
  expect(() => parseLotList(text)).toThrow(message);
});

test('a range gives the same lots as writing each of them out', () => {
  const run = fc.record({
    prefix: fc.stringMatching(/^[A-Z]{0,3}$/),
    suffix: fc.stringMatching(/^[A-Z]{0,2}$/),
    start: fc.nat(9000),
    length: fc.integer({ min: 2, max: 40 }),
    width: fc.integer({ min: 1, max: 6 }),
  });
  fc.assert(
    fc.property(run, ({ prefix, suffix, start, length, width }) => {
      const numbers = Array.from({ length }, (_, step) =>
        String(start + step).padStart(width, '0'),
      );
      const lots = numbers.map((number) => prefix + number + suffix);
      expect(parseLotList(`${lots[0]}〜${lots.at(-1)}`)).toEqual(lots);
      expect(parseLotList(lots.join('、'))).toEqual(lots);
    }),
    SEEDED,
  );
});

test('any text gives valid lots or a message for the operator', () => {
  function isHandled(text: string): boolean {
    try {
      return parseLotList(text).every(isLot);
    } catch (error) {
      return error instanceof OpsError;
    }
  }
  const texts = fc.string({ unit: fc.constantFrom(...'Yy0129３~〜-/., 、及び\n'), maxLength: 16 });
  fc.assert(
    fc.property(texts, (text) => expect(isHandled(text)).toBe(true)),
    SEEDED,
  );
});
