import { randomUUID } from 'node:crypto';
import { PRODUCTS } from '../../dev/fixtures/products';
import { createClinic, put } from '../../dev/fixtures/clinic';
import { createRecord, createVisit } from '../../dev/fixtures/visit';
import { db } from '../../functions/src/firebase';
import { announce, followUpRecords, issueNotice } from '../../functions/src/notices/issueNotice';
import { lotUsageId, type LotUsage } from '../../functions/src/notices/lotUsage';
import { withdrawNotice } from '../../functions/src/notices/withdrawNotice';
import type { Notice } from '../../src/domain/notice';
import {
  aLot,
  aNotice,
  createClinicWithDose,
  deliveriesOf,
  followUpsOf,
  markRead,
} from '../support/notices';
import { eventually, stored } from '../support/server';

test('a notice goes to the clinic that gave the lot, and lists its record', async () => {
  const { clinic, patient, record } = await createClinicWithDose();
  const notice = await issueNotice(aNotice([record.lot]));

  expect(await deliveriesOf(notice)).toMatchObject([
    { id: `${notice.id}_${clinic.id}`, title: notice.title, readAt: null, withdrawnAt: null },
  ]);
  const followUps = await followUpsOf(notice);
  expect(followUps).toMatchObject([
    { recordId: record.id, institutionName: clinic.name, status: 'to_contact', toldUid: null },
  ]);
  expect(JSON.stringify(followUps)).not.toContain(patient.familyName);
});

test('a near lot, another product and a voided record bring no notice', async () => {
  const lot = aLot();
  const visit = await createClinicWithDose({ lot: `${lot}A` });
  await createRecord(visit, { lot: `0${lot}` });
  await createRecord(visit, { lot, productId: PRODUCTS.hib.id });
  await createRecord(visit, { lot, status: 'voided' });
  expect(await deliveriesOf(await issueNotice(aNotice([lot])))).toEqual([]);
});

test('a lot matches in another case and with a dash, however far down the list', async () => {
  const lot = aLot();
  const { record } = await createClinicWithDose({ lot: `${lot.toLowerCase()}-2` });
  const notice = await issueNotice(aNotice([...Array.from({ length: 70 }, aLot), `${lot}2`]));
  expect(await followUpsOf(notice)).toMatchObject([{ recordId: record.id, lot: record.lot }]);
});

test('a notice for every lot reaches each clinic that gave the product', async () => {
  const productId = randomUUID();
  await createClinicWithDose({ productId });
  await createClinicWithDose({ productId });
  const notice = await issueNotice(aNotice([], { productId }));
  expect(await deliveriesOf(notice)).toHaveLength(2);
  expect(await followUpsOf(notice)).toHaveLength(2);
});

test('a clinic that the index does not know yet is still reached', async () => {
  const { clinic, record } = await createClinicWithDose();
  await db.doc(`lotUsage/${lotUsageId(clinic.id, record.productId)}`).delete();
  expect(await deliveriesOf(await issueNotice(aNotice([record.lot])))).toHaveLength(1);
});

test('a clinic whose voided record is still in the index is not told', async () => {
  const visit = await createVisit(await createClinic());
  const voided = await createRecord(visit, { lot: aLot(), status: 'voided' });
  const { institutionId, productId } = voided;
  await put<LotUsage>('lotUsage', {
    id: lotUsageId(institutionId, productId),
    institutionId,
    productId,
    lots: [{ key: voided.lotKey, records: 1, sampleRecordId: voided.id }],
  });
  expect(await deliveriesOf(await issueNotice(aNotice([voided.lot])))).toEqual([]);
});

test('a repeated run keeps what was read and who was contacted', async () => {
  const { clinic, record } = await createClinicWithDose();
  const notice = await issueNotice(aNotice([record.lot]));
  await markRead(notice, clinic);
  await db.doc(`recallFollowUps/${notice.id}_${record.id}`).update({ status: 'contacted' });
  const deliveries = await deliveriesOf(notice);

  expect(await issueNotice(aNotice([record.lot]))).toEqual(notice);
  expect(await deliveriesOf(notice)).toEqual(deliveries);
  expect(await followUpsOf(notice)).toMatchObject([{ status: 'contacted' }]);
});

test('a second run finishes an interrupted one, and keeps what was read meanwhile', async () => {
  const { clinic, record } = await createClinicWithDose();
  const notice = await announce(aNotice([record.lot]));
  await markRead(notice, clinic);
  const deliveries = await deliveriesOf(notice);

  await issueNotice(aNotice([record.lot]));
  expect(await deliveriesOf(notice)).toEqual(deliveries);
  expect(await followUpsOf(notice)).toHaveLength(1);
});

test('a record that is saved while the notice is being issued is not missed', async () => {
  const lot = aLot();
  const visit = await createVisit(await createClinic());
  const [notice] = await Promise.all([issueNotice(aNotice([lot])), createRecord(visit, { lot })]);
  await eventually(async () => expect(await followUpsOf(notice)).toHaveLength(1));
  expect(await deliveriesOf(notice)).toHaveLength(1);
});

test('a withdrawal marks the notice and every copy, once', async () => {
  const { record } = await createClinicWithDose();
  const notice = await issueNotice(aNotice([record.lot]));
  await withdrawNotice(notice.id);
  const withdrawnAt = (await stored<Notice>(`notices/${notice.id}`))?.withdrawnAt;
  await withdrawNotice(notice.id);

  expect(withdrawnAt).toBeGreaterThanOrEqual(notice.issuedAt);
  expect(await stored(`notices/${notice.id}`)).toMatchObject({ withdrawnAt });
  expect(await deliveriesOf(notice)).toMatchObject([{ withdrawnAt }]);
  expect(await followUpsOf(notice)).toMatchObject([{ withdrawnAt }]);
});

test('a run that is still under way adds nothing after a withdrawal', async () => {
  const { record } = await createClinicWithDose();
  const notice = await announce(aNotice([record.lot]));
  await withdrawNotice(notice.id);
  await followUpRecords(notice);
  expect(await followUpsOf(notice)).toEqual([]);
});
