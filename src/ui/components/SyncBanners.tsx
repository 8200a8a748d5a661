import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '../hooks/useClinic';
import { useFormat } from '../hooks/useFormat';
import { useUnsentRecords } from '../hooks/useRecords';
import { useNavigation } from '../navigation/useNavigation';
import { Banner } from '../primitives/Banner';
import { CloudOff, CloudUpload } from '../theme/icons';

/** While offline, says how old the data on the phone is. */
export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { online, syncedAt } = useConnection();
  if (online) return null;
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
      <OfflineBanner />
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
