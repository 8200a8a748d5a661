import { PRODUCTS } from '../fixtures/products';
import { LOGINS } from '../logins';
import type { Guide } from './Guide';

async function saveInfluenzaDose(guide: Guide): Promise<void> {
  const { t } = guide;
  await guide.tap(t('patient.start'), guide.nameOf(PRODUCTS.influenza), t('common.save'));
}

/** Two phones record the same dose while offline. */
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
  await guide.tap('Nishimura Kazuko');
  await guide.capture('patient-not-loaded', t('patient.notLoadedText'));
  await guide.back();
  await guide.tap(t('records.title'));
  await guide.capture('records-offline', t('records.latestOnly'));
  await guide.tap(t('notices.title'));
  await guide.capture('notices-offline', t('notices.detail'));
  await guide.tap(t('notices.unread'));
  await guide.capture('notice-offline', t('sync.notHere'));
  await guide.back();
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
  await colleague.see(t('history.source.patient'));
  await colleague.backstage('Flight mode');
  await saveInfluenzaDose(colleague);

  await guide.backstage('Flight mode');
  await guide.page
    .getByText(t('sync.waiting', { count: 1 }))
    .first()
    .waitFor({ state: 'detached' });
  await colleague.backstage('Flight mode');
  await colleague.capture('saved-refused', t('saved.refused'));
  await colleague.tap(t('sync.resolve'));
  await colleague.capture('conflict', t('conflict.choose'));
  await colleague.tap(t('conflict.keep'));
  await colleague.capture('conflict-keep', t('conflict.keepQuestion'));
  await colleague.tap(t('common.close'), t('conflict.discard'));
  await colleague.capture('conflict-discard', t('conflict.discardQuestion'));
}
