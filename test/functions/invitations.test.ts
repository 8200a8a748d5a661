import { randomUUID } from 'node:crypto';
import { signInAs, type Client } from '../../dev/fixtures/client';
import {
  createAccount,
  createClinic,
  createStaff,
  put,
  type Clinic,
} from '../../dev/fixtures/clinic';
import { PASSWORD } from '../../dev/logins';
import type { StoredInvitation } from '../../functions/src/accounts/invitations';
import { auth } from '../../functions/src/firebase';
import type { Redemption } from '../../src/domain/account';
import { aVisitor, callsUntilLimited, claimsOf, signInWith } from '../support/accounts';
import { outcomeOf } from '../support/answers';
import { runOps } from '../support/runOps';
import { storedWhere } from '../support/server';

let clinic: Clinic;
let admin: Client;

beforeAll(async () => {
  clinic = await createClinic();
  admin = await signInAs(clinic.admin);
});

function newAddress() {
  return `${randomUUID()}@clinic.example`;
}

function invite(email = newAddress(), from = admin) {
  return from.call('inviteStaff', { email, role: 'staff' });
}

function redeem(code: string, fields: Partial<Redemption> = {}, visitor = aVisitor()) {
  const invitation = { code, name: 'Ito Mei', password: PASSWORD, ...fields };
  return visitor.call('issueToken', { invitation });
}

async function storedInvitation(email: string) {
  const [invitation] = await storedWhere<StoredInvitation>('invitations', 'email', email);
  if (!invitation) throw new Error('No invitation is stored.');
  return invitation;
}

describe('inviting', () => {
  test('the code comes in groups of four and is not stored', async () => {
    const { code, email } = await invite();
    expect(code).toMatch(/^[2-9A-Z]{4}-[2-9A-Z]{4}-[2-9A-Z]{4}$/);
    const anySpelling = new RegExp(code.replaceAll('-', '-?'));
    expect(JSON.stringify(await storedInvitation(email))).not.toMatch(anySpelling);
  });

  test('a nurse cannot invite', async () => {
    await expect(invite(newAddress(), await signInAs(clinic.nurse))).rejects.toThrow('not-allowed');
  });

  test('an address that has an account cannot be invited, however it is typed', async () => {
    const { email } = await createAccount();
    await expect(invite(` ${email.toUpperCase()} `)).rejects.toThrow('email-in-use');
  });

  test('a newer invitation replaces the older', async () => {
    const older = await invite();
    const newer = await invite(older.email);
    await expect(redeem(older.code)).rejects.toThrow('bad-invitation');
    await expect(redeem(newer.code)).resolves.toHaveProperty('token');
  });

  test("another clinic's invitation does not replace it", async () => {
    const { code, email } = await invite();
    await invite(email, await signInAs((await createClinic()).admin));
    await expect(redeem(code)).resolves.toHaveProperty('token');
  });
});

