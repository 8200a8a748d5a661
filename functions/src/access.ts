import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { clinicSees, periodStart, type Consent } from '../../src/domain/consent';
import type { Institution } from '../../src/domain/institution';
import { Refusal } from '../../src/domain/refusal';
import { isMember, type Member, type Staff } from '../../src/domain/staff';
import type { Caller } from './callable';
import { read } from './documents';
import { auth, db } from './firebase';

export function requireUid(caller: Caller): string {
  if (!caller.auth) throw new Refusal('signed-out');
  return caller.auth.uid;
}

/** Who an ID token says the caller is. It outlives a suspension, so it is never trusted alone. */
export type Claimed = Pick<Member, 'id' | 'institutionId'>;

export function claimedBy(caller: Caller): Claimed {
  return { id: requireUid(caller), institutionId: String(caller.auth?.token.institutionId) };
}

function activeStaff(staffDoc: DocumentSnapshot | undefined): Staff {
  const staff = read<Staff>(staffDoc);
  if (!staff) throw new Refusal('not-allowed');
  if (!staff.active) throw new Refusal('suspended');
  return staff;
}

export function confirmMember(claimed: Claimed, staffDoc: DocumentSnapshot | undefined): Member {
  const staff = activeStaff(staffDoc);
  if (!isMember(staff) || claimed.institutionId !== staff.institutionId) {
    throw new Refusal('not-allowed');
  }
  return staff;
}

export async function requireActiveStaff(uid: string): Promise<Staff> {
  return activeStaff(await db.collection('staff').doc(uid).get());
}

export async function requireMember(caller: Caller): Promise<Member> {
  const claimed = claimedBy(caller);
  return confirmMember(claimed, await db.collection('staff').doc(claimed.id).get());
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

export type Access = 'seen' | 'consent-withdrawn' | 'outside-period';

export function accessOf(consent: Consent, institution: Institution): Access {
  if (clinicSees(consent, periodStart(Date.now(), institution.displayPeriodDays))) return 'seen';
  return consent.revokedAt === null ? 'outside-period' : 'consent-withdrawn';
}

/** A suspended colleague still counts: the dose may have been given before the suspension. */
export async function requireColleagues(member: Claimed, staffIds: string[]): Promise<void> {
  for (const id of new Set(staffIds.filter((staffId) => staffId !== member.id))) {
    const colleague = read<Staff>(await db.doc(`staff/${id}`).get());
    if (colleague?.institutionId !== member.institutionId) throw new Refusal('invalid');
  }
}
