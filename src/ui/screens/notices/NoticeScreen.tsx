import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NOTICE_TONES } from '../../components/badges';
import { NotLoaded } from '../../components/NotLoaded';
import { StaleDataBanner } from '../../components/SyncBanners';
import { useFormat } from '../../hooks/useFormat';
import { useFollowUps, useNotice } from '../../hooks/useNotices';
import type { ScreenProps } from '../../navigation/routes';
import { Badge } from '../../primitives/Badge';
import { Banner } from '../../primitives/Banner';
import { Button } from '../../primitives/Button';
import { Heading } from '../../primitives/Heading';
import { Column, Wrap } from '../../primitives/layout';
import { Screen } from '../../primitives/Screen';
import { Text } from '../../primitives/Text';
import { Megaphone } from '../../theme/icons';
import { MatchingRecords } from './MatchingRecords';
import { NoticeActions } from './NoticeActions';

const LOTS_SHOWN = 12;

export function NoticeScreen({ route }: ScreenProps<'Notice'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { value: notice, problem } = useNotice(route.params.noticeId);
  const followUps = useFollowUps(route.params.noticeId);
  if (!notice) return <NotLoaded problem={problem} />;

  const { kind, withdrawnAt } = notice;
  return (
    <Screen footer={<NoticeActions notice={notice} untold={followUps.counts?.untold ?? 0} />}>
      <StaleDataBanner />
      <Column>
        <Wrap>
          <Badge tone={NOTICE_TONES[kind]} label={t(`notice.kind.${kind}`)} />
          <Text kind="small" tone="neutral">
            {t('notice.issued', { moment: format.moment(notice.issuedAt) })}
          </Text>
        </Wrap>
        <Heading kind="heading" title={notice.title} detail={format.product(notice.productId)} />
        <Lots lots={notice.lots} />
      </Column>
      {withdrawnAt === null ? (
        <Banner
          tone={NOTICE_TONES[kind]}
          icon={Megaphone}
          title={t('notice.action')}
          text={notice.action}
        />
      ) : (
        <Banner
          tone="neutral"
          title={t('notice.withdrawn')}
          text={t('notice.withdrawnText', { moment: format.moment(withdrawnAt) })}
        />
      )}
      <Text selectable>{notice.body}</Text>
      <MatchingRecords followUps={followUps} />
    </Screen>
  );
}

function Lots({ lots }: { lots: string[] }): ReactNode {
  const { t } = useTranslation();
  const [showAll, setShowAll] = useState(false);
  const shown = showAll ? lots : lots.slice(0, LOTS_SHOWN);
  return (
    <Wrap>
      <Text kind="small" tone="neutral">
        {t('notice.lots')}
      </Text>
      {lots.length === 0 && <Badge tone="neutral" label={t('notice.everyLot')} />}
      {shown.map((lot) => (
        <Badge key={lot} tone="neutral" label={lot} />
      ))}
      {shown.length < lots.length && (
        <Button compact kind="text" label={t('common.showAll')} onPress={() => setShowAll(true)} />
      )}
    </Wrap>
  );
}
