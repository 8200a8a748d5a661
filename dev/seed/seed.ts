import { DAY_MS } from '../../src/domain/day';
import { closeClients, signInAs } from '../fixtures/client';
import { createClinic, createStaff } from '../fixtures/clinic';
import { createRecord, createVisit } from '../fixtures/visit';
import { LOGINS } from '../logins';
import { seedFamily } from './family';
import { seedMorning } from './morning';
import { seedRecall } from './recall';

/** Fills emulators that hold the catalog with made-up people, dated from now. */
export async function seed(ehrEndpoint: string, timeZone: string): Promise<void> {
  const sakura = await createClinic(
    { timeZone, createdAt: Date.now() - 400 * DAY_MS },
    { admin: { email: LOGINS.admin.email }, nurse: { email: LOGINS.nurse.email } },
  );
  const minato = await createClinic(
    {
      timeZone,
      name: 'Minato Kids Clinic',
      code: '1310000025',
      createdAt: Date.now() - 90 * DAY_MS,
    },
    {
      admin: { email: LOGINS.otherClinic.email, name: 'Kimura Naoko' },
      nurse: { email: 'nurse@minato.example', name: 'Hayashi Rin' },
    },
  );
  await createStaff(null, { email: LOGINS.newAdmin.email, name: 'Fujita Akira', role: 'admin' });
  await createStaff(sakura.id, { email: LOGINS.suspended.email, name: 'Goto Miki', active: false });
  await createRecord(
    await createVisit(minato, { familyName: 'Endo', givenName: 'Haru' }, { status: 'done' }),
  );

  const admin = await signInAs(sakura.admin);
  await admin.call('saveEhrSettings', {
    endpoint: ehrEndpoint,
    keyRef: 'stand-in',
    key: 'any-key',
  });
  await closeClients();

  await seedMorning(sakura);
  await seedRecall(sakura, await seedFamily(timeZone));
}
