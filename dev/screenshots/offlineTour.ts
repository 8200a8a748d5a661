import { PRODUCTS } from '../fixtures/products';
import { LOGINS } from '../logins';
import type { Guide } from './Guide';

async function saveInfluenzaDose(guide: Guide): Promise<void> {
  const { t } = guide;
  await guide.tap(t('patient.start'), guide.nameOf(PRODUCTS.influenza), t('common.save'));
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
  await guide.tap(t('records.title'));
  await guide.capture('records-offline', t('records.latestOnly'));
  await guide.tap(t('notices.title'));
  await guide.capture('notices-offline', t('notices.detail'));
  await guide.tap(t('settings.title'));
  await guide.capture('settings-nurse', t('passkeys.detail'));
  await guide.tap(t('account.signOut'));
  await guide.capture('sign-out', t('settings.signOutQuestion'));
  await guide.tap(t('common.goBack'), t('passkeys.title'));
  await guide.capture('passkeys-offline', t('refusal.unreachable'));
  await guide.back();
  await guide.tap(t('today.title'));

  const colleague = await openAnother();
  await colleague.signIn(LOGINS.admin);
  await colleague.tap('Ueda Fumiko');
  await saveInfluenzaDose(colleague);
  await colleague.see(t('ehr.send'));

  await guide.backstage('Flight mode');
  await guide.tap(t('sync.needDecision', { count: 1 }));
  await guide.capture('conflict', t('conflict.choose'));
}
