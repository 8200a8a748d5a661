import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RefusalReason } from '../../domain/refusal';
import { useClinicReady, useConnection, useOnline } from '../hooks/useClinic';
import { useFormat } from '../hooks/useFormat';
import { useUnsentRecords } from '../hooks/useRecords';
import { useNavigation } from '../navigation/useNavigation';
import { Banner } from '../primitives/Banner';
import { CloudOff, CloudUpload } from '../theme/icons';

/** Says when the data on the phone is not live: while offline, or while the server refuses it. */
export function StaleDataBanner(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { online, syncedAt } = useConnection();
  const { problem } = useClinicReady();
  if (online) {
    return (
      problem && <Banner tone="warning" title={t('sync.staleRules')} text={t('sync.failedText')} />
    );
  }
  const age =
    syncedAt === null ? undefined : t('sync.dataFrom', { moment: format.moment(syncedAt) });
  return <Banner tone="neutral" icon={CloudOff} title={t('sync.offline')} text={age} />;
}

export function SyncBanners(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { items, unreadable } = useUnsentRecords();
  const refused = items.filter(({ refusal }) => refusal);
  const pending = items.length - refused.length;
  const [first] = refused;
  return (
    <>
      <StaleDataBanner />
      {first && (
        <Banner
          tone="error"
          title={t('sync.needDecision', { count: refused.length })}
          onPress={() => navigation.navigate('Conflict', { recordId: first.id })}
        />
      )}
      {pending > 0 && (
        <Banner tone="warning" icon={CloudUpload} title={t('sync.waiting', { count: pending })} />
      )}
      {unreadable > 0 && (
        <Banner
          tone="error"
          title={t('sync.unreadable', { count: unreadable })}
          text={t('sync.unreadableText')}
        />
      )}
    </>
  );
}

/** What the phone already holds must not pass for the server's whole answer. */
export function IncompleteBanner({ problem }: { problem: RefusalReason | null }): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  if (!online || !problem) return null;
  return <Banner tone="warning" title={t('sync.incomplete')} text={t('sync.failedText')} />;
}
