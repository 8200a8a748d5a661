import { createClinic } from '../../dev/fixtures/clinic';
import { until } from '../../dev/fixtures/openedClinic';
import { createVisit } from '../../dev/fixtures/visit';
import { DAY_MS } from '../../src/domain/day';
import { eventually } from '../support/server';
import { offlinePhone, startSession } from '../support/session';

test('Today loads a further page on request', async () => {
  const clinic = await createClinic();
  await Promise.all(
    Array.from({ length: 27 }, () =>
      createVisit(clinic, {}, { status: 'done', at: Date.now() - DAY_MS }),
    ),
  );
  const { phone, stores } = await offlinePhone(clinic);
  const { recent } = stores.checkins;
  phone.network.setState({ cut: false });
  await eventually(() => expect(recent.getState().value).toHaveLength(25));

  recent.showMore();

  await eventually(() => expect(recent.getState().value).toHaveLength(27));
});

test('a stored session opens from the cache while Firebase is still asking its server', async () => {
  const { phone } = await offlinePhone(await createClinic());
  phone.services.accounts.onUser = () => () => undefined;

  const session = startSession(phone);

  await eventually(() => expect(session.getState().at).toBe('clinic'));
});

test("a night's sleep does not make the phone's data look fresh", async () => {
  const { phone, stores } = await offlinePhone(await createClinic());
  phone.network.setState({ cut: false });
  await until([stores.connection], () => stores.connection.getState().syncedAt);
  const { syncedAt } = stores.connection.getState();

  phone.hardware.setState({ inForeground: false });
  phone.hardware.setState({ inForeground: true, clockAheadMs: DAY_MS / 2 });

  expect(stores.connection.getState().syncedAt).toBe(syncedAt);
});

test("the histories of today's patients beyond the first page reach the phone too", async () => {
  const clinic = await createClinic();
  await Promise.all(Array.from({ length: 27 }, () => createVisit(clinic, {}, { status: 'done' })));
  const { phone, stores } = await offlinePhone(clinic);
  phone.network.setState({ cut: false });
  await until([stores.checkins.recent], () => stores.checkins.recent.getState().value);

  phone.hardware.setState({ inForeground: false });

  await eventually(() => expect(Object.keys(stores.charts.getState())).toHaveLength(27));
});
