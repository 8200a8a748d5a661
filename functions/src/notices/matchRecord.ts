import { onDocumentWritten } from 'firebase-functions/firestore';
import { FUNCTIONS_REGION } from '../../../src/domain/api';
import type { Notice } from '../../../src/domain/notice';
import type { VaccinationRecord } from '../../../src/domain/record';
import { read, readAll } from '../documents';
import { db } from '../firebase';
import { syncFollowUps } from './followUps';
import { recountLot } from './lotUsage';
import { recordMatcher } from './matching';

const FIELDS_THAT_MATTER = ['status', 'productId', 'lot', 'date'] as const;

/** Keeps the index of lots, the deliveries and the follow-ups in step with a record. */
export const matchRecord = onDocumentWritten(
  { document: 'records/{id}', region: FUNCTIONS_REGION, retry: true },
  ({ data, params }) => followRecordChange(params.id, read(data?.before), read(data?.after)),
);

/** An event can come twice or out of order, so it only says where to look. */
export async function followRecordChange(
  recordId: string,
  before: VaccinationRecord | null,
  after: VaccinationRecord | null,
): Promise<void> {
  if (FIELDS_THAT_MATTER.every((field) => before?.[field] === after?.[field])) return;
  const states = [before, after].flatMap((state) => (state?.status === 'active' ? [state] : []));

  // A notice that is stored after this look finds the record itself.
  const noticeIds = (await Promise.all(states.map(noticeIdsConcerning))).flat();
  for (const noticeId of new Set(noticeIds)) await syncFollowUps(noticeId, [recordId]);
  for (const state of states) await recountLot(state);
}

async function noticeIdsConcerning(record: VaccinationRecord): Promise<string[]> {
  const notices = await db.collection('notices').where('productId', '==', record.productId).get();
  return readAll<Notice>(notices)
    .filter((notice) => recordMatcher(notice)(record))
    .map((notice) => notice.id);
}
