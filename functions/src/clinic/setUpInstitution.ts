import { randomUUID } from 'node:crypto';
import { institutionSetupSchema, type Institution } from '../../../src/domain/institution';
import { Refusal } from '../../../src/domain/refusal';
import type { Staff } from '../../../src/domain/staff';
import { requireActiveStaff, requireUid, writeClaims } from '../access';
import { callable } from '../callable';
import { createToken } from '../checkin/tokens';
import { readOrRefuse, toDocument } from '../documents';
import { db } from '../firebase';

/** Creates an invited administrator's institution and its first reception code, once. */
export const setUpInstitution = callable<'setUpInstitution'>(
  institutionSetupSchema,
  async (setup, caller) => {
    const admin = await requireActiveStaff(requireUid(caller));
    if (admin.role !== 'admin') throw new Refusal('not-allowed');

    const institutionId = await db.runTransaction(async (transaction) => {
      const staffRef = db.doc(`staff/${admin.id}`);
      const earlier = readOrRefuse<Staff>(await transaction.get(staffRef)).institutionId;
      if (earlier !== null) return earlier;

      const institution: Institution = {
        ...setup,
        id: randomUUID(),
        ehrEndpoint: null,
        ehrKeyRef: null,
        ehrAutoSend: false,
        createdAt: Date.now(),
      };
      transaction.create(db.doc(`institutions/${institution.id}`), toDocument(institution));
      transaction.update(staffRef, { institutionId: institution.id });
      createToken(transaction, institution.id);
      return institution.id;
    });

    await writeClaims({ ...admin, institutionId });
    return { institutionId };
  },
);
