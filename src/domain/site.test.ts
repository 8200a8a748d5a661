import { suggestSite } from './site';

test('a further vaccine goes to a site that is still unused', () => {
  expect(suggestSite('sc', 3, ['left_arm'])).toBe('right_arm');
});

test('an injection into muscle goes to the thigh before the first birthday', () => {
  expect(suggestSite('im', 11, [])).toBe('left_thigh');
});

test('an injection into muscle goes to the arm from the first birthday', () => {
  expect(suggestSite('im', 12, [])).toBe('left_arm');
});

test('a site is used again when no other suits the route', () => {
  expect(suggestSite('oral', 3, ['mouth'])).toBe('mouth');
});
