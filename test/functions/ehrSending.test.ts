import type { Bundle } from '@medplum/fhirtypes';
import { startEhr, type StandInEhr } from '../../dev/ehr/startEhr';
import { signInAs, type Client } from '../../dev/fixtures/client';
import { createClinic, put, type Clinic } from '../../dev/fixtures/clinic';
import { PRODUCTS, SHIPPED } from '../../dev/fixtures/products';
import {
  aConsent,
  aDraft,
  aRecord,
  createRecord,
  createVisit,
  daysAgo,
  type Visit,
} from '../../dev/fixtures/visit';
import { loopbackEhrNetwork } from '../../dev/standIns/ehrNetwork';
import { sendRecord } from '../../functions/src/ehr/sendRecord';
import { db } from '../../functions/src/firebase';
import { DAY_MS } from '../../src/domain/day';
import type { DoseDetails, VaccinationRecord } from '../../src/domain/record';
import { untilEhrState } from '../support/ehr';
import { eventually, stored } from '../support/server';

let ehr: StandInEhr;
let clinic: Clinic;
let visit: Visit;
let nurse: Client;

beforeEach(async () => {
  ehr = await startEhr();
  clinic = await createClinic({ ehrEndpoint: ehr.endpoint });
  [visit, nurse] = await Promise.all([createVisit(clinic), signInAs(clinic.nurse)]);
});

afterEach(() => ehr.close());

function askToSend({ id }: VaccinationRecord, by = nurse) {
  return by.call('sendToEhr', { recordId: id });
}

async function aSentRecord() {
  const record = await createRecord(visit);
  await askToSend(record);
  await untilEhrState(record.id, 'sent');
  return record;
}

function edit(record: VaccinationRecord, changes: Partial<DoseDetails>) {
  return nurse.call('editRecord', { ...record, ...changes, acknowledged: [], reason: 'Mistyped' });
}

async function patientsInEhr() {
  const found = (await (await fetch(`${ehr.endpoint}/Patient`)).json()) as Bundle;
  return found.entry?.map(({ resource }) => resource);
}

describe('Send to EHR', () => {
  test('stores the dose with its codes, and its patient', async () => {
    const record = await aSentRecord();
    const { yjCode, gtin } = PRODUCTS.hepatitisB;
    const system = 'http://jpfhir.jp/fhir/core/IdSystem/insurance-medical-institution-no';
    const [patient] = (await patientsInEhr()) ?? [];
    expect(patient).toMatchObject({
      name: [{ family: 'Mori', given: ['Hana'] }],
      birthDate: visit.patient.birthDate,
    });
    expect(await ehr.immunizations()).toMatchObject([
      {
        status: 'completed',
        patient: { reference: `Patient/${patient?.id}` },
        occurrenceDateTime: record.date,
        lotNumber: record.lot,
        expirationDate: record.expiry,
        vaccineCode: {
          coding: [
            { system: 'http://capstandard.jp/iyaku.info/CodeSystem/YJ-code', code: yjCode },
            { system: 'https://www.gs1.org/gtin', code: gtin },
          ],
        },
        performer: [
          { actor: { display: clinic.nurse.name } },
          { actor: { identifier: { system, value: clinic.code } } },
        ],
      },
    ]);
  });

  test('fails while the EHR is down, and Retry succeeds once it is back', async () => {
    const record = await createRecord(visit);
    ehr.setDown(true);
    await askToSend(record);
    await untilEhrState(record.id, 'failed');
    const path = `records/${record.id}`;
    expect(await stored(path)).toMatchObject({ ehrError: 'The EHR could not be reached' });

    ehr.setDown(false);
    await askToSend(record);
    await untilEhrState(record.id, 'sent');
    expect(await stored(path)).toEqual({ ...record, ehrState: 'sent' });
  });

  test('is refused with no EHR linked', async () => {
    await db.doc(`institutions/${clinic.id}`).update({ ehrEndpoint: null });
    await expect(askToSend(await createRecord(visit))).rejects.toThrow('no-ehr');
  });

  test("does not find another clinic's record", async () => {
    const stranger = await signInAs((await createClinic({ ehrEndpoint: ehr.endpoint })).admin);
    await expect(askToSend(await createRecord(visit), stranger)).rejects.toThrow('not-found');
  });

  test('is refused for a record that was voided before any transfer', async () => {
    const record = await createRecord(visit, { status: 'voided' });
    await expect(askToSend(record)).rejects.toThrow('voided');
  });
});

