import { checkExpiry, checkRecalls } from './checkPack';

const recallOf = (...lots: string[]) => [{ id: 'notice', productId: 'mr', lots }];

test('a pack may be given on its expiry day', () => {
  expect(checkExpiry('2027-05-20', '2027-05-20')).toEqual([]);
});

test('a pack is blocked on the day after', () => {
  expect(checkExpiry('2027-05-20', '2027-05-21')).toMatchObject([{ severity: 'block' }]);
});

test('a recalled lot is blocked however it is typed', () => {
  const findings = checkRecalls('mr', 'ｋｂ-77', recallOf('KB77'));
  expect(findings).toMatchObject([{ kind: 'recalled', severity: 'block' }]);
});

test('a recall that lists no lot blocks them all', () => {
  expect(checkRecalls('mr', 'KB77', recallOf())).toMatchObject([{ kind: 'recalled' }]);
});

test("another product's lot of the same name passes", () => {
  expect(checkRecalls('hib', 'KB77', recallOf('KB77'))).toEqual([]);
});

test('a lot that begins with a recalled one gets a warning', () => {
  const findings = checkRecalls('mr', 'KB7721900', recallOf('KB77'));
  expect(findings).toMatchObject([{ severity: 'warn', recalledLot: 'KB77' }]);
});

test('a recalled lot of three characters is too short to warn by', () => {
  expect(checkRecalls('mr', 'KB77', recallOf('KB7'))).toEqual([]);
});
