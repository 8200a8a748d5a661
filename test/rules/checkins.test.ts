import { limit, orderBy, serverTimestamp, where } from 'firebase/firestore';
import { canMove, CHECKIN_STATUSES } from '../../src/domain/checkin';
import { DAY_MS } from '../../src/domain/day';
import {
  get,
  list,
  may,
  ofClinic,
  ofOwner,
  update,
  whoMay,
  whoMayWrite,
  withinDays,
} from './requests';
import { anotherVisit, STAFF, world } from './world';

const path = () => `checkins/${world.checkin.id}`;

test('a check-in is read by the patient and by the staff of the clinic', async () => {
  expect(await whoMay(get(path()))).toEqual(['patient', ...STAFF]);
  expect(await whoMay(list('checkins', ofOwner()))).toEqual(['patient']);
});

test.each([
  ['newest first', () => [orderBy('at', 'desc'), limit(30)]],
  ['by status', () => [where('status', 'in', ['waiting', 'in_progress']), orderBy('at', 'desc')]],
  ['of one day, oldest first', () => [where('day', '==', world.checkin.day), orderBy('at')]],
  ['by patient', () => [where('patientId', 'in', [world.patient.id]), orderBy('at', 'desc')]],
])('staff list the check-ins of the period %s', async (_how, constraints) => {
  const request = list('checkins', ofClinic(), withinDays('at', 30), ...constraints());
  expect(await whoMay(request)).toEqual(STAFF);
  expect(await request.send(world.as.nurse)).toContain(world.checkin.id);
});

test('nobody lists check-ins beyond the period or the clinic', async () => {
  expect(await whoMay(list('checkins', ofClinic()))).toEqual([]);
  expect(await whoMay(list('checkins', ofClinic(), withinDays('at', 31)))).toEqual([]);
  expect(await whoMay(list('checkins', withinDays('at', 30)))).toEqual([]);
});

test('a check-in from before the period is closed to the clinic', async () => {
  const { checkin } = await anotherVisit({ at: Date.now() - 31 * DAY_MS });
  expect(await whoMay(get(`checkins/${checkin.id}`))).toEqual(['patient']);
  expect(await whoMay(update(`checkins/${checkin.id}`, { status: 'done' }))).toEqual([]);
});

test('staff alone change the status', async () => {
  expect(await whoMay(update(path(), { status: 'cancelled' }))).toEqual(STAFF);
});

test('no client creates, redates or deletes a check-in', async () => {
  expect(await whoMayWrite(path(), { status: 'done', at: serverTimestamp() })).toEqual([]);
});

test('a status that does not exist is denied', async () => {
  expect(await may('nurse', update(path(), { status: 'paused' }))).toBe(false);
});

test.each(CHECKIN_STATUSES)('the rules and the app agree on the moves from %s', async (from) => {
  const { checkin } = await anotherVisit({ status: from });
  for (const to of CHECKIN_STATUSES) {
    const allowed = await may('nurse', update(`checkins/${checkin.id}`, { status: to }));
    expect({ to, allowed }).toEqual({ to, allowed: canMove(from, to) });
  }
});
