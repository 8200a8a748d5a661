import { doc, getDoc } from 'firebase/firestore';
import { signInAs, type Client } from '../../dev/fixtures/client';
import { createClinic, put, type Clinic } from '../../dev/fixtures/clinic';
import { aRecord, createVisit } from '../../dev/fixtures/visit';
import { loopbackEhrNetwork } from '../../dev/standIns/ehrNetwork';
import { sendRecord } from '../../functions/src/ehr/sendRecord';
import type { EhrSettings } from '../../src/domain/ehr';
import { scriptedEhr } from '../support/ehr';
import { stored } from '../support/server';

const KEY = 'made-up-key';

let clinic: Clinic;
let admin: Client;
let ehr: Awaited<ReturnType<typeof scriptedEhr>>;

beforeEach(async () => {
  [clinic, ehr] = await Promise.all([createClinic(), scriptedEhr()]);
  admin = await signInAs(clinic.admin);
  await save({ key: KEY });
});

function save(changes: Partial<EhrSettings>, by = admin) {
  return by.call('saveEhrSettings', {
    endpoint: ehr.endpoint,
    keyRef: 'main',
    key: '',
    ...changes,
  });
}

async function sendFrom(sender: Clinic) {
  return sendRecord(loopbackEhrNetwork, aRecord(await createVisit(sender)));
}

test("the phone can read the endpoint and the key's name, but not the key", async () => {
  const institution = (await getDoc(doc(admin.db, 'institutions', clinic.id))).data();
  expect(institution).toMatchObject({ ehrEndpoint: ehr.endpoint, ehrKeyRef: 'main' });
  expect(JSON.stringify(institution)).not.toContain(KEY);
  const reading = getDoc(doc(admin.db, 'ehrKeys', clinic.id));
  await expect(reading).rejects.toMatchObject({ code: 'permission-denied' });
});

test('a nurse cannot change the link', async () => {
  await expect(save({}, await signInAs(clinic.nurse))).rejects.toThrow('not-allowed');
});

test('another path on the same origin keeps the key', async () => {
  await save({ endpoint: `${ehr.origin}/r4` });
  await sendFrom(clinic);
  expect(ehr.posts).toMatchObject([{ headers: { authorization: `Bearer ${KEY}` } }]);
});

test('another origin needs the key again, and the old link stands', async () => {
  const { endpoint } = await scriptedEhr();
  await expect(save({ endpoint })).rejects.toThrow('key-needed');
  expect(await stored(`institutions/${clinic.id}`)).toMatchObject({ ehrEndpoint: ehr.endpoint });
});

test('a name that no key is stored under needs a key', async () => {
  await expect(save({ keyRef: 'spare' })).rejects.toThrow('key-needed');
});

test('another clinic cannot use the key by naming it', async () => {
  const other = await createClinic({ ehrEndpoint: ehr.endpoint, ehrKeyRef: 'main' });
  await expect(save({}, await signInAs(other.admin))).rejects.toThrow('key-needed');
  expect(await sendFrom(other)).toEqual({ cause: 'key-missing' });
});

test('the key does not follow an endpoint that was changed in the database', async () => {
  const elsewhere = await scriptedEhr();
  await put('institutions', { ...clinic, ehrEndpoint: elsewhere.endpoint, ehrKeyRef: 'main' });
  expect(await sendFrom(clinic)).toEqual({ cause: 'key-missing' });
  expect(elsewhere.connections()).toBe(0);
});

test('with no key reference, no key is sent', async () => {
  await save({ keyRef: '' });
  expect(await sendFrom(clinic)).toBeNull();
  expect(ehr.posts[0]?.headers).not.toHaveProperty('authorization');
});

test('unlinking forgets the key and stops transfers', async () => {
  await admin.call('saveEhrSettings', null);
  expect(await stored(`ehrKeys/${clinic.id}`)).toBeNull();
  expect(await sendFrom(clinic)).toEqual({ cause: 'unlinked' });
});

test('an address with an impossible port is refused', async () => {
  const endpoint = 'http://127.0.0.1:99999/fhir';
  await expect(save({ endpoint, key: KEY })).rejects.toThrow('endpoint-not-public');
});

test('a key with a line break is refused', async () => {
  await expect(save({ key: 'one\r\nX-Two: three' })).rejects.toThrow('invalid');
});
