import { screen, waitFor, within } from '@testing-library/react-native';
import { createClinic, put } from '../../dev/fixtures/clinic';
import { aPatient, createVisit } from '../../dev/fixtures/visit';
import { DAY_MS } from '../../src/domain/day';
import { fill, find, gone, launchAs, tap } from '../support/app';
import { eventually, stored } from '../support/server';
import { parentWithChild, startVaccination, waitingPatient } from '../support/stories';
import type { Clinic } from '../../dev/fixtures/clinic';

async function crowd(clinic: Clinic, size: number) {
  const numbers = Array.from({ length: size }, (_, index) => index);
  await Promise.all(
    numbers.map((n) => createVisit(clinic, { familyName: `Guest${n}` }, { status: 'done' })),
  );
}

test("twins who check in from one parent's account are two rows, each marked", async () => {
  const clinic = await createClinic();
  const { app, child } = await parentWithChild();
  const twin = await put('patients', aPatient({ ownerUid: child.ownerUid, givenName: 'Yuna' }));
  await launchAs(clinic.nurse);

  await Promise.all([child, twin].map(({ id }) => app.checkIn(clinic.token.token, id)));

  const rows = [await find('Mori Hana'), await find('Mori Yuna')];
  for (const row of rows) expect(within(row).getByText('Look-alike')).toBeOnTheScreen();
});

test('the longest wait is found beyond the first page', async () => {
  const clinic = await createClinic();
  await createVisit(clinic, { givenName: 'Early' });
  await crowd(clinic, 26);

  await launchAs(clinic.nurse);

  expect(await screen.findByRole('heading', { name: 'Mori Early' })).toBeOnTheScreen();
});

test('the status filter finds a check-in beyond the first page', async () => {
  const clinic = await createClinic();
  await createVisit(clinic, {}, { status: 'cancelled', at: Date.now() - DAY_MS });
  await crowd(clinic, 26);
  await launchAs(clinic.nurse);

  await tap('Cancelled');

  expect(await find('Mori Hana')).toBeOnTheScreen();
  await gone(/^Guest/);
});

test('the search finds a given name, in any case or width, beyond the first page', async () => {
  const clinic = await createClinic();
  await createVisit(clinic, { givenName: 'Sōta' }, { at: Date.now() - DAY_MS });
  await crowd(clinic, 26);
  await launchAs(clinic.nurse);

  await tap('Search');
  await fill('Search by name', 'ＳＯＴ');

  expect(await find('Mori Sōta')).toBeOnTheScreen();
  await gone(/^Guest/);
});

test('starting a vaccination sets the check-in in progress for other phones', async () => {
  const visit = await waitingPatient();

  await startVaccination(visit);

  await eventually(async () =>
    expect(await stored(`checkins/${visit.checkin.id}`)).toMatchObject({ status: 'in_progress' }),
  );
});

test("the poster holds the clinic's name as text, and what the patient agrees to", async () => {
  const clinic = await createClinic({ name: 'Kids <b>&</b> Co', displayPeriodDays: 14 });
  const { did } = await launchAs(clinic.nurse);

  await tap('Reception QR', 'Print/Share', 'Print');

  await waitFor(() => expect(did.shared).toHaveLength(1));
  expect(did.shared[0]).toContain('Kids &lt;b&gt;&amp;&lt;/b&gt; Co');
  expect(did.shared[0]).toContain('Its access ends 14 days after');
});

test('only an administrator is offered "Rotate code"', async () => {
  await launchAs((await createClinic()).nurse);

  await tap('Reception QR');

  await find('Print/Share');
  expect(screen.queryByText('Rotate code')).toBeNull();
});
