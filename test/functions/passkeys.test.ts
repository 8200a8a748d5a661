import { setTimeout as sleep } from 'node:timers/promises';
import { signInAs, type Client } from '../../dev/fixtures/client';
import {
  createAccount,
  createClinic,
  createStaff,
  put,
  type Clinic,
} from '../../dev/fixtures/clinic';
import { PASSWORD } from '../../dev/logins';
import { softwarePasskeys } from '../../dev/standIns/softwarePasskeys';
import { auth, db } from '../../functions/src/firebase';
import type { Staff } from '../../src/domain/staff';
import { aVisitor, callsUntilLimited, claimsOf, signInWith } from '../support/accounts';
import { outcomeOf } from '../support/answers';

interface Answer {
  challengeId: string;
  response: { id: string; rawId: string; response: Record<string, string> };
}

let clinic: Clinic;
let nurse: Staff;
let phone: Client;
let authenticator: ReturnType<typeof softwarePasskeys>;

beforeAll(async () => {
  clinic = await createClinic();
});

beforeEach(async () => {
  nurse = await createStaff(clinic.id);
  phone = await signInAs(nurse);
  authenticator = softwarePasskeys();
});

async function makePasskey(on = authenticator, client = phone) {
  const { challengeId, options } = await client.call('startPasskeyRegistration', null);
  return { challengeId, response: await on.create(options) } as Answer;
}

function register(answer: Answer, client = phone) {
  return client.call('addPasskey', { ...answer, name: 'Reception iPhone' });
}

async function signChallenge(on = authenticator) {
  const { challengeId, options } = await aVisitor().call('startPasskeySignIn', null);
  return { challengeId, response: await on.get(options) } as Answer;
}

function present(passkey: Answer, visitor = aVisitor()) {
  return visitor.call('issueToken', { passkey });
}

function alter({ response: { response } }: Answer, field: string, from: string, to: string) {
  const bytes = Buffer.from(response[field] ?? '', 'base64url').toString('latin1');
  response[field] = Buffer.from(bytes.replace(from, to), 'latin1').toString('base64url');
}

describe('adding a passkey', () => {
  test('asks for one that is discoverable and verifies its user', async () => {
    const { options } = await phone.call('startPasskeyRegistration', null);
    expect(options).toMatchObject({
      user: { name: nurse.email, displayName: nurse.name },
      authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
    });
  });

  test('lists it without its key', async () => {
    await register(await makePasskey());
    const [passkey = {}] = await phone.call('listPasskeys', null);
    expect(passkey).toMatchObject({ name: 'Reception iPhone', lastUsedAt: null });
    expect(Object.keys(passkey)).toEqual(['id', 'name', 'createdAt', 'lastUsedAt']);
  });

  test("is not open to a patient's account", async () => {
    const patient = await signInAs(await createAccount());
    await expect(makePasskey(authenticator, patient)).rejects.toThrow('not-allowed');
  });

  test("fails with a colleague's challenge", async () => {
    const colleague = await signInAs(clinic.admin);
    await expect(register(await makePasskey(), colleague)).rejects.toThrow('bad-passkey');
  });

  test('fails from another origin', async () => {
    const answer = await makePasskey();
    alter(answer, 'clientDataJSON', 'https://localhost', 'https://look-alike.example');
    await expect(register(answer)).rejects.toThrow('bad-passkey');
  });

  test("cannot take over a colleague's credential", async () => {
    const hers = await makePasskey();
    await register(hers);
    const colleague = await signInAs(clinic.admin);
    const copy = await makePasskey(softwarePasskeys(), colleague);
    copy.response.response.attestationObject = hers.response.response.attestationObject ?? '';
    await expect(register(copy, colleague)).rejects.toThrow('bad-passkey');
  });

  test('stops at ten', async () => {
    const begunEarly = await makePasskey();
    for (let count = 0; count < 10; count += 1)
      await register(await makePasskey(softwarePasskeys()));
    await expect(makePasskey()).rejects.toThrow('too-many-passkeys');
    await expect(register(begunEarly)).rejects.toThrow('too-many-passkeys');
  });
});

