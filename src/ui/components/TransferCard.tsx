import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { readEhrError } from '../../domain/ehr';
import type { VaccinationRecord } from '../../domain/record';
import { isUnsent, type SavedRecord, type UnsentRecord } from '../../domain/unsentRecord';
import { useAction } from '../hooks/useAction';
import { useApp } from '../hooks/useApp';
import { useInstitution } from '../hooks/useClinic';
import { useNavigation } from '../navigation/useNavigation';
import { Button } from '../primitives/Button';
import { ListCard } from '../primitives/ListCard';
import { Text } from '../primitives/Text';
import { CloudUpload, Hospital, TriangleAlert } from '../theme/icons';
import { EhrBadge } from './badges';
import { Problem } from './Problem';

/** How far a record has come, from this phone to the server to the EHR, and the next step. */
export function TransferCard({ record }: { record: SavedRecord }): ReactNode {
  return isUnsent(record) ? <SyncCard record={record} /> : <EhrCard record={record} />;
}

function SyncCard({ record }: { record: UnsentRecord }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!record.refusal) {
    return (
      <ListCard
        icon={CloudUpload}
        tone="warning"
        title={t('sync.pending')}
        detail={t('sync.pendingText')}
      />
    );
  }
  return (
    <ListCard
      tinted
      icon={TriangleAlert}
      tone="error"
      title={t('sync.notAccepted')}
      detail={t(`refusal.${record.refusal.reason}`)}
    >
      <Button
        tone="error"
        label={t('sync.resolve')}
        onPress={() => navigation.navigate('Conflict', { recordId: record.id })}
      />
    </ListCard>
  );
}

function EhrCard({ record }: { record: VaccinationRecord }): ReactNode {
  const { t } = useTranslation();
  const { server } = useApp();
  const linked = useInstitution().ehrEndpoint !== null;
  const send = useAction(() => server.call('sendToEhr', { recordId: record.id }));
  const failed = record.ehrState === 'failed';
  const failure = failed && readEhrError(record.ehrError ?? '');
  const sendable = failed || (record.ehrState === 'not_sent' && record.status === 'active');
  return (
    <ListCard
      icon={Hospital}
      tone="info"
      title={t('ehr.title')}
      detail={linked ? undefined : t('refusal.no-ehr')}
      end={<EhrBadge state={record.ehrState} />}
    >
      {failure && (
        <Text kind="small" tone="error">
          {t(`ehr.failure.${failure.cause}`, { status: failure.status })}
        </Text>
      )}
      <Problem reason={send.problem} />
      {sendable && linked && (
        <Button
          kind="outlined"
          label={t(failed ? 'common.retry' : 'ehr.send')}
          onPress={send.run}
          busy={send.busy}
        />
      )}
    </ListCard>
  );
}
