import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useInstitution, useStaff } from '../../hooks/useClinic';
import { useNavigation } from '../../navigation/useNavigation';
import { ListCard } from '../../primitives/ListCard';
import { Section } from '../../primitives/Section';
import { CalendarClock, Hospital, QrCode, Users } from '../../theme/icons';

/** The administrator's part of Settings. */
export function ClinicSettings(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { displayPeriodDays, ehrEndpoint } = useInstitution();
  const activeStaff = useStaff().filter(({ active }) => active);
  return (
    <Section title={t('settings.clinic')}>
      <ListCard
        icon={CalendarClock}
        title={t('period.title')}
        detail={t('span.days', { count: displayPeriodDays })}
        onPress={() => navigation.navigate('DisplayPeriod')}
      />
      <ListCard
        icon={QrCode}
        title={t('qr.title')}
        detail={t('qr.detail')}
        onPress={() => navigation.navigate('ReceptionQr')}
      />
      <ListCard
        icon={Hospital}
        title={t('ehrLink.title')}
        detail={ehrEndpoint ?? t('ehrLink.none')}
        onPress={() => navigation.navigate('EhrLink')}
      />
      <ListCard
        icon={Users}
        title={t('staff.title')}
        detail={t('staff.activeCount', { count: activeStaff.length })}
        onPress={() => navigation.navigate('Staff')}
      />
    </Section>
  );
}
