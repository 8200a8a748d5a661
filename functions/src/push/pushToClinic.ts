import type { PushToken } from '../../../src/domain/push';
import { readAll } from '../documents';
import { db } from '../firebase';
import { composePush, type Occasion } from './composePush';
import type { PushSender } from './pushSender';

/** Pushes to every phone that the clinic's active staff are signed in on, even if some fail. */
export async function pushToClinic(
  sender: PushSender,
  institutionId: string,
  occasion: Occasion,
): Promise<void> {
  const tokens = await tokensOfActiveStaff(institutionId);
  // A shared phone can be registered by several staff. It gets one push, in the latest language.
  const oldestFirst = tokens.toSorted((a, b) => a.updatedAt - b.updatedAt);
  const phones = new Map(oldestFirst.map((phone) => [phone.token, phone]));

  const pushes = [...phones.values()].map(async (phone) => {
    if ((await sender.send(composePush(phone, occasion))) === 'sent') return;
    const dead = tokens.filter(({ token }) => token === phone.token);
    await Promise.all(dead.map(({ id }) => db.collection('pushTokens').doc(id).delete()));
  });
  const failures = (await Promise.allSettled(pushes)).filter((push) => push.status === 'rejected');
  if (failures.length === 0) return;
  const causes = new Set(failures.map(({ reason }) => String(reason)));
  throw new Error(`${failures.length} of ${pushes.length} pushes failed: ${[...causes].join(' ')}`);
}

async function tokensOfActiveStaff(institutionId: string): Promise<PushToken[]> {
  const tokens = await db
    .collection('pushTokens')
    .where('institutionId', '==', institutionId)
    .get();
  if (tokens.empty) return [];
  const staff = await db
    .collection('staff')
    .where('institutionId', '==', institutionId)
    .where('active', '==', true)
    .get();
  return readAll<PushToken>(tokens).filter(({ uid }) => staff.docs.some(({ id }) => id === uid));
}
