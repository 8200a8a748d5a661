import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Checkin } from '../../../domain/checkin';
import type { Consent } from '../../../domain/consent';
import type { Patient } from '../../../domain/patient';
import { StatusBadge } from '../../components/badges';
import { PatientGate } from '../../components/PatientGate';
import { StaleDataBanner } from '../../components/SyncBanners';
import { useCheckin } from '../../hooks/useCheckins';
import { useOnline } from '../../hooks/useClinic';
import { useFormat } from '../../hooks/useFormat';
import { useChart, useLookAlikeIds } from '../../hooks/usePatient';
import type { ScreenProps } from '../../navigation/routes';
import { Banner } from '../../primitives/Banner';
import { Heading } from '../../primitives/Heading';
import { Screen } from '../../primitives/Screen';
import { Spinner } from '../../primitives/Spinner';
import { dotted } from '../../text/format';
import { Users } from '../../theme/icons';
import { History } from './History';
import { NextDoses } from './NextDoses';
import { VisitActions } from './VisitActions';

export function PatientScreen({ route }: ScreenProps<'Patient'>): ReactNode {
  const { checkin } = useCheckin(route.params.checkin);
  return (
    <PatientGate checkin={checkin}>
      {(consent) => <PatientDetail checkin={checkin} consent={consent} />}
    </PatientGate>
  );
}

function PatientDetail({ checkin, consent }: { checkin: Checkin; consent: Consent }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const chart = useChart(consent.patientId);
  const hasLookAlike = useLookAlikeIds().has(consent.patientId);
  const identity = chart?.patient ?? consent;
  return (
    <Screen footer={<VisitActions checkin={checkin} />}>
      <Heading
        title={format.name(identity)}
        detail={dotted(format.born(identity), chart && t(`sex.${chart.patient.sex}`))}
      >
        <StatusBadge status={checkin.status} />
      </Heading>
      {chart && <Allergies patient={chart.patient} />}
      {hasLookAlike && (
        <Banner
          tone="warning"
          icon={Users}
          title={t('today.lookAlike')}
          text={t('patient.lookAlikeText')}
        />
      )}
      <StaleDataBanner />
      {chart && <NextDoses chart={chart} />}
      {chart && <History chart={chart} checkin={checkin} />}
      {!chart && online && <Spinner />}
      {!chart && !online && (
        <Banner tone="warning" title={t('patient.notLoaded')} text={t('patient.notLoadedText')} />
      )}
    </Screen>
  );
}

function Allergies({ patient: { allergies, notes } }: { patient: Patient }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const note = notes ? t('patient.note', { notes }) : undefined;
  if (allergies.length === 0)
    return <Banner tone="neutral" title={t('patient.noAllergies')} text={note} />;
  return (
    <Banner
      tone="warning"
      title={t('patient.allergies', { list: format.list(allergies) })}
      text={note}
    />
  );
}
