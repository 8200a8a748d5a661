import { collection, getDocs, query, where } from 'firebase/firestore';
import { signInAs } from '../../dev/fixtures/client';
import { createAccount, createClinic, createStaff } from '../../dev/fixtures/clinic';
import { createRecord, createVisit } from '../../dev/fixtures/visit';
import { issueNotice } from '../../functions/src/notices/issueNotice';
import { withdrawNotice } from '../../functions/src/notices/withdrawNotice';
import { DAY_MS } from '../../src/domain/day';
import type { Notice } from '../../src/domain/notice';
import { aLot, aNotice, createClinicWithDose, followUpsOf } from '../support/notices';
import { eventually } from '../support/server';

async function tellAs(account: { email: string }, notice: Notice) {
  return (await signInAs(account)).call('tellPatients', { noticeId: notice.id });
}

test('a patient whom the clinic no longer sees can read the notice once told', async () => {
  const [clinic, parent] = await Promise.all([createClinic(), createAccount()]);
  const visit = await createVisit(
    clinic,
    { ownerUid: parent.id },
    { at: Date.now() - 90 * DAY_MS },
  );
  const { lot } = await createRecord(visit, { lot: aLot() });
  const notice = await issueNotice(aNotice([lot]));
  const { db } = await signInAs(parent);
  const told = query(collection(db, 'recallFollowUps'), where('toldUid', '==', parent.id));
  expect((await getDocs(told)).size).toBe(0);

  expect(await tellAs(clinic.nurse, notice)).toEqual({ told: 1 });
  expect((await getDocs(told)).docs.map((followUp) => followUp.data())).toMatchObject([
    { title: notice.title, body: notice.body, lot, patientId: visit.patient.id },
  ]);
});

test('a clinic tells only its own patients', async () => {
  const { clinic, record } = await createClinicWithDose();
  const other = await createClinicWithDose({ lot: record.lot });
  const notice = await issueNotice(aNotice([record.lot]));

  expect(await tellAs(clinic.nurse, notice)).toEqual({ told: 1 });

  const untold = (await followUpsOf(notice)).filter(({ toldAt }) => toldAt === null);
  expect(untold).toMatchObject([{ institutionId: other.clinic.id, toldUid: null }]);
});

test('telling again reaches only the patients who have come since', async () => {
  const { clinic, record } = await createClinicWithDose();
  const notice = await issueNotice(aNotice([record.lot]));
  await tellAs(clinic.nurse, notice);
  await createRecord(await createVisit(clinic), { lot: record.lot });
  await eventually(async () => expect(await followUpsOf(notice)).toHaveLength(2));

  expect(await tellAs(clinic.nurse, notice)).toEqual({ told: 1 });
});

test('only active staff of a clinic that got the notice can tell patients', async () => {
  const { clinic, record } = await createClinicWithDose();
  const notice = await issueNotice(aNotice([record.lot]));
  const suspended = await createStaff(clinic.id, { active: false });

  await expect(tellAs(suspended, notice)).rejects.toThrow('suspended');
  await expect(tellAs(await createAccount(), notice)).rejects.toThrow('not-allowed');
  await expect(tellAs((await createClinic()).admin, notice)).rejects.toThrow('not-found');
});

test('patients are not told of a withdrawn notice', async () => {
  const { clinic, record } = await createClinicWithDose();
  const notice = await issueNotice(aNotice([record.lot]));
  await withdrawNotice(notice.id);
  await expect(tellAs(clinic.nurse, notice)).rejects.toThrow('changed-meanwhile');
});
