import { TWENTY_DAY_VACCINE, UNRULED_VACCINE } from '../../test/support/testCatalog';
import { recordMatches } from './recordSearch';

const NOTHING = { patientIds: [], products: [], lots: [] };

test('eight digits are looked for as a lot and as a date', () => {
  expect(recordMatches('20270304', NOTHING)).toEqual([
    { field: 'lotKey', values: ['20270304'] },
    { field: 'date', values: ['2027-03-04'] },
  ]);
});

test('a lot in use is found by its beginning', () => {
  const matches = recordMatches('kb', { ...NOTHING, lots: ['KB-77', 'Y140'] });
  expect(matches).toEqual([{ field: 'lotKey', values: ['KB', 'KB77'] }]);
});

test('a product is found by words of its name in any order', () => {
  const known = { ...NOTHING, products: [TWENTY_DAY_VACCINE, UNRULED_VACCINE] };
  const match = { field: 'productId', values: [UNRULED_VACCINE.id] };
  expect(recordMatches('vacc UNRULED', known)).toContainEqual(match);
});
