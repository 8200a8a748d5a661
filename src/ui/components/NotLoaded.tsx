import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RefusalReason } from '../../domain/refusal';
import { useOnline } from '../hooks/useClinic';
import { Message } from '../primitives/Message';
import { Spinner } from '../primitives/Spinner';
import { CloudOff, TriangleAlert } from '../theme/icons';

/** Stands in for live data that has not come: still loading, out of reach, or failing. */
export function NotLoaded({ problem }: { problem?: RefusalReason | null }): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  if (!online)
    return <Message icon={CloudOff} title={t('sync.notHere')} text={t('sync.notHereText')} />;
  if (!problem) return <Spinner />;
  return (
    <Message
      icon={TriangleAlert}
      tone="error"
      title={t('sync.failed')}
      text={t('sync.failedText')}
    />
  );
}
