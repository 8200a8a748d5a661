import type { Transaction } from 'firebase-admin/firestore';
import { randomInt, randomUUID } from 'node:crypto';
import {
  INVITATION_ALPHABET,
  INVITATION_CODE_LENGTH,
  type Invitation,
  type Invitee,
} from '../../../src/domain/account';
import { DAY_MS, type Instant } from '../../../src/domain/day';
import { Refusal } from '../../../src/domain/refusal';
import type { Member, Staff } from '../../../src/domain/staff';
import { read, toDocument } from '../documents';
import { db } from '../firebase';
import { sha256 } from '../sha256';
import { findUser } from './authUsers';

const LIFETIME_MS = 7 * DAY_MS;

export interface StoredInvitation extends Invitee {
  /** Made from the clinic and the address, so that a newer invitation overwrites the older. */
  id: string;
  codeHash: string;
  /** The uid of the one account that this invitation can create. */
  uid: string;
  /** Null, like `invitedBy`, when the operator invites a new clinic's administrator. */
  institutionId: string | null;
  invitedBy: string | null;
  expiresAt: Instant;
}

/** Invites to the administrator's clinic or, with no administrator, to set up a new one. */
export async function createInvitation(
  invitee: Invitee,
  admin: Member | null,
): Promise<Invitation> {
  if (await findUser({ email: invitee.email })) throw new Refusal('email-in-use');

  const code = Array.from({ length: INVITATION_CODE_LENGTH }, randomLetter).join('');
  const institutionId = admin?.institutionId ?? null;
  const invitation: StoredInvitation = {
    ...invitee,
    id: sha256(`${institutionId} ${invitee.email}`),
    codeHash: sha256(code),
    uid: randomUUID(),
    institutionId,
    invitedBy: admin?.id ?? null,
    expiresAt: Date.now() + LIFETIME_MS,
  };
  await db.doc(`invitations/${invitation.id}`).set(toDocument(invitation));
  return { ...invitee, code: inGroupsOfFour(code), expiresAt: invitation.expiresAt };
}

/** The invitation with this code, unless it has expired or its sender may no longer invite. */
export async function readOpenInvitation(
  transaction: Transaction,
  code: string,
): Promise<StoredInvitation | null> {
  const withCode = db.collection('invitations').where('codeHash', '==', sha256(code));
  const [found] = (await withCode.get()).docs;
  const invitation = found && read<StoredInvitation>(await transaction.get(found.ref));
  if (invitation?.codeHash !== sha256(code) || invitation.expiresAt <= Date.now()) return null;
  if (invitation.invitedBy === null) return invitation;

  const sender = read<Staff>(await transaction.get(db.doc(`staff/${invitation.invitedBy}`)));
  return sender?.active && sender.role === 'admin' ? invitation : null;
}

function randomLetter(): string {
  return INVITATION_ALPHABET.charAt(randomInt(INVITATION_ALPHABET.length));
}

function inGroupsOfFour(code: string): string {
  return code.replace(/.{4}(?!$)/g, '$&-');
}
