import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Checkin } from '../../domain/checkin';
import type { Consent } from '../../domain/consent';
import { useUnseenCause } from '../hooks/useCheckins';
import { useConsent } from '../hooks/usePatient';
import { useNavigation } from '../navigation/useNavigation';
import { Button } from '../primitives/Button';
import { Message } from '../primitives/Message';
import { Screen } from '../primitives/Screen';
import { CalendarClock, ShieldOff } from '../theme/icons';
import { NotLoaded } from './NotLoaded';

interface Props {
  checkin: Checkin;
  children: (consent: Consent) => ReactNode;
}

/** Shows a patient's screen only while the clinic sees the patient. */
export function PatientGate({ checkin, children }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const consent = useConsent(checkin.patientId);
  const cause = useUnseenCause(checkin.at);
  if (consent) return children(consent);
  if (consent === undefined) return <NotLoaded />;
  return (
    <Screen>
      <Message
        icon={cause === 'removed' ? ShieldOff : CalendarClock}
        title={t(`access.${cause}`)}
        text={t(`access.${cause}Text`)}
      >
        <Button
          kind="outlined"
          label={t('saved.backToToday')}
          onPress={() => navigation.popToTop()}
        />
      </Message>
    </Screen>
  );
}
