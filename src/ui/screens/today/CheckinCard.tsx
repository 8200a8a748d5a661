import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ageOn } from '../../../domain/age';
import type { TodayRow } from '../../../domain/todayList';
import { STATUS_TONES, StatusBadge } from '../../components/badges';
import { useFormat } from '../../hooks/useFormat';
import { Badge } from '../../primitives/Badge';
import { ListCard } from '../../primitives/ListCard';
import { Text } from '../../primitives/Text';
import { dotted } from '../../text/format';
import { Baby, ShieldOff, User } from '../../theme/icons';
import { space } from '../../theme/scales';

interface Props {
  row: TodayRow;
  hasLookAlike: boolean;
  /** The first card of an earlier day stands under that day's date. */
  startsDay: boolean;
  onOpen: (row: TodayRow) => void;
}

export function CheckinCard({ row, hasLookAlike, startsDay, onOpen }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { identity } = row;
  return (
    <>
      {startsDay && (
        <Text role="heading" kind="section" tone="neutral" style={styles.day}>
          {format.weekday(row.day)}
        </Text>
      )}
      {identity ? (
        <ListCard
          icon={ageOn(identity.birthDate, row.day).unit === 'years' ? User : Baby}
          tone={STATUS_TONES[row.status]}
          title={format.name(identity)}
          detail={dotted(format.age(identity.birthDate), format.time(row.at))}
          marks={hasLookAlike && <Badge tone="warning" label={t('today.lookAlike')} />}
          end={<StatusBadge status={row.status} />}
          onPress={() => onOpen(row)}
        />
      ) : (
        <ListCard
          icon={ShieldOff}
          tone="neutral"
          title={t('access.removed')}
          detail={format.time(row.at)}
          onPress={() => onOpen(row)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ day: { paddingVertical: space.m } });