describe('with a passkey', () => {
  beforeEach(async () => {
    await register(await makePasskey());
  });

  async function removeAs(client: Client) {
    const [passkey] = await phone.call('listPasskeys', null);
    return client.call('removePasskey', { id: passkey?.id ?? '' });
  }

  test('a nurse signs in without typing her address', async () => {
    const signedIn = await signInWith(await present(await signChallenge()));
    expect(await claimsOf(signedIn)).toMatchObject({ sub: nurse.id, institutionId: clinic.id });
    const [passkey] = await signedIn.call('listPasskeys', null);
    expect(passkey?.lastUsedAt).toEqual(expect.any(Number));
  });

  test('the same phone makes no second one', async () => {
    expect((await makePasskey()).response).toBeNull();
  });

  test('a signed challenge works once, even when presented twice at the same moment', async () => {
    const answer = await signChallenge();
    const outcomes = await Promise.all([outcomeOf(present(answer)), outcomeOf(present(answer))]);
    expect(outcomes.sort()).toEqual(['bad-passkey', 'ok']);
  });

  test('an old signature does not answer a new challenge', async () => {
    const { response } = await signChallenge();
    await expect(present({ ...(await signChallenge()), response })).rejects.toThrow('bad-passkey');
  });

  test('an expired challenge is refused', async () => {
    const answer = await signChallenge();
    await db.doc(`passkeyChallenges/${answer.challengeId}`).update({ expiresAt: new Date() });
    await expect(present(answer)).rejects.toThrow('bad-passkey');
  });

  test('another key cannot sign in its name', async () => {
    const stranger = softwarePasskeys();
    await makePasskey(stranger);
    const { id, rawId } = (await signChallenge()).response;
    const forged = await signChallenge(stranger);
    Object.assign(forged.response, { id, rawId });
    await expect(present(forged)).rejects.toThrow('bad-passkey');
  });

  test('a suspended nurse is told so', async () => {
    await put('staff', { ...nurse, active: false });
    await expect(present(await signChallenge())).rejects.toThrow('suspended');
  });

  test('once removed, it no longer signs in', async () => {
    await removeAs(phone);
    await expect(present(await signChallenge())).rejects.toThrow('bad-passkey');
  });

  test('a colleague cannot remove it', async () => {
    await expect(removeAs(await signInAs(clinic.admin))).rejects.toThrow('not-found');
  });

  describe('after a password reset', () => {
    beforeEach(async () => {
      // Auth counts in whole seconds.
      await sleep(1_100);
      await auth.updateUser(nurse.id, { password: PASSWORD });
      phone = await signInAs(nurse);
    });

    test('it has ended', async () => {
      await expect(present(await signChallenge())).rejects.toThrow('bad-passkey');
      expect(await phone.call('listPasskeys', null)).toEqual([]);
    });

    test('a new one can be added', async () => {
      await register(await makePasskey());
      await expect(present(await signChallenge())).resolves.toHaveProperty('token');
    });
  });

  test('it does not bring back a deleted account', async () => {
    await auth.deleteUser(nurse.id);
    await expect(present(await signChallenge())).rejects.toThrow('bad-passkey');
  });
});

describe('someone who is not signed in', () => {
  test.each([
    ['nothing', null],
    ['neither a passkey nor a code', {}],
    ['a response with no id', { passkey: { challengeId: 'a', response: {} } }],
    ['a huge response', { passkey: { challengeId: 'a', response: { id: 'a'.repeat(20_000) } } }],
  ])('is refused for presenting %s', async (_what, request) => {
    await expect(aVisitor().call('issueToken', request as never)).rejects.toThrow('invalid');
  });

  test('is stopped after twenty refused passkeys', async () => {
    const visitor = aVisitor();
    const answer = { challengeId: 'a', response: { id: 'a', rawId: 'a', response: {} } };
    expect(await callsUntilLimited(() => present(answer, visitor))).toBeGreaterThanOrEqual(20);
  });

  test('is stopped after sixty challenges in a minute', async () => {
    const visitor = aVisitor();
    const asked = await callsUntilLimited(() => visitor.call('startPasskeySignIn', null));
    expect(asked).toBeGreaterThanOrEqual(60);
  });
});
