import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { NoticeDelivery } from '../../../domain/notice';
import { useFollowUpPages, useUnreadDeliveries } from '../../hooks/useNotices';
import { useNavigation } from '../../navigation/useNavigation';
import { Banner } from '../../primitives/Banner';
import { Megaphone } from '../../theme/icons';

/** A banner for each recall in force that nobody at the clinic has marked read. */
export function RecallBanners(): ReactNode {
  return useUnreadDeliveries()
    .filter(({ kind, withdrawnAt }) => kind === 'recall' && withdrawnAt === null)
    .map((delivery) => <RecallBanner key={delivery.id} delivery={delivery} />);
}

function RecallBanner({ delivery: { noticeId, title } }: { delivery: NoticeDelivery }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { value: matches = [], hasMore } = useFollowUpPages(noticeId);
  const counted = t(hasMore ? 'today.recallMatchesOrMore' : 'today.recallMatches', {
    count: matches.length,
  });
  return (
    <Banner
      tone="error"
      icon={Megaphone}
      title={matches.length > 0 ? counted : t('today.recall', { title })}
      onPress={() => navigation.navigate('Notice', { noticeId })}
    />
  );
}
