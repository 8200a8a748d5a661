import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { checkDate } from '../../../domain/checkDose';
import type { Consent } from '../../../domain/consent';
import { handbookEntry, type EarlierDose } from '../../../domain/history';
import { DateField } from '../../components/DateField';
import { Findings } from '../../components/Findings';
import { PatientGate } from '../../components/PatientGate';
import { PatientLine } from '../../components/PatientLine';
import { Problem } from '../../components/Problem';
import { ProductField } from '../../components/ProductField';
import { SaveFooter } from '../../components/SaveFooter';
import { useAction } from '../../hooks/useAction';
import { useApp } from '../../hooks/useApp';
import { useClinic, useMember, useOnline, useToday } from '../../hooks/useClinic';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useChart } from '../../hooks/usePatient';
import type { ScreenProps } from '../../navigation/routes';
import { useNavigation } from '../../navigation/useNavigation';
import { Button } from '../../primitives/Button';
import { ConfirmDialog } from '../../primitives/ConfirmDialog';
import { Screen } from '../../primitives/Screen';
import { Text } from '../../primitives/Text';
import { Trash } from '../../theme/icons';

export function EarlierDoseScreen({ route }: ScreenProps<'EarlierDose'>): ReactNode {
  const { checkin, entryId } = route.params;
  return (
    <PatientGate checkin={checkin}>
      {(consent) => <EarlierDoseForm consent={consent} entryId={entryId} />}
    </PatientGate>
  );
}

function EarlierDoseForm({ consent, entryId }: { consent: Consent; entryId?: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { phone } = useApp();
  const { database } = useClinic();
  const member = useMember();
  const online = useOnline();
  const today = useToday();
  const stored = useChart(consent.patientId)?.history.find(({ id }) => id === entryId);
  const { productId = '', date = '' } = stored ?? {};
  const [dose, setDose] = useState<EarlierDose>(() => ({
    id: entryId ?? phone.newId(),
    productId,
    date,
  }));
  const [submitted, setSubmitted] = useState(false);
  const [removing, setRemoving] = useState(false);
  const guard = useLeaveGuard(dose.productId !== productId || dose.date !== date);
  const findings = dose.date ? checkDate(dose.date, consent.birthDate, today) : [];

  function leave(): void {
    guard.release();
    navigation.goBack();
  }
  const save = useAction(async () => {
    setSubmitted(true);
    if (!dose.productId || !dose.date || findings.length > 0) return;
    await database.saveHistoryEntry(
      consent.patientId,
      handbookEntry(dose, member.institutionId, member.id),
    );
    leave();
  });
  const remove = useAction(() =>
    database.removeHistoryEntry(consent.patientId, dose.id).then(leave),
  );

  return (
    <Screen
      footer={
        <SaveFooter action={save} barredBy={online ? undefined : t('sync.needsConnection')} />
      }
    >
      <PatientLine consent={consent} />
      <Text tone="neutral">{t('earlier.text')}</Text>
      <Findings findings={findings} />
      <ProductField
        productId={dose.productId}
        onChange={(picked) => setDose({ ...dose, productId: picked })}
        error={submitted && !dose.productId ? t('products.title') : undefined}
      />
      <DateField
        label={t('field.date')}
        value={dose.date}
        earliest={consent.birthDate}
        latest={today}
        onChange={(picked) => setDose({ ...dose, date: picked })}
        error={submitted && !dose.date ? t('invalid.date') : undefined}
      />
      <Problem reason={remove.problem} />
      {entryId !== undefined && (
        <Button
          kind="text"
          tone="error"
          icon={Trash}
          label={t('earlier.remove')}
          busy={remove.busy}
          onPress={() => setRemoving(true)}
        />
      )}
      {removing && (
        <ConfirmDialog
          icon={Trash}
          title={t('earlier.removeQuestion')}
          text={t('earlier.removeText')}
          confirmLabel={t('common.remove')}
          onConfirm={remove.run}
          onClose={() => setRemoving(false)}
        />
      )}
      {guard.dialog}
    </Screen>
  );
}
