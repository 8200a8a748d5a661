import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { LOOPBACK, PROJECT_ID, runningEmulators } from '../emulators/addresses';
import { FAMILY_EMAIL, LOGINS } from '../logins';
import { ROOT } from '../prerequisites';
import type { Guide } from './Guide';

export async function noWayIn(guide: Guide): Promise<void> {
  const { t, page } = guide;
  await guide.signIn({ email: FAMILY_EMAIL });
  await guide.capture('not-staff', t('shutOut.not-staff.title'));
  await guide.tap(t('account.signOut'));
  await guide.backstage('Flight mode');
  await guide.signIn(LOGINS.nurse);
  await page.getByLabel(t('common.loading')).waitFor();
  await guide.capture('loading', t('app.promise'));
  await guide.capture('loading-slow', t('refusal.unreachable'));
  await page.goto(`${page.url()}?no-settings`);
  await guide.capture('missing-settings', t('app.notSetUp'));
}

export async function faultyCamera(guide: Guide): Promise<void> {
  const { t } = guide;
  await guide.signIn(LOGINS.nurse);
  await guide.tap('Noda Sota', t('patient.start'), 'Sample: Broken');
  await guide.capture('scan-broken', t('scan.broken'));
  await guide.tap(t('common.retry'), 'Sample: Crash');
  await guide.capture('crash', t('app.crashedText'));
}

/** Publishes the real rules to the emulator, less those that open these collections. */
async function closeCollections(...names: string[]): Promise<void> {
  const real = readFileSync(path.join(ROOT, 'firestore.rules'), 'utf8');
  const rules = names.reduce(
    (text, name) => text.replace(`match /${name}/`, `match /no${name}/`),
    real,
  );
  const firestore = { host: LOOPBACK, port: runningEmulators().firestore, rules };
  await initializeTestEnvironment({ projectId: PROJECT_ID, firestore });
}

export async function refusingServer(
  guide: Guide,
  openAnother: () => Promise<Guide>,
): Promise<void> {
  const { t, page } = guide;
  await guide.signIn(LOGINS.nurse);
  await guide.see('Kondo Ren');
  await closeCollections('checkins', 'recalledLots');
  await page.reload();
  await guide.see(t('sync.staleRules'));
  await guide.capture('today-stale', t('sync.incomplete'));

  await closeCollections('checkins', 'records', 'noticeDeliveries', 'checkinTokens');
  const newPhone = await openAnother();
  await newPhone.signIn(LOGINS.nurse);
  await newPhone.capture('today-error', t('sync.failed'));
  await newPhone.tap(t('records.title'));
  await newPhone.capture('records-error', t('sync.failed'));
  await newPhone.tap(t('notices.title'));
  await newPhone.capture('notices-error', t('sync.failed'));
  await newPhone.tap(t('today.title'), t('qr.title'));
  await newPhone.capture('reception-qr-error', t('sync.failed'));
}
