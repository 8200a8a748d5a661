import { randomBytes, randomUUID } from 'node:crypto';
import { createClinic, put, type Clinic } from '../../dev/fixtures/clinic';
import { PRODUCTS } from '../../dev/fixtures/products';
import { createRecord, createVisit, type Visit } from '../../dev/fixtures/visit';
import { toDocument } from '../../functions/src/documents';
import { db } from '../../functions/src/firebase';
import { issueNotice, type NoticeDraft } from '../../functions/src/notices/issueNotice';
import { usageOf } from '../../functions/src/notices/lotUsage';
import { copyId, type FollowUp, type Notice, type NoticeDelivery } from '../../src/domain/notice';
import type { Product } from '../../src/domain/product';
import type { PushToken } from '../../src/domain/push';
import type { VaccinationRecord } from '../../src/domain/record';
import type { Staff } from '../../src/domain/staff';
import { eventually, storedWhere } from './server';

/** A lot that no other test has, since a recall reaches every clinic of the emulator. */
export function aLot(): string {
  return `T0${randomBytes(5).toString('hex').toUpperCase()}`;
}

/** A recall of the product that `aRecord` gives, unless the fields say otherwise. */
export function aNotice(lots: string[], fields: Partial<NoticeDraft> = {}): NoticeDraft {
  return {
    kind: 'recall',
    productId: PRODUCTS.hepatitisB.id,
    lots,
    title: 'Made-up recall',
    body: 'These lots may be too weak.',
    action: 'Contact the patients.',
    ...fields,
  };
}

/** A new clinic with one record of a new lot. The record's trigger has finished. */
export async function createClinicWithDose(
  fields: Partial<VaccinationRecord> = {},
): Promise<Visit & { record: VaccinationRecord }> {
  const visit = await createVisit(await createClinic());
  const record = await createRecord(visit, { lot: aLot(), ...fields });
  await eventually(async () => {
    const usage = await usageOf({ productId: record.productId, lots: [record.lot] });
    if (usage.some(({ institutionId }) => institutionId === visit.clinic.id)) return;
    throw new Error('The record is not in the index of lots.');
  });
  return { ...visit, record };
}

export function deliveriesOf(notice: Pick<Notice, 'id'>): Promise<NoticeDelivery[]> {
  return storedWhere('noticeDeliveries', 'noticeId', notice.id);
}

export function followUpsOf(notice: Notice): Promise<FollowUp[]> {
  return storedWhere('recallFollowUps', 'noticeId', notice.id);
}

export async function markRead(notice: Notice, clinic: Clinic): Promise<void> {
  const delivery = db.doc(`noticeDeliveries/${copyId(notice.id, clinic.id)}`);
  await delivery.update(toDocument({ readAt: Date.now() }));
}

export function createPushToken(staff: Staff, fields: Partial<PushToken> = {}): Promise<PushToken> {
  const token = fields.token ?? randomUUID();
  return put<PushToken>('pushTokens', {
    id: `${staff.id}_${token}`,
    uid: staff.id,
    institutionId: staff.institutionId ?? '',
    platform: 'android',
    token,
    language: 'en',
    updatedAt: Date.now(),
    ...fields,
  });
}

export function recall(
  product: Product,
  lot: string,
  kind: Notice['kind'] = 'recall',
): Promise<Notice> {
  return issueNotice(aNotice([lot], { kind, productId: product.id }));
}
