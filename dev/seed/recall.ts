import { issueNotice } from '../../functions/src/notices/issueNotice';
import { DAY_MS } from '../../src/domain/day';
import type { Patient } from '../../src/domain/patient';
import type { Clinic } from '../fixtures/clinic';
import { PRODUCTS } from '../fixtures/products';
import { createRecord, createVisit } from '../fixtures/visit';
import { FIRST_YEAR, seedCourse } from './family';
import { arrive, MINUTES_A_DAY } from './morning';

/** A made-up recall of three doses. One was given to `longAgo`, whom the clinic no longer sees. */
export async function seedRecall(clinic: Clinic, longAgo: Patient): Promise<void> {
  const productId = PRODUCTS.measlesRubella.id;
  for (const [name, days] of Object.entries({ 'Ono Mei': 16, 'Hara Itsuki': 20 })) {
    const visit = await arrive(clinic, { name, ageDays: 400, minutesAgo: days * MINUTES_A_DAY });
    await seedCourse(visit.patient, FIRST_YEAR);
    await createRecord(visit, { productId, lot: 'S303' });
  }
  const oldVisit = await createVisit(clinic, longAgo, {
    status: 'done',
    at: Date.now() - 243 * DAY_MS,
  });
  await createRecord(oldVisit, { productId, lot: 'S302' });

  await issueNotice({
    kind: 'recall',
    productId,
    lots: ['S302', 'S303', 'S304'],
    title: 'Sample recall: potency below specification',
    body: 'This notice is made up for trying Vialmark. These lots do not exist.',
    action: 'Stop using these lots. Offer an antibody test to patients who had them.',
  });
}
