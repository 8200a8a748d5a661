import { isArrival, isNewDelivery } from './occasions';

test.each([
  ['in_progress', 'waiting'],
  ['waiting', 'waiting'],
  ['waiting', 'cancelled'],
] as const)('a check-in that goes from %s to %s is not pushed', (before, after) => {
  expect(isArrival({ status: before }, { status: after })).toBe(false);
});

test('a delivery that is only marked read is not pushed again', () => {
  const unread = { deliveredAt: 1, readAt: null };
  const read = { ...unread, readAt: 2 };
  expect(isNewDelivery(unread, read)).toBe(false);
});
