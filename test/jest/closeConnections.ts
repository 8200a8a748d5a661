import { closeClients } from '../../dev/fixtures/client';
import { db } from '../../functions/src/firebase';

afterAll(async () => {
  await closeClients();
  await db.terminate();
});
