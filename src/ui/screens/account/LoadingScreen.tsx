import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RefusalReason } from '../../../domain/refusal';
import { Problem } from '../../components/Problem';
import { Wordmark } from '../../components/Wordmark';
import { useApp } from '../../hooks/useApp';
import { Button } from '../../primitives/Button';
import { Column, Fill } from '../../primitives/layout';
import { Screen } from '../../primitives/Screen';
import { Spinner } from '../../primitives/Spinner';
import { SignOutButton } from './SignOutButton';

const PATIENCE_MS = 10_000;

export function LoadingScreen({ problem }: { problem: RefusalReason | null }): ReactNode {
  const { t } = useTranslation();
  const { session } = useApp();
  const [slow, setSlow] = useState(false);

  useEffect(() => {
    if (slow) return;
    const timer = setTimeout(() => setSlow(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [slow]);

  function retry(): void {
    setSlow(false);
    session.retry();
  }

  return (
    <Screen headerless>
      <Fill />
      <Wordmark />
      <Column>
        {slow ? (
          <>
            <Problem reason={problem ?? 'unreachable'} />
            <Button label={t('common.retry')} onPress={retry} />
            <SignOutButton />
          </>
        ) : (
          <Spinner />
        )}
      </Column>
      <Fill />
    </Screen>
  );
}
