import { signInAs } from '../../dev/fixtures/client';
import { createClinic } from '../../dev/fixtures/clinic';
import { aDraft, createRecord, createVisit, daysAgo } from '../../dev/fixtures/visit';
import { db } from '../../functions/src/firebase';
import { issueNotice } from '../../functions/src/notices/issueNotice';
import { usageOf } from '../../functions/src/notices/lotUsage';
import { followRecordChange } from '../../functions/src/notices/matchRecord';
import { withdrawNotice } from '../../functions/src/notices/withdrawNotice';
import {
  aLot,
  aNotice,
  createClinicWithDose,
  deliveriesOf,
  followUpsOf,
  markRead,
} from '../support/notices';
import { eventually } from '../support/server';

/** A dose that a nurse of a new clinic has entered, and that the server has not seen yet. */
async function unsentDose(lot: string) {
  const visit = await createVisit(await createClinic());
  const nurse = await signInAs(visit.clinic.nurse);
  const draft = aDraft(visit, { lot });
  return (keepReason: string | null = null) => nurse.call('saveRecord', { ...draft, keepReason });
}

test('a dose recalled before it syncs is refused; if it is kept, the clinic gets the notice', async () => {
  const lot = aLot();
  const sync = await unsentDose(lot);
  const notice = await issueNotice(aNotice([lot]));

  await expect(sync()).rejects.toMatchObject({
    details: { reason: 'blocked', findings: [{ kind: 'recalled' }] },
  });
  expect(await deliveriesOf(notice)).toEqual([]);

  const { id: recordId, institutionId } = await sync('Given before the recall');
  await eventually(async () =>
    expect(await deliveriesOf(notice)).toMatchObject([{ institutionId }]),
  );
  expect(await followUpsOf(notice)).toMatchObject([{ recordId }]);
});

test('a lot that only begins with a recalled one needs a reason', async () => {
  const lot = aLot();
  const sync = await unsentDose(`${lot}21XYZ`);
  await issueNotice(aNotice([lot]));
  await expect(sync()).rejects.toMatchObject({
    details: { reason: 'needs-reason', findings: [{ kind: 'begins-with-recalled' }] },
  });
});

test('safety and info notices block nothing, and follow the dose', async () => {
  const lot = aLot();
  const sync = await unsentDose(lot);
  const safety = await issueNotice(aNotice([lot], { kind: 'safety' }));
  const info = await issueNotice(aNotice([lot], { kind: 'info' }));

  expect(await sync()).toMatchObject({ findings: [] });
  await eventually(async () => expect(await deliveriesOf(safety)).toHaveLength(1));
  await eventually(async () => expect(await deliveriesOf(info)).toHaveLength(1));
});

test('a withdrawn recall neither blocks a dose nor follows it', async () => {
  const lot = aLot();
  const sync = await unsentDose(lot);
  const notice = await issueNotice(aNotice([lot]));
  await withdrawNotice(notice.id);

  expect(await sync()).toMatchObject({ findings: [] });
  await eventually(async () => expect(await usageOf(notice)).toHaveLength(1));
  expect(await deliveriesOf(notice)).toEqual([]);
});

test('a record edited from one recalled lot into another moves to the other notice', async () => {
  const { clinic, record } = await createClinicWithDose();
  const lot = aLot();
  const wrong = await issueNotice(aNotice([record.lot]));
  const right = await issueNotice(aNotice([lot]));

  const nurse = await signInAs(clinic.nurse);
  await nurse.call('editRecord', { ...record, lot, acknowledged: [], reason: 'Mistyped' });
  await eventually(async () => expect(await usageOf(right)).toHaveLength(1));
  expect(await deliveriesOf(right)).toMatchObject([{ institutionId: clinic.id }]);
  expect(await followUpsOf(right)).toMatchObject([{ recordId: record.id }]);
  expect(await followUpsOf(wrong)).toEqual([]);
  expect(await usageOf(wrong)).toEqual([]);
});

test('a voided record loses its follow-up, and an old event does not bring it back', async () => {
  const { clinic, record } = await createClinicWithDose();
  const notice = await issueNotice(aNotice([record.lot]));
  const nurse = await signInAs(clinic.nurse);
  await nurse.call('voidRecord', { id: record.id, reason: 'Not given' });
  await eventually(async () => expect(await usageOf(notice)).toEqual([]));
  expect(await followUpsOf(notice)).toEqual([]);

  await followRecordChange(record.id, null, record);
  expect(await followUpsOf(notice)).toEqual([]);
  expect(await usageOf(notice)).toEqual([]);
});

describe('a notice that was read', () => {
  async function readNotice() {
    const visit = await createClinicWithDose();
    const notice = await issueNotice(aNotice([visit.record.lot]));
    await markRead(notice, visit.clinic);
    return { visit, notice, record: visit.record, deliveries: await deliveriesOf(notice) };
  }

  async function readNoticeWithLateRecord() {
    const { visit, notice, record } = await readNotice();
    const late = await createRecord(visit, { lot: record.lot });
    await eventually(async () =>
      expect(await usageOf(notice)).toMatchObject([{ lots: [{ records: 2 }] }]),
    );
    return { visit, notice, late };
  }

  test('is unread again when another record matches', async () => {
    const { notice } = await readNoticeWithLateRecord();

    expect(await deliveriesOf(notice)).toMatchObject([{ readAt: null }]);
  });

  test("stays read when that record's event is repeated", async () => {
    const { visit, notice, late } = await readNoticeWithLateRecord();
    await markRead(notice, visit.clinic);
    const deliveries = await deliveriesOf(notice);

    await followRecordChange(late.id, null, late);

    expect(await deliveriesOf(notice)).toEqual(deliveries);
    expect(await usageOf(notice)).toMatchObject([{ lots: [{ records: 2 }] }]);
  });

  test('stays read when a date is corrected, and the follow-up keeps its status', async () => {
    const { visit, notice, record, deliveries } = await readNotice();
    await db.doc(`recallFollowUps/${notice.id}_${record.id}`).update({ status: 'resolved' });
    const { date } = await createRecord(visit, { ...record, date: daysAgo(2) });

    await eventually(async () =>
      expect(await followUpsOf(notice)).toMatchObject([{ date, status: 'resolved' }]),
    );
    expect(await deliveriesOf(notice)).toEqual(deliveries);
  });
});

test('a change of EHR state costs no look at the database', async () => {
  const { record } = await createClinicWithDose();
  const collection = jest.spyOn(db, 'collection');
  await followRecordChange(record.id, record, { ...record, ehrState: 'sent' });
  expect(collection).not.toHaveBeenCalled();
  collection.mockRestore();
});
