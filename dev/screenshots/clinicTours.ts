import { PRODUCTS } from '../fixtures/products';
import { LOGINS } from '../logins';
import type { Guide } from './Guide';

export async function vaccination(guide: Guide): Promise<void> {
  const { t } = guide;
  await guide.signIn(LOGINS.nurse);
  await guide.see(t('today.recallMatches', { count: 3 }));
  await guide.capture('today', 'Kondo Ren');
  await guide.tap(t('today.openPatient'));
  await guide.capture('patient', t('next.today'));
  await guide.tap(t('earlier.add'), t('common.close'), t('common.save'));
  await guide.capture('earlier-dose-errors', t('invalid.date'));
  await guide.back();
  await guide.tap(t('patient.start'));
  await guide.capture('scan', t('scan.point'));
  await guide.tap('Sample: Leaflet');
  await guide.capture('scan-hint', t('scan.cause.not-gs1.title'));
  await guide.tap('Sample: Too soon');
  await guide.capture('form-blocked', t('dose.blocked'));
  await guide.tap(t('dose.scanAnother'), 'Sample: GTIN only');
  await guide.capture('form-by-hand', t('dose.recentLots'));
  await guide.back();
  await guide.tap('Sample: Unknown');
  await guide.capture('product-picker', t('scan.unknown'));
  await guide.tap(t('common.close'));
  await guide.back();
  await guide.tap('Sample: Good');
  await guide.capture('form', t('dose.clear'));
  await guide.tap(t('common.save'));
  await guide.capture('saved', t('ehr.send'));
  await guide.tap(t('saved.nextVaccine'), 'Sample: No camera');
  await guide.capture('scan-denied', t('scan.denied'));
}

export async function consent(guide: Guide): Promise<void> {
  const { t } = guide;
  const checkIn = 'Check in at Sakura Family Clinic';
  await guide.signIn(LOGINS.nurse);
  await guide.backstage('Hana', checkIn, 'Yuna', checkIn, 'Sora', checkIn);
  await guide.tap(t('today.openSearch'));
  await guide.type(t('today.search'), 'nobody');
  await guide.capture('today-no-match', t('today.noMatch'));
  await guide.type(t('today.search'), 'mori');
  await guide.capture('today-search', t('today.lookAlike'));
  await guide.tap('Mori Sora', t('patient.start'), 'Sample: Good', t('common.save'));
  await guide.capture('form-warning', t('dose.missing'));
  await guide.back(3);
  await guide.tap('Mori Hana');
  await guide.backstage('Hana', 'Revoke');
  await guide.capture('patient-access-removed', t('access.removedText'));
}

export async function records(guide: Guide): Promise<void> {
  const { t } = guide;
  await guide.signIn(LOGINS.nurse);
  await guide.tap(t('records.title'));
  await guide.capture('records', 'Okada Emi');
  await guide.tap('Okada Emi', t('ehr.send'));
  await guide.capture('record-ehr-failed', t('ehr.failure.unreachable'));
  await guide.tap(t('record.edit'), t('site.right_arm'));
  await guide.type(t('edit.reason'), 'Wrong arm noted');
  await guide.capture('record-edit', t('edit.reason'));
  await guide.tap(t('common.save'), t('record.void'));
  await guide.type(t('common.reason'), 'Saved for the wrong patient');
  await guide.capture('record-void', t('record.voidQuestion'));
  await guide.tap(t('record.voidConfirm'));
  await guide.page.getByText(t('record.by.void', { name: 'Abe Yui' })).scrollIntoViewIfNeeded();
  await guide.capture('record-changes', t('record.changes'));
  await guide.back();
  await guide.tap(t('notices.title'));
  await guide.capture('notices', t('notices.unread'));
  await guide.tap(t('notices.unread'), 'Hara Itsuki');
  await guide.capture('notice-follow-up', t('followUp.openRecord'));
  await guide.tap(t('followUp.status.resolved'));
  await guide.capture('notice', t('followUp.progress', { done: 1, total: 3 }));
}

async function saveInfluenzaDose(guide: Guide): Promise<void> {
  const { t } = guide;
  const influenza = PRODUCTS.influenza[t('pattern.language') === 'ja' ? 'nameJa' : 'name'];
  await guide.tap(t('patient.start'), influenza, t('common.save'));
}

/** Two phones record the same dose, one of them offline. */
export async function offline(guide: Guide, openAnother: () => Promise<Guide>): Promise<void> {
  const { t } = guide;
  await guide.signIn(LOGINS.nurse);
  await guide.tap('Ueda Fumiko');
  await guide.see(t('history.source.patient'));
  await guide.backstage('Flight mode');
  await guide.capture('patient-offline', t('sync.offline'));
  await saveInfluenzaDose(guide);
  await guide.capture('saved-pending', t('sync.pendingText'));
  await guide.tap(t('saved.backToToday'));
  await guide.capture('today-offline', t('sync.waiting', { count: 1 }));

  const colleague = await openAnother();
  await colleague.signIn(LOGINS.admin);
  await colleague.tap('Ueda Fumiko');
  await saveInfluenzaDose(colleague);
  await colleague.see(t('ehr.send'));

  await guide.backstage('Flight mode');
  await guide.tap(t('sync.needDecision', { count: 1 }));
  await guide.capture('conflict', t('conflict.choose'));
}
