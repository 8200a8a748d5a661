import type { UserIdentifier, UserRecord } from 'firebase-admin/auth';
import { auth } from '../firebase';

export async function findUser(identifier: UserIdentifier): Promise<UserRecord | undefined> {
  return (await auth.getUsers([identifier])).users[0];
}
