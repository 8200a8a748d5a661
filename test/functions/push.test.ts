import { randomUUID } from 'node:crypto';
import { signInAs } from '../../dev/fixtures/client';
import {
  createAccount,
  createClinic,
  createStaff,
  put,
  type Clinic,
} from '../../dev/fixtures/clinic';
import { aPatient, createRecord } from '../../dev/fixtures/visit';
import { standInPushSender } from '../../dev/standIns/pushSender';
import { db } from '../../functions/src/firebase';
import { issueNotice } from '../../functions/src/notices/issueNotice';
import { pushToClinic } from '../../functions/src/push/pushToClinic';
import type { PushSender } from '../../functions/src/push';
import type { PushToken } from '../../src/domain/push';
import { aNotice, createClinicWithDose, createPushToken, markRead } from '../support/notices';
import { eventually, stored, storedWhere } from '../support/server';

async function pushesTo({ token }: PushToken) {
  const pushes = await storedWhere<Record<string, unknown>>('devPushes', 'token', token);
  return pushes.map(({ title, body, data }) => ({ title, body, data }));
}

function pushCheckin(clinic: Clinic, sender = standInPushSender) {
  return pushToClinic(sender, clinic.id, { kind: 'checkin' });
}

test('a recall is pushed in fixed words, and again when a late record makes it unread', async () => {
  const visit = await createClinicWithDose();
  const phone = await createPushToken(visit.clinic.nurse);
  const notice = await issueNotice(aNotice([visit.record.lot]));
  const push = {
    title: 'Vaccine recall',
    body: 'A recall concerns doses given at your clinic.',
    data: { kind: 'notice', noticeId: notice.id },
  };
  await eventually(async () => expect(await pushesTo(phone)).toEqual([push]));

  await markRead(notice, visit.clinic);
  await createRecord(visit, { lot: visit.record.lot });
  await eventually(async () => expect(await pushesTo(phone)).toEqual([push, push]));
});

test('a check-in is pushed with no patient data, and again when a scan reopens it', async () => {
  const [clinic, parent] = await Promise.all([createClinic(), createAccount()]);
  const phone = await createPushToken(clinic.nurse, { language: 'ja' });
  const patient = await put('patients', aPatient({ ownerUid: parent.id }));
  const patientApp = await signInAs(parent);
  const scan = { token: clinic.token.token, patientId: patient.id };
  const push = { title: '新しい受付', body: '患者さんがお待ちです。', data: { kind: 'checkin' } };

  const { checkin } = await patientApp.call('checkIn', scan);
  await eventually(async () => expect(await pushesTo(phone)).toEqual([push]));

  await db.doc(`checkins/${checkin.id}`).update({ status: 'cancelled' });
  await patientApp.call('checkIn', scan);
  await eventually(async () => expect(await pushesTo(phone)).toEqual([push, push]));
});

test('suspended staff and other clinics get no push', async () => {
  const [clinic, other] = await Promise.all([createClinic(), createClinic()]);
  const active = await createPushToken(clinic.admin);
  const suspended = await createPushToken(await createStaff(clinic.id, { active: false }));
  const elsewhere = await createPushToken(other.nurse);

  await pushCheckin(clinic);
  expect(await pushesTo(active)).toHaveLength(1);
  expect(await pushesTo(suspended)).toEqual([]);
  expect(await pushesTo(elsewhere)).toEqual([]);
});

test('a phone that two staff have registered gets one push', async () => {
  const clinic = await createClinic();
  const phone = await createPushToken(clinic.nurse);
  await createPushToken(clinic.admin, { token: phone.token });
  await pushCheckin(clinic);
  expect(await pushesTo(phone)).toHaveLength(1);
});

test('a dead token is dropped', async () => {
  const clinic = await createClinic();
  const dead = await createPushToken(clinic.nurse, { token: `dead-${randomUUID()}` });
  await pushCheckin(clinic);
  expect(await stored(`pushTokens/${dead.id}`)).toBeNull();
});

test('a push that fails is reported, keeps its token and holds up no other phone', async () => {
  const clinic = await createClinic();
  const iphone = await createPushToken(clinic.nurse, { platform: 'ios' });
  const android = await createPushToken(clinic.admin);
  const androidOnly: PushSender = {
    secrets: [],
    send: (push) =>
      push.platform === 'ios' ? Promise.reject(new Error('No key')) : standInPushSender.send(push),
  };

  await expect(pushCheckin(clinic, androidOnly)).rejects.toThrow(
    '1 of 2 pushes failed: Error: No key',
  );
  expect(await pushesTo(android)).toHaveLength(1);
  expect(await stored(`pushTokens/${iphone.id}`)).not.toBeNull();
});