describe('without being asked', () => {
  test('one EHR entry follows a changed date and then a void', async () => {
    const record = await aSentRecord();
    const date = daysAgo(1);
    await edit(record, { date });
    await eventually(async () => {
      expect(await ehr.immunizations()).toMatchObject([{ occurrenceDateTime: date }]);
    });

    await nurse.call('voidRecord', { id: record.id, reason: 'Wrong child' });
    await eventually(async () => {
      expect(await ehr.immunizations()).toMatchObject([
        { status: 'entered-in-error', note: [{ text: 'Voided: Wrong child' }] },
      ]);
    });
    expect(await patientsInEhr()).toHaveLength(1);
  });

  test('a void follows a transfer that timed out, since the EHR may have stored it', async () => {
    const record = await createRecord(visit, { ehrState: 'failed' });
    await nurse.call('voidRecord', { id: record.id, reason: 'Wrong child' });
    await untilEhrState(record.id, 'sent');
    expect(await ehr.immunizations()).toMatchObject([{ status: 'entered-in-error' }]);
  });

  test('a record that nobody sent stays here, also when edited', async () => {
    const unsent = await createRecord(await createVisit(clinic));
    await edit(unsent, { site: 'right_arm' });
    const sentLater = await aSentRecord();
    expect(await stored(`records/${unsent.id}`)).toMatchObject({ ehrState: 'not_sent' });
    expect(await ehr.immunizations()).toMatchObject([{ identifier: [{ value: sentLater.id }] }]);
  });

  test('with automatic sending on, a saved record is sent', async () => {
    await db.doc(`institutions/${clinic.id}`).update({ ehrAutoSend: true });
    const { id } = await nurse.call('saveRecord', { ...aDraft(visit), keepReason: null });
    await untilEhrState(id, 'sent');
    expect(await ehr.immunizations()).toMatchObject([{ identifier: [{ value: id }] }]);
  });
});

describe('the payload', () => {
  test.each([
    ['has withdrawn consent', { revokedAt: Date.now() }],
    ['has left the display period', { lastActivityAt: Date.now() - 31 * DAY_MS }],
  ])('names a patient who %s by identifier alone', async (_why, change) => {
    await put('consents', { ...aConsent(clinic, visit.patient, Date.now()), ...change });
    await aSentRecord();
    const [patient = {}] = (await patientsInEhr()) ?? [];
    expect(Object.keys(patient).sort()).toEqual(['id', 'identifier', 'meta', 'resourceType']);
  });

  test('is valid FHIR for every product in the catalog', async () => {
    for (const { id: productId, route } of SHIPPED.products) {
      const record = aRecord(visit, { productId, route, overrideReason: '医師の判断' });
      expect(await sendRecord(loopbackEhrNetwork, record)).toBeNull();
    }
    expect(await ehr.immunizations()).toHaveLength(SHIPPED.products.length);
  });
});

describe('the stand-in EHR', () => {
  test('refuses invalid FHIR', async () => {
    const failure = await sendRecord(loopbackEhrNetwork, aRecord(visit, { expiry: 'next year' }));
    expect(failure).toEqual({ cause: 'status', status: 400 });
  });

  test('shows a name as text, whatever it holds', async () => {
    const odd = await createVisit(clinic, { familyName: '<b>Mori' });
    await sendRecord(loopbackEhrNetwork, aRecord(odd));
    expect(await (await fetch(ehr.pageUrl)).text()).toContain('&lt;b&gt;Mori Hana');
  });

  test('is taken down and brought back from its page', async () => {
    await fetch(`${ehr.pageUrl}down`, { method: 'POST' });
    expect(await sendRecord(loopbackEhrNetwork, aRecord(visit))).toEqual({ cause: 'unreachable' });
    await fetch(`${ehr.pageUrl}up`, { method: 'POST' });
    expect(await sendRecord(loopbackEhrNetwork, aRecord(visit))).toBeNull();
  });
});
