import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CHECKIN_STATUSES, type CheckinStatus } from '../../../domain/checkin';
import type { TodayRow } from '../../../domain/todayList';
import { NotLoaded } from '../../components/NotLoaded';
import { IncompleteBanner, SyncBanners } from '../../components/SyncBanners';
import { useCheckinList } from '../../hooks/useCheckins';
import { useClinic, useToday } from '../../hooks/useClinic';
import { useFormat } from '../../hooks/useFormat';
import { useLookAlikeIds } from '../../hooks/usePatient';
import { useRefresh } from '../../hooks/useRefresh';
import { useSettled } from '../../hooks/useSettled';
import { useNavigation } from '../../navigation/useNavigation';
import { Banner } from '../../primitives/Banner';
import { Button } from '../../primitives/Button';
import { FilterChips } from '../../primitives/Chips';
import { Heading } from '../../primitives/Heading';
import { IconButton } from '../../primitives/IconButton';
import { ListScreen } from '../../primitives/ListScreen';
import { Message } from '../../primitives/Message';
import { SearchField } from '../../primitives/SearchField';
import { QrCode, Search, SearchX, Users, X } from '../../theme/icons';
import { CheckinCard } from './CheckinCard';
import { LongestWait } from './LongestWait';
import { RecallBanners } from './RecallBanners';

export function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const [filter, setFilter] = useState<CheckinStatus | 'all'>('all');
  const [search, setSearch] = useState<string | null>(null);
  const name = useSettled(search ?? '');
  const list = useCheckinList(filter === 'all' ? undefined : filter, name);
  const lookAlikeIds = useLookAlikeIds();
  const refresh = useRefresh(useClinic().checkins.recent);

  // A route outlives a consent, so it carries the check-in without the name.
  function open({ identity, ...checkin }: TodayRow): void {
    navigation.navigate('Patient', { checkin });
  }

  const header = (
    <>
      <Heading title={t('today.title')} detail={format.longDay(today)}>
        {search === null ? (
          <IconButton icon={Search} label={t('today.openSearch')} onPress={() => setSearch('')} />
        ) : (
          <IconButton icon={X} label={t('today.closeSearch')} onPress={() => setSearch(null)} />
        )}
        <IconButton
          icon={QrCode}
          tone="accent"
          label={t('qr.title')}
          onPress={() => navigation.navigate('ReceptionQr')}
        />
      </Heading>
      <RecallBanners />
      <SyncBanners />
      {search === null ? (
        <LongestWait onOpen={open} />
      ) : (
        <SearchField autoFocus label={t('today.search')} value={search} onChange={setSearch} />
      )}
      <FilterChips
        label={t('today.filter')}
        options={['all', ...CHECKIN_STATUSES]}
        labelOf={(option) => (option === 'all' ? t('common.all') : t(`status.${option}`))}
        value={filter}
        onChange={setFilter}
      />
      {list.rows.length > 0 && <IncompleteBanner problem={list.problem} />}
      {list.tooManyNames && <Banner tone="info" title={t('common.tooBroad')} />}
    </>
  );

  return (
    <ListScreen
      header={header}
      items={list.rows}
      renderItem={(row, index) => (
        <CheckinCard
          row={row}
          hasLookAlike={lookAlikeIds.has(row.patientId)}
          startsDay={row.day !== (list.rows[index - 1]?.day ?? today)}
          onOpen={open}
        />
      )}
      empty={
        list.loading || list.problem ? (
          <NotLoaded problem={list.problem} />
        ) : (
          <NoCheckins filtered={filter !== 'all' || name !== ''} />
        )
      }
      onEndReached={list.showMore}
      refresh={refresh}
    />
  );
}

function NoCheckins({ filtered }: { filtered: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (filtered)
    return <Message icon={SearchX} title={t('today.noMatch')} text={t('today.noMatchText')} />;
  return (
    <Message icon={Users} tone="accent" title={t('today.empty')} text={t('today.emptyText')}>
      <Button
        kind="outlined"
        icon={QrCode}
        label={t('today.showCode')}
        onPress={() => navigation.navigate('ReceptionQr')}
      />
    </Message>
  );
}
