import { LOGINS } from '../logins';
import type { Guide } from './Guide';

export async function signedOut(guide: Guide): Promise<void> {
  const { t } = guide;
  await guide.capture('sign-in', t('app.promise'));
  await guide.signIn(LOGINS.nurse, 'not-the-password');
  await guide.capture('sign-in-refused', t('refusal.wrong-password'));
  await guide.tap(t('account.forgot'));
  await guide.capture('reset-password', t('reset.text'));
  await guide.tap(t('reset.send'));
  await guide.capture('reset-password-sent', t('reset.sent'));
  await guide.tap(t('reset.backToSignIn'), t('account.haveInvitation'), t('invitation.join'));
  await guide.capture('join-errors', t('invalid.invitationCode'));
  await guide.back();
  await guide.signIn(LOGINS.suspended);
  await guide.capture('suspended', t('shutOut.suspended.title'));
}

export async function firstDay(guide: Guide): Promise<void> {
  const { t } = guide;
  await guide.signIn(LOGINS.newAdmin);
  await guide.capture('setup', t('setup.title'));
  await guide.type(t('period.days'), '400');
  await guide.tap(t('setup.create'));
  await guide.capture('setup-errors', t('invalid.displayPeriod'));
  await guide.type(t('setup.name'), 'Aoba Clinic');
  await guide.type(t('setup.code'), '1310000033');
  await guide.type(t('period.days'), '30');
  await guide.tap(t('setup.create'));
  await guide.capture('reception-qr', t('qr.instruction'));
  await guide.tap(t('qr.printOrShare'));
  await guide.capture('reception-qr-poster', t('poster.printText'));
  await guide.tap(t('common.close'), t('qr.rotate'));
  await guide.capture('reception-qr-rotate', t('qr.rotateQuestion'));
  await guide.tap(t('common.goBack'));
  await guide.back();
  await guide.capture('today-empty', t('today.empty'));
  await guide.tap(t('records.title'));
  await guide.capture('records-empty', t('records.empty'));
  await guide.tap(t('notices.title'));
  await guide.capture('notices-empty', t('notices.empty'));
  await guide.backstage('Flight mode');
  await guide.tap(t('today.title'), t('today.showCode'));
  await guide.capture('reception-qr-offline', t('sync.notHere'));
}

export async function settings(guide: Guide): Promise<void> {
  const { t, page } = guide;
  await guide.signIn(LOGINS.admin);
  await guide.tap(t('settings.title'));
  await guide.capture('settings', t('qr.detail'));
  await guide.tap(t('period.title'));
  await guide.capture('display-period', t('period.atOnce'));
  await guide.back();
  await guide.tap(t('ehrLink.title'));
  await guide.capture('ehr-link', t('ehrLink.keyStored'));
  await guide.type(t('ehrLink.endpoint'), 'ehr.example');
  await guide.tap(t('common.save'));
  await guide.capture('ehr-link-errors', t('invalid.endpoint'));
  await guide.back();
  await guide.tap(t('common.discard'));
  await guide.tap(t('staff.title'));
  await guide.capture('staff', 'Goto Miki');
  await guide.tap('Sato Kenji', t('role.staff'), t('common.save'));
  await guide.capture('staff-last-admin', t('refusal.last-admin'));
  await guide.tap(t('common.close'), t('invite.title'));
  await guide.type(t('account.email'), 'colleague@sakura.example');
  await guide.capture('invite', t('invite.text'));
  await guide.tap(t('invite.create'));
  await guide.capture('invite-code', t('invite.ready'));
  await guide.back(2);
  await guide.tap(t('passkeys.title'));
  await guide.capture('passkeys-empty', t('passkeys.none'));
  await guide.tap(t('passkeys.add'));
  await guide.capture('passkeys', t('passkeys.added', { moment: '' }).trim());
  await guide.back();

  page.once('dialog', (dialog) => void dialog.accept());
  await guide.tap(t('unlock.with.fingerprint'), t('account.signOut'), t('common.goBack'));
  await guide.capture('settings-account', t('settings.ruleVersion'));
  await page.reload();
  await guide.capture('locked', t('unlock.locked'));
}
