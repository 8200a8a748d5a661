import { setTimeout as sleep } from 'node:timers/promises';
import { createClinic, put } from '../../dev/fixtures/clinic';
import { aRecord, createVisit } from '../../dev/fixtures/visit';
import { loopbackEhrNetwork } from '../../dev/standIns/ehrNetwork';
import { deliver } from '../../functions/src/ehr/deliver';
import { failStuckTransfers } from '../../functions/src/ehr/failStuckTransfers';
import type { EhrNetwork } from '../../functions/src/ehr/network';
import type { Lease } from '../../functions/src/ehr/transfers';
import { MINUTE_MS } from '../../src/domain/day';
import type { VaccinationRecord } from '../../src/domain/record';
import { answers, scriptedEhr, type EhrBehaviour } from '../support/ehr';
import { stored } from '../support/server';

const quick: EhrNetwork = { ...loopbackEhrNetwork, backoffMs: [1, 1, 1] };

/** A record that is created as `sending` starts no transfer, so that the test can run its own. */
async function aSendingRecord({ endpoint }: { endpoint: string }, ehrQueuedAt = Date.now()) {
  const visit = await createVisit(await createClinic({ ehrEndpoint: endpoint }));
  return put('records', { ...aRecord(visit, { ehrState: 'sending' }), ehrQueuedAt });
}

async function stateOf({ id }: VaccinationRecord) {
  const record = await stored<VaccinationRecord>(`records/${id}`);
  return [record?.ehrState, record?.ehrError];
}

async function transfer(record: VaccinationRecord, network = quick) {
  await deliver(network, record.id);
  return stateOf(record);
}

function leaveLease({ id }: VaccinationRecord, lease: Pick<Lease, 'attempts' | 'expiresAt'>) {
  return put('ehrTransfers', { id, sender: 'another-instance', revision: 0, ...lease });
}

const hangs: EhrBehaviour = () => undefined;

const drips: EhrBehaviour = (response) => {
  const timer = setInterval(() => response.write(' '), 20);
  response.writeHead(201).on('close', () => clearInterval(timer));
  timer.unref();
};

test.each([
  ['hangs', hangs],
  ['drips', drips],
])('an EHR that %s times out', async (_how, behaviour) => {
  const record = await aSendingRecord(await scriptedEhr(behaviour));
  const state = await transfer(record, { ...quick, timeoutMs: 200 });
  expect(state).toEqual(['failed', 'The EHR did not answer within 15 seconds']);
});

test('a 500 is retried three times, and its body is not kept', async () => {
  const ehr = await scriptedEhr(answers(500, 'No chart for Mori Hana'));
  const state = await transfer(await aSendingRecord(ehr));
  expect(state).toEqual(['failed', 'The EHR answered with status 500']);
  expect(ehr.posts).toHaveLength(4);
});

test('an EHR that recovers for the last retry gets the record', async () => {
  const ehr = await scriptedEhr((response, number) =>
    response.writeHead(number < 4 ? 503 : 201).end(),
  );
  expect(await transfer(await aSendingRecord(ehr))).toEqual(['sent', null]);
});

test('a refused key is not tried again', async () => {
  const ehr = await scriptedEhr(answers(401));
  const state = await transfer(await aSendingRecord(ehr));
  expect(state).toEqual(['failed', 'The EHR answered with status 401']);
  expect(ehr.posts).toHaveLength(1);
});

test('a web page that answers 200 has not received the record', async () => {
  const ehr = await scriptedEhr(answers(200, '<html>Please sign in</html>'));
  const state = await transfer(await aSendingRecord(ehr));
  expect(state).toEqual(['failed', 'The EHR did not confirm that it stored the record']);
});

test.each([
  ['an attempt that succeeds', [201]],
  ['the last failing retry', [500, 500, 500, 500]],
])('a void during %s is sent after it', async (_when, statuses) => {
  const ehr = await scriptedEhr(async (response, number) => {
    if (number === statuses.length)
      await put('records', { ...record, status: 'voided', revision: 1 });
    response.writeHead(statuses[number - 1] ?? 201).end();
  });
  const record: VaccinationRecord = await aSendingRecord(ehr);

  expect(await transfer(record)).toEqual(['sent', null]);
  expect(ehr.posts).toHaveLength(statuses.length + 1);
  expect(ehr.posts.at(-1)?.bundle).toMatchObject({
    identifier: { value: `${record.id}.1` },
    entry: [{}, { resource: { status: 'entered-in-error' } }],
  });
});

test('an event that is delivered twice sends once', async () => {
  const ehr = await scriptedEhr((response) => sleep(300).then(() => response.writeHead(201).end()));
  const record = await aSendingRecord(ehr);
  const states = await Promise.all([transfer(record), sleep(100).then(() => transfer(record))]);
  expect(states.map(([state]) => state)).toEqual(['sent', 'sent']);
  expect(ehr.posts).toHaveLength(1);
});

describe('when an instance has died', () => {
  test('the next one waits for its lease to end and sends the record', async () => {
    const record = await aSendingRecord(await scriptedEhr());
    const { expiresAt } = await leaveLease(record, { attempts: 1, expiresAt: Date.now() + 800 });
    expect(await transfer(record)).toEqual(['sent', null]);
    expect(Date.now()).toBeGreaterThan(expiresAt);
    expect(await stored(`ehrTransfers/${record.id}`)).toBeNull();
  });

  test('a record whose attempts are used up fails as interrupted', async () => {
    const record = await aSendingRecord(await scriptedEhr());
    await leaveLease(record, { attempts: 4, expiresAt: Date.now() });
    expect(await transfer(record)).toEqual(['failed', 'The transfer was interrupted']);
  });

  test('the sweep fails a record that nobody took over, and leaves those under way', async () => {
    const ehr = await scriptedEhr();
    const longAgo = Date.now() - 11 * MINUTE_MS;
    const abandoned = await aSendingRecord(ehr, longAgo);
    const takenOver = await aSendingRecord(ehr, longAgo);
    const fresh = await aSendingRecord(ehr);
    await leaveLease(takenOver, { attempts: 2, expiresAt: Date.now() + MINUTE_MS });

    await failStuckTransfers.run({ scheduleTime: new Date().toISOString() });

    expect(await stateOf(abandoned)).toEqual(['failed', 'The transfer was interrupted']);
    expect(await stateOf(takenOver)).toEqual(['sending', null]);
    expect(await stateOf(fresh)).toEqual(['sending', null]);
  });
});
