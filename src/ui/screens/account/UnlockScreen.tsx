import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useApp } from '../../hooks/useApp';
import { useBackButton } from '../../hooks/useBackButton';
import { useFetched } from '../../hooks/useFetched';
import { Button } from '../../primitives/Button';
import { Message } from '../../primitives/Message';
import { Screen } from '../../primitives/Screen';
import { FingerprintPattern, Lock, ScanFace } from '../../theme/icons';
import { SignOutButton } from './SignOutButton';

export function UnlockScreen(): ReactNode {
  const { t } = useTranslation();
  const { session, biometrics, report } = useApp();
  const method = useFetched(biometrics.method).value;
  const unlock = useAction(() => session.lock.unlock(t('unlock.prompt')));

  // Android's back button would otherwise reach the screens under the lock.
  useBackButton(unlock.run);
  useEffect(() => {
    Keyboard.dismiss();
    if (method) session.lock.unlock(t('unlock.prompt')).catch(report);
  }, [method, session, t, report]);

  return (
    <Screen headerless>
      <Message
        icon={Lock}
        tone="accent"
        title={t('unlock.locked')}
        text={t(method === null ? 'unlock.unavailable' : 'unlock.lockedText')}
      >
        {method && (
          <Button
            icon={method === 'face' ? ScanFace : FingerprintPattern}
            label={t(`unlock.with.${method}`)}
            onPress={unlock.run}
          />
        )}
        <SignOutButton label={t('unlock.signInInstead')} />
      </Message>
    </Screen>
  );
}
