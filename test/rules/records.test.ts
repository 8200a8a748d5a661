import {
  collection,
  getCountFromServer,
  limit,
  orderBy,
  query,
  serverTimestamp,
  where,
} from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { put } from '../../dev/fixtures/clinic';
import { createRecord } from '../../dev/fixtures/visit';
import { DAY_MS } from '../../src/domain/day';
import { FOLLOW_UP_STATUSES } from '../../src/domain/notice';
import type { VaccinationRecord } from '../../src/domain/record';
import { get, list, may, ofClinic, update, whoMay, whoMayWrite, type Request } from './requests';
import { anotherVisit, STAFF, world } from './world';

describe('a record, even of a patient who is no longer seen,', () => {
  let record: VaccinationRecord;

  beforeAll(async () => {
    record = await createRecord(await anotherVisit({ at: Date.now() - 31 * DAY_MS }));
  });

  test('is read by the staff of its clinic, and not by the patient', async () => {
    expect(await whoMay(get(`records/${record.id}`))).toEqual(STAFF);
    expect(await whoMay(list('records', ofClinic()))).toEqual(STAFF);
    expect(await whoMay(list('records', where('patientId', '==', record.patientId)))).toEqual([]);
  });

  test.each([
    ['product', () => where('productId', '==', record.productId)],
    ['lot', () => where('lotKey', '==', record.lotKey)],
    ['date', () => where('date', '==', record.date)],
    ['patient', () => where('patientId', 'in', [record.patientId])],
    ['transfer state', () => where('ehrState', 'in', ['not_sent', 'failed'])],
  ])('is found by its %s', async (_field, filter) => {
    const search = list('records', ofClinic(), filter(), orderBy('createdAt', 'desc'), limit(30));
    expect(await search.send(world.as.nurse)).toEqual([record.id]);
  });

  test('is written by no client', async () => {
    expect(await whoMayWrite(`records/${record.id}`, { ehrState: 'sent' })).toEqual([]);
  });

  test('has revisions that its clinic reads and no client writes', async () => {
    const revisions = `records/${record.id}/revisions`;
    await put(revisions, { id: '1', institutionId: world.clinic.id, reason: 'Wrong arm' });
    expect(await whoMay(get(`${revisions}/1`))).toEqual(STAFF);
    expect(await whoMay(list(revisions, ofClinic()))).toEqual(STAFF);
    expect(await whoMayWrite(`${revisions}/1`, { reason: 'None' })).toEqual([]);
  });
});

describe('a notice', () => {
  const noticeId = randomUUID();
  const ofNotice = where('noticeId', '==', noticeId);
  const untold = `recallFollowUps/${noticeId}_untold`;
  const told = `recallFollowUps/${noticeId}_told`;
  const delivery = () => `noticeDeliveries/${noticeId}_${world.clinic.id}`;

  beforeAll(async () => {
    const institutionId = world.clinic.id;
    const notice = { id: noticeId, kind: 'recall', productId: randomUUID(), lots: ['KB77'] };
    const copy = { ...notice, noticeId, institutionId, withdrawnAt: null };
    const followUp = { ...copy, status: 'to_contact', toldUid: world.patient.ownerUid };
    await put('notices', notice);
    await put('recalledLots', notice);
    await put('noticeDeliveries', { ...copy, id: `${noticeId}_${institutionId}`, readAt: null });
    await put('recallFollowUps', { ...followUp, id: `${noticeId}_told` });
    await put('recallFollowUps', { ...followUp, id: `${noticeId}_untold`, toldUid: null });
  });

  test('is read by the staff of a clinic that it was delivered to', async () => {
    expect(await whoMay(get(`notices/${noticeId}`))).toEqual(STAFF);
    expect(await whoMay(get(delivery()))).toEqual(STAFF);
    expect(await whoMay(list('noticeDeliveries', ofClinic()))).toEqual(STAFF);
  });

  test('tells nobody which other clinics got it', async () => {
    expect(await whoMay(list('notices'))).toEqual([]);
    expect(await whoMay(list('noticeDeliveries', ofNotice))).toEqual([]);
    expect(await whoMay(list('recallFollowUps', ofNotice))).toEqual([]);
  });

  test('shows its recalled lots to the active staff of any clinic', async () => {
    const anyStaff = ['nurse', 'admin', 'another clinic', 'demoted admin'];
    expect(await whoMay(get(`recalledLots/${noticeId}`))).toEqual(anyStaff);
    expect(await whoMay(list('recalledLots'))).toEqual(anyStaff);
  });

  test('is marked read by staff, and only as of now', async () => {
    expect(await whoMay(update(delivery(), { readAt: serverTimestamp() }))).toEqual(STAFF);
    expect(await may('admin', update(delivery(), { readAt: new Date(0) }))).toBe(false);
  });

  test('is otherwise written by no client', async () => {
    expect(await whoMayWrite(`notices/${noticeId}`, { lots: [] })).toEqual([]);
    expect(await whoMayWrite(`recalledLots/${noticeId}`, { lots: [] })).toEqual([]);
    expect(await whoMayWrite(delivery(), { readAt: serverTimestamp(), kind: 'info' })).toEqual([]);
    expect(await whoMayWrite(untold, { toldUid: world.patient.ownerUid })).toEqual([]);
  });

  test('has follow-ups that staff read, list and count', async () => {
    const open = [ofClinic(), ofNotice, where('status', '==', 'to_contact')];
    const count: Request = {
      send: (db) => getCountFromServer(query(collection(db, 'recallFollowUps'), ...open)),
    };
    expect(await whoMay(get(untold))).toEqual(STAFF);
    expect(await whoMay(list('recallFollowUps', ofClinic(), ofNotice))).toEqual(STAFF);
    expect(await whoMay(count)).toEqual(STAFF);
  });

  test('reaches the patient once they are told', async () => {
    const own = list('recallFollowUps', where('toldUid', '==', world.patient.ownerUid));
    expect(await whoMay(get(told))).toEqual(['patient', ...STAFF]);
    expect(await whoMay(own)).toEqual(['patient']);
    expect(await own.send(world.as.patient)).toEqual([`${noticeId}_told`]);
  });

  test('does not show what is untold to a caller who has no uid either', async () => {
    expect(await whoMay(list('recallFollowUps', where('toldUid', '==', null)))).toEqual([]);
  });

  test.each(FOLLOW_UP_STATUSES)('has follow-ups that staff set to %s', async (status) => {
    expect(await whoMay(update(told, { status }))).toEqual(STAFF);
  });

  test('has no follow-up with another status', async () => {
    expect(await may('admin', update(told, { status: 'forgotten' }))).toBe(false);
  });
});
