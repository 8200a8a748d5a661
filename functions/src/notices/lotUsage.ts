import { lotKeyMatcher } from '../../../src/domain/notice';
import type { VaccinationRecord } from '../../../src/domain/record';
import { read, readAll, toDocument } from '../documents';
import { db } from '../firebase';
import { activeRecordsOf, type NoticedLots } from './matching';

interface UsedLot {
  key: string;
  /** How many active records the clinic has of it. */
  records: number;
  /** One of them. The index follows the records a moment late, and this one proves an entry true. */
  sampleRecordId: string;
}

/** The lots of one product that one clinic has given. It finds a notice's clinics in a read each. */
export interface LotUsage {
  id: string;
  institutionId: string;
  productId: string;
  lots: UsedLot[];
}

type ClinicLot = Pick<VaccinationRecord, 'institutionId' | 'productId' | 'lotKey'>;

export function lotUsageId(institutionId: string, productId: string): string {
  return `${institutionId}_${productId}`;
}

/** Counts afresh instead of adding one, so that a repeated or late event does no harm. */
export async function recountLot({ institutionId, productId, lotKey }: ClinicLot): Promise<void> {
  const usageRef = db.collection('lotUsage').doc(lotUsageId(institutionId, productId));
  const ofLot = activeRecordsOf(productId)
    .where('institutionId', '==', institutionId)
    .where('lotKey', '==', lotKey);

  await db.runTransaction(async (transaction) => {
    const usage = read<LotUsage>(await transaction.get(usageRef));
    // Holding the index puts recounts in order. Holding the records too would make a save wait.
    const [counted, samples] = await Promise.all([ofLot.count().get(), ofLot.limit(1).get()]);
    const [sample] = samples.docs;
    const lots = usage?.lots.filter(({ key }) => key !== lotKey) ?? [];
    if (sample)
      lots.push({ key: lotKey, records: counted.data().count, sampleRecordId: sample.id });
    transaction.set(usageRef, toDocument({ institutionId, productId, lots }));
  });
}

/** The clinics that gave any of the lots, each with those lots only. */
export async function usageOf(noticed: NoticedLots): Promise<LotUsage[]> {
  const isNoticed = lotKeyMatcher(noticed);
  const all = await db.collection('lotUsage').where('productId', '==', noticed.productId).get();
  return readAll<LotUsage>(all)
    .map((usage) => ({ ...usage, lots: usage.lots.filter(({ key }) => isNoticed(key)) }))
    .filter((usage) => usage.lots.length > 0);
}