describe('redeeming', () => {
  test('the newcomer is signed in as staff of the clinic', async () => {
    const { code, email } = await invite();
    const newcomer = await signInWith(await redeem(code));
    const place = { institutionId: clinic.id, role: 'staff' };
    expect(await claimsOf(newcomer)).toMatchObject(place);
    expect(await storedWhere('staff', 'email', email)).toMatchObject([
      { ...place, id: newcomer.auth.currentUser?.uid, name: 'Ito Mei', active: true },
    ]);
  });

  test('the chosen password signs in afterwards', async () => {
    const invitation = await invite();
    await redeem(invitation.code);
    expect(await claimsOf(await signInAs(invitation))).toMatchObject({ role: 'staff' });
  });

  test('the code may be typed in small full-width letters with spaces', async () => {
    const { code } = await invite();
    const widen = (letter: string) => String.fromCharCode(letter.charCodeAt(0) + 0xfee0);
    const typed = code.toLowerCase().replaceAll('-', ' ').replace(/\w/g, widen);
    await expect(redeem(typed)).resolves.toHaveProperty('token');
  });

  test('a short password is refused, and the code still works', async () => {
    const { code } = await invite();
    await expect(redeem(code, { password: 'short' })).rejects.toThrow('invalid');
    await expect(redeem(code)).resolves.toHaveProperty('token');
  });

  test('a code works once', async () => {
    const { code } = await invite();
    await redeem(code);
    await expect(redeem(code)).rejects.toThrow('bad-invitation');
  });

  test('of three who enter one code at the same moment, one gets in', async () => {
    const { code, email } = await invite();
    const names = ['Ito Mei', 'Ueda Ren', 'Endo Aoi'];
    const outcomes = await Promise.all(names.map((name) => outcomeOf(redeem(code, { name }))));
    const name = names[outcomes.indexOf('ok')];
    expect(await storedWhere('staff', 'email', email)).toMatchObject([{ name }]);
    expect(outcomes.sort()).toEqual(['bad-invitation', 'bad-invitation', 'ok']);
  });

  test('an expired code is refused', async () => {
    const { code, email } = await invite();
    await put('invitations', { ...(await storedInvitation(email)), expiresAt: Date.now() - 1 });
    await expect(redeem(code)).rejects.toThrow('bad-invitation');
  });

  test('an account made since the invitation keeps its password and gains no role', async () => {
    const { code, email } = await invite();
    const patient = await createAccount(email);
    await expect(redeem(code, { password: 'another-password' })).rejects.toThrow('email-in-use');
    expect(await claimsOf(await signInAs(patient))).not.toHaveProperty('role');
    expect(await storedWhere('staff', 'email', email)).toEqual([]);
  });

  test('a repeat completes a redemption that died half-way, with its first password', async () => {
    const { code, email } = await invite();
    const { uid } = await storedInvitation(email);
    await auth.createUser({ uid, email, password: PASSWORD, displayName: 'Ueda Ren' });

    await expect(redeem(code, { password: 'another-password' })).rejects.toThrow('bad-invitation');
    expect(await claimsOf(await signInAs({ email }))).toMatchObject({ institutionId: clinic.id });
    expect(await storedWhere('staff', 'email', email)).toMatchObject([{ name: 'Ueda Ren' }]);
  });

  test('guessing is stopped after ten wrong codes, for that network only', async () => {
    const guesser = aVisitor();
    const guesses = await callsUntilLimited(() => redeem('2222-2222-2222', {}, guesser));
    expect(guesses).toBeGreaterThanOrEqual(10);
    expect(guesses).toBeLessThanOrEqual(21);
    await expect(redeem((await invite()).code)).resolves.toHaveProperty('token');
  });
});

describe.each([
  ['suspended', { role: 'admin', active: false }],
  ['demoted', { role: 'staff', active: true }],
] as const)('an invitation from an administrator since %s', (_how, change) => {
  test('stays void when they are reinstated', async () => {
    const sender = await createStaff(clinic.id, { role: 'admin' });
    const { code } = await invite(newAddress(), await signInAs(sender));
    await admin.call('updateStaff', { staffId: sender.id, ...change });
    await admin.call('updateStaff', { staffId: sender.id, role: 'admin', active: true });
    await expect(redeem(code)).rejects.toThrow('bad-invitation');
  });

  test('is void too if the operator changed the database by hand', async () => {
    const sender = await createStaff(clinic.id, { role: 'admin' });
    const { code } = await invite(newAddress(), await signInAs(sender));
    await put('staff', { ...sender, ...change });
    await expect(redeem(code)).rejects.toThrow('bad-invitation');
  });
});

describe('npm run ops -- admin invite', () => {
  const runInvite = (email: string) => runOps(['admin', 'invite', email]);

  test('prints a code whose holder can set up a new clinic', async () => {
    const { stdout } = runInvite(newAddress());
    const founder = await signInWith(await redeem(/example: (\S+)/.exec(stdout)?.[1] ?? ''));
    expect(await claimsOf(founder)).toMatchObject({ role: 'admin', institutionId: null });

    const { name, code, displayPeriodDays, timeZone } = clinic;
    const created = await founder.call('setUpInstitution', {
      name,
      code,
      displayPeriodDays,
      timeZone,
    });
    expect(await claimsOf(founder)).toMatchObject(created);
  });

  test('says so when the address has an account', () => {
    const { status, stderr } = runInvite(clinic.nurse.email);
    expect(stderr).toContain('already has an account');
    expect(status).toBe(1);
  });

  test('says so when it is no address', () => {
    const { status, stderr } = runInvite('Dr Sato');
    expect(stderr).toContain('"Dr Sato" is not an e-mail address');
    expect(status).toBe(1);
  });
});
