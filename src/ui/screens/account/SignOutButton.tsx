import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useApp } from '../../hooks/useApp';
import { Button } from '../../primitives/Button';

/** The way out of a gate that the user cannot or does not want to pass. */
export function SignOutButton({ label }: { label?: string }): ReactNode {
  const { t } = useTranslation();
  const signOut = useAction(useApp().session.signOut);
  return (
    <Button
      kind="text"
      label={label ?? t('account.signOut')}
      onPress={signOut.run}
      busy={signOut.busy}
    />
  );
}
