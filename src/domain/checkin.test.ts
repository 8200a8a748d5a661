import { statusAfter, type CheckinStatus } from './checkin';

function fromWaiting(to: CheckinStatus) {
  return { checkinId: 'visit', from: 'waiting', to } as const;
}

test('a change applies to the status that it was made from', () => {
  expect(statusAfter('waiting', fromWaiting('cancelled'))).toBe('cancelled');
});

test('a late cancellation gives way to a vaccination that began on another phone', () => {
  expect(statusAfter('in_progress', fromWaiting('cancelled'))).toBe('in_progress');
});

test('a late start does not reopen a finished visit', () => {
  expect(statusAfter('done', fromWaiting('in_progress'))).toBe('done');
});

test('a late finish still finishes the visit', () => {
  expect(statusAfter('in_progress', fromWaiting('done'))).toBe('done');
});

test('nothing that staff do reopens a cancelled check-in', () => {
  expect(statusAfter('cancelled', fromWaiting('done'))).toBe('cancelled');
});
