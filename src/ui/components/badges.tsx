import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CheckinStatus } from '../../domain/checkin';
import type { NoticeKind } from '../../domain/notice';
import type { EhrState } from '../../domain/record';
import { isUnsent, type SavedRecord } from '../../domain/unsentRecord';
import { Badge } from '../primitives/Badge';
import type { Tone } from '../theme/palettes';

export const STATUS_TONES: Record<CheckinStatus, Tone> = {
  waiting: 'accent',
  in_progress: 'info',
  done: 'success',
  cancelled: 'neutral',
};

export const NOTICE_TONES: Record<NoticeKind, Tone> = {
  recall: 'error',
  safety: 'warning',
  info: 'info',
};

const EHR_TONES: Record<EhrState, Tone> = {
  not_sent: 'neutral',
  sending: 'info',
  sent: 'success',
  failed: 'error',
};

export function StatusBadge({ status }: { status: CheckinStatus }): ReactNode {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status]} label={t(`status.${status}`)} />;
}

export function EhrBadge({ state }: { state: EhrState }): ReactNode {
  const { t } = useTranslation();
  return <Badge tone={EHR_TONES[state]} label={t(`ehr.state.${state}`)} />;
}

/** The one thing most worth knowing about where a record stands. */
export function RecordBadge({ record }: { record: SavedRecord }): ReactNode {
  const { t } = useTranslation();
  if (isUnsent(record)) {
    if (record.refusal) return <Badge tone="error" label={t('sync.toResolve')} />;
    return <Badge tone="warning" label={t('sync.pending')} />;
  }
  if (record.status === 'voided') return <Badge tone="neutral" label={t('record.voided')} />;
  return <EhrBadge state={record.ehrState} />;
}
