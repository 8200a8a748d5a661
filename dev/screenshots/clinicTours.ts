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
  await guide.tap(t('site.right_arm'));
  await guide.back();
  await guide.capture('form-leave', t('leave.title'));
  await guide.tap(t('leave.stay'), t('common.save'));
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
  await guide.capture('record-changes', t('record.by.void', { name: 'Abe Yui' }));
  await guide.back();
  await guide.type(t('records.search'), '01/02/2020');
  await guide.capture('records-no-match', t('records.noMatch'));
}

export async function notices(guide: Guide): Promise<void> {
  const { t } = guide;
  await guide.signIn(LOGINS.nurse);
  await guide.tap(t('notices.title'));
  await guide.capture('notices', t('notices.unread'));
  await guide.tap(t('notices.unread'), 'Hara Itsuki');
  await guide.capture('notice-follow-up', t('followUp.openRecord'));
  await guide.tap(t('followUp.status.resolved'));
  await guide.capture('notice', t('followUp.progress', { done: 1, total: 3 }));
  await guide.capture('notice-records', t('followUp.unseen'));
  await guide.tap(t('notice.tell'));
  await guide.capture('notice-tell', t('notice.tellQuestion'));
  await guide.tap(t('common.goBack'), t('followUp.status.to_contact'), t('followUp.openRecord'));
  await guide.capture('record-unseen', t('access.lapsed'));
}

export async function visitChanges(guide: Guide): Promise<void> {
  const { t } = guide;
  await guide.signIn(LOGINS.nurse);
  await guide.tap('Ueda Fumiko', guide.nameOf(PRODUCTS.zoster));
  await guide.capture('patient-set-aside', t('history.setAsideQuestion'));
  await guide.tap(t('common.close'));
  await guide.back();
  await guide.tap('Kondo Ren', t('patient.cancel'));
  await guide.capture('patient-cancel', t('patient.cancelQuestion'));
  await guide.tap(t('patient.cancelConfirm'));
  await guide.see(t('today.waitingLongest'));
  await guide.tap('Kondo Ren');
  await guide.capture('patient-history', t('history.source.clinic'));
}

export async function withdrawal(guide: Guide): Promise<void> {
  const { t } = guide;
  // The Admin SDK reads the emulators' addresses as it loads.
  const { db } = await import('../../functions/src/firebase');
  const { withdrawNotice } = await import('../../functions/src/notices/withdrawNotice');
  for (const { id } of await db.collection('notices').listDocuments()) await withdrawNotice(id);

  await guide.signIn(LOGINS.nurse);
  await guide.tap(t('notices.title'), t('notice.withdrawn'));
  await guide.see(t('followUp.title'));
  await guide.capture('notice-withdrawn', t('notice.withdrawn'));
}
