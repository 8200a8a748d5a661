import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { NoticeDelivery } from '../../../domain/notice';
import { NOTICE_TONES } from '../../components/badges';
import { NotLoaded } from '../../components/NotLoaded';
import { IncompleteBanner, StaleDataBanner } from '../../components/SyncBanners';
import { useClinic } from '../../hooks/useClinic';
import { useFormat } from '../../hooks/useFormat';
import { useDeliveries } from '../../hooks/useNotices';
import { useRefresh } from '../../hooks/useRefresh';
import { useNavigation } from '../../navigation/useNavigation';
import { Badge } from '../../primitives/Badge';
import { Heading } from '../../primitives/Heading';
import { ListCard } from '../../primitives/ListCard';
import { ListScreen } from '../../primitives/ListScreen';
import { Message } from '../../primitives/Message';
import { Bell, Info, Megaphone, TriangleAlert } from '../../theme/icons';

const ICONS = { recall: Megaphone, safety: TriangleAlert, info: Info };

export function NoticesScreen(): ReactNode {
  const { t } = useTranslation();
  const { deliveries } = useClinic();
  const { value, problem } = useDeliveries();
  const items = value ?? [];
  const refresh = useRefresh(deliveries);
  const nothing = (
    <Message icon={Bell} tone="accent" title={t('notices.empty')} text={t('notices.emptyText')} />
  );
  return (
    <ListScreen
      header={
        <>
          <Heading title={t('notices.title')} detail={t('notices.detail')} />
          <StaleDataBanner />
          {items.length > 0 && <IncompleteBanner problem={problem} />}
        </>
      }
      items={items}
      renderItem={(delivery) => <NoticeCard delivery={delivery} />}
      empty={value && !problem ? nothing : <NotLoaded problem={problem} />}
      onEndReached={deliveries.showMore}
      refresh={refresh}
    />
  );
}

function NoticeCard({ delivery }: { delivery: NoticeDelivery }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { noticeId, kind } = delivery;
  const withdrawn = delivery.withdrawnAt !== null;
  const tone = withdrawn ? 'neutral' : NOTICE_TONES[kind];
  return (
    <ListCard
      icon={ICONS[kind]}
      tone={tone}
      title={delivery.title}
      detail={`${format.product(delivery.productId)}\n${format.moment(delivery.issuedAt)}`}
      marks={
        <>
          <Badge tone={tone} label={t(`notice.kind.${kind}`)} />
          {withdrawn && <Badge tone="neutral" label={t('notice.withdrawn')} />}
          {delivery.readAt === null && <Badge tone="accent" label={t('notices.unread')} />}
        </>
      }
      onPress={() => navigation.navigate('Notice', { noticeId })}
    />
  );
}
