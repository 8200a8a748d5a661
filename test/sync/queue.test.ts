import { createClinic } from '../../dev/fixtures/clinic';
import { openedClinic, until } from '../../dev/fixtures/openedClinic';
import { PRODUCTS } from '../../dev/fixtures/products';
import { aDraft, createVisit, daysAgo } from '../../dev/fixtures/visit';
import { db } from '../../functions/src/firebase';
import { DAY_MS } from '../../src/domain/day';
import { eventually, recordsOf, stored, storedWhere } from '../support/server';
import { offlinePhone, startSession } from '../support/session';
import { TWENTY_DAY_VACCINE } from '../support/testCatalog';
import fc from 'fast-check';
import { Refusal } from '../../src/domain/refusal';

test('two hundred queued records arrive once each, through cuts, lost answers and restarts', async () => {
  const clinic = await createClinic();
  const visits = await Promise.all(
    Array.from({ length: 50 }, () =>
      createVisit(clinic, {}, { status: 'done', at: Date.now() - DAY_MS }),
    ),
  );
  const products = [
    PRODUCTS.hepatitisB,
    PRODUCTS.fiveInOne,
    PRODUCTS.pneumococcal,
    TWENTY_DAY_VACCINE,
  ];
  const drafts = visits.flatMap((visit) =>
    products.map(({ id }) => aDraft(visit, { productId: id })),
  );
  const { phone, stores } = await offlinePhone(clinic);
  for (const draft of drafts) await stores.unsentRecords.save(draft);

  const mishap = fc.constantFrom('cut', 'lost answer', 'restart');
  const script = fc.sample(fc.oneof({ weight: 11, arbitrary: fc.constant('none') }, mishap), {
    seed: 20270107,
    numRuns: 200,
  });
  const { call } = phone.services.server;
  phone.services.server.call = async (name, request) => {
    const next = name === 'saveRecord' ? (script.shift() ?? 'none') : 'none';
    if (next === 'none') return call(name, request);
    if (next !== 'cut') await call(name, request);
    phone.network.setState({ cut: true });
    if (next === 'restart') await openedClinic(startSession(phone));
    setTimeout(() => phone.network.setState({ cut: false }), 10);
    throw new Refusal('unreachable');
  };
  phone.network.setState({ cut: false });

  await eventually(
    () => expect([...phone.disk.keys()].filter((key) => key.startsWith('queue/'))).toEqual([]),
    200_000,
  );
  const records = await storedWhere<{ id: string }>('records', 'institutionId', clinic.id);
  expect(records.map(({ id }) => id).sort()).toEqual(drafts.map(({ id }) => id).sort());
}, 240_000);

test('a refused record does not hold up the one behind it', async () => {
  const visit = await createVisit(await createClinic());
  const { phone, stores } = await offlinePhone(visit.clinic);
  const queue = stores.unsentRecords;
  await queue.save(aDraft(visit, { lot: 'EXPIRED', expiry: daysAgo(1) }));
  await queue.save(aDraft(visit, { lot: 'GOOD', productId: PRODUCTS.fiveInOne.id }));

  phone.network.setState({ cut: false });

  await until([queue], () => queue.getState().items.length === 1);
  expect(queue.getState().items).toMatchObject([
    { lot: 'EXPIRED', refusal: { reason: 'blocked' } },
  ]);
  expect(await recordsOf(visit)).toMatchObject([{ lot: 'GOOD' }]);
});

test('a change of status made offline gives way to a newer one, and the user is told', async () => {
  const { clinic, checkin } = await createVisit(await createClinic());
  const { phone, stores } = await offlinePhone(clinic);
  await stores.statusChanges.make({ checkinId: checkin.id, from: 'waiting', to: 'in_progress' });
  await db.doc(`checkins/${checkin.id}`).update({ status: 'done' });

  phone.network.setState({ cut: false });

  await eventually(() => expect(stores.statusChanges.overruled.getState().count).toBe(1));
  expect(await stored(`checkins/${checkin.id}`)).toMatchObject({ status: 'done' });
});
