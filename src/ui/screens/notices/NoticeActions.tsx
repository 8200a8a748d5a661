import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Notice } from '../../../domain/notice';
import { Problem } from '../../components/Problem';
import { useAction } from '../../hooks/useAction';
import { useApp } from '../../hooks/useApp';
import { useClinic } from '../../hooks/useClinic';
import { useFormat } from '../../hooks/useFormat';
import { useDeliveries } from '../../hooks/useNotices';
import { Button } from '../../primitives/Button';
import { ConfirmDialog } from '../../primitives/ConfirmDialog';
import { Text } from '../../primitives/Text';
import { useToast } from '../../primitives/Toast';
import { Send } from '../../theme/icons';

export function NoticeActions({ notice, untold }: { notice: Notice; untold: number }): ReactNode {
  const { t } = useTranslation();
  const { server } = useApp();
  const { database } = useClinic();
  const format = useFormat();
  const toast = useToast();
  const readAt = useDeliveries().value?.find(({ noticeId }) => noticeId === notice.id)?.readAt;
  const [asking, setAsking] = useState(false);
  const markRead = useAction(() => database.markRead(notice.id));
  const tell = useAction(async () => {
    await server.call('tellPatients', { noticeId: notice.id });
    toast(t('notice.told'));
  });
  return (
    <>
      <Problem reason={tell.problem ?? markRead.problem} />
      {untold > 0 && notice.withdrawnAt === null && (
        <Button
          icon={Send}
          label={t('notice.tell')}
          busy={tell.busy}
          onPress={() => setAsking(true)}
        />
      )}
      {readAt ? (
        <Text kind="small" tone="neutral" centred>
          {t('notice.readAt', { moment: format.moment(readAt) })}
        </Text>
      ) : (
        <Button
          kind="text"
          tone="neutral"
          label={t('notice.markRead')}
          busy={markRead.busy}
          onPress={markRead.run}
        />
      )}
      {asking && (
        <ConfirmDialog
          icon={Send}
          tone="accent"
          title={t('notice.tellQuestion')}
          text={t('notice.tellText', { count: untold })}
          confirmLabel={t('notice.tellConfirm')}
          onConfirm={tell.run}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
