import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isAmbiguousDay, readTypedDay } from '../../../domain/typedDay';
import { RecordBadge } from '../../components/badges';
import { NotLoaded } from '../../components/NotLoaded';
import { routeIcon } from '../../components/PackCard';
import { IncompleteBanner, SyncBanners } from '../../components/SyncBanners';
import { useClinic, useOnline, useToday } from '../../hooks/useClinic';
import { useDatePicker } from '../../hooks/useDatePicker';
import { useFormat } from '../../hooks/useFormat';
import { useConsents } from '../../hooks/usePatient';
import { useRecordSearch } from '../../hooks/useRecordSearch';
import { useRefresh } from '../../hooks/useRefresh';
import { useSettled } from '../../hooks/useSettled';
import { useNavigation } from '../../navigation/useNavigation';
import { Banner } from '../../primitives/Banner';
import { FilterChips } from '../../primitives/Chips';
import { Heading } from '../../primitives/Heading';
import { IconButton } from '../../primitives/IconButton';
import { ListCard } from '../../primitives/ListCard';
import { ListScreen } from '../../primitives/ListScreen';
import { Message } from '../../primitives/Message';
import { SearchField } from '../../primitives/SearchField';
import { Calendar, ClipboardList, SearchX } from '../../theme/icons';

const FILTERS = ['all', 'not_sent', 'failed'] as const;

export function RecordsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const online = useOnline();
  const [typed, setTyped] = useState('');
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const text = useSettled(typed);
  const search = useRecordSearch(text, filter === 'all' ? undefined : filter);
  const consents = useConsents(search.records.map(({ patientId }) => patientId));
  const refresh = useRefresh(useClinic().latestRecords);

  const header = (
    <>
      <Heading
        title={t('records.title')}
        detail={t(online ? 'records.detail' : 'records.latestOnly')}
      >
        <DateButton text={text} onPick={setTyped} />
      </Heading>
      <SyncBanners />
      <SearchField label={t('records.search')} value={typed} onChange={setTyped} />
      <FilterChips
        label={t('records.filter')}
        options={FILTERS}
        labelOf={(option) => (option === 'all' ? t('common.all') : t(`ehr.state.${option}`))}
        value={filter}
        onChange={setFilter}
      />
      {search.records.length > 0 && <IncompleteBanner problem={search.problem} />}
      {search.tooBroad && <Banner tone="info" title={t('common.tooBroad')} />}
      {isAmbiguousDay(text) && <Banner tone="info" title={t('records.yearFirst')} />}
    </>
  );
  const nothing =
    text === '' && filter === 'all' ? (
      <Message
        icon={ClipboardList}
        tone="accent"
        title={t('records.empty')}
        text={t('records.emptyText')}
      />
    ) : (
      <Message icon={SearchX} title={t('records.noMatch')} text={t('records.noMatchText')} />
    );

  return (
    <ListScreen
      header={header}
      items={search.records}
      renderItem={(record) => (
        <ListCard
          icon={routeIcon(record.route)}
          title={format.subject(consents[record.patientId], record.id)}
          detail={`${format.product(record.productId)}\n${t('record.lotAndDay', { lot: record.lot, day: format.shortDay(record.date) })}`}
          end={<RecordBadge record={record} />}
          onPress={() => navigation.navigate('Record', { recordId: record.id })}
        />
      )}
      empty={search.loading ? <NotLoaded problem={search.problem} /> : nothing}
      onEndReached={search.showMore}
      refresh={refresh}
    />
  );
}

/** Puts a date from the calendar into the search field. */
function DateButton({ text, onPick }: { text: string; onPick: (text: string) => void }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const picker = useDatePicker({
    title: t('records.byDate'),
    initial: readTypedDay(text) ?? today,
    latest: today,
    onPick: (day) => onPick(format.day(day)),
  });
  return (
    <>
      <IconButton icon={Calendar} label={t('records.byDate')} onPress={picker.open} />
      {picker.calendar}
    </>
  );
}
