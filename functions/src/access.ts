import { Refusal } from '../../src/domain/refusal';
import { isMember, type Member, type Staff } from '../../src/domain/staff';
import type { Caller } from './callable';
import { read } from './documents';
import { auth, db } from './firebase';

export function requireUid(caller: Caller): string {
  if (!caller.auth) throw new Refusal('signed-out');
  return caller.auth.uid;
}

/** An ID token outlives a suspension, so the staff document has the last word. */
export async function requireActiveStaff(uid: string): Promise<Staff> {
  const staff = read<Staff>(await db.collection('staff').doc(uid).get());
  if (!staff) throw new Refusal('not-allowed');
  if (!staff.active) throw new Refusal('suspended');
  return staff;
}

export async function requireMember(caller: Caller): Promise<Member> {
  const staff = await requireActiveStaff(requireUid(caller));
  if (!isMember(staff) || caller.auth?.token.institutionId !== staff.institutionId) {
    throw new Refusal('not-allowed');
  }
  return staff;
}

export async function requireAdmin(caller: Caller): Promise<Member> {
  const member = await requireMember(caller);
  if (member.role !== 'admin' || caller.auth?.token.role !== 'admin') {
    throw new Refusal('not-allowed');
  }
  return member;
}

/** Claims only ever mirror the staff document. */
export async function writeClaims({ id, institutionId, role }: Staff): Promise<void> {
  await auth.setCustomUserClaims(id, { institutionId, role });
}
