import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { canMove, type Checkin } from '../../../domain/checkin';
import { Problem } from '../../components/Problem';
import { useAction } from '../../hooks/useAction';
import { useCheckin } from '../../hooks/useCheckins';
import { useLatestDoses } from '../../hooks/useRecords';
import { useNavigation } from '../../navigation/useNavigation';
import { Button } from '../../primitives/Button';
import { ConfirmDialog } from '../../primitives/ConfirmDialog';
import { Text } from '../../primitives/Text';
import { Ban, ScanLine } from '../../theme/icons';

export function VisitActions(props: { checkin: Checkin }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { checkin, moveTo } = useCheckin(props.checkin);
  const vaccinated = useLatestDoses().some(({ checkinId }) => checkinId === checkin.id);
  const [asking, setAsking] = useState(false);
  const start = useAction(async () => {
    await moveTo('in_progress');
    navigation.navigate('Scan', { checkin });
  });
  const end = useAction(async (status: 'done' | 'cancelled') => {
    await moveTo(status);
    navigation.goBack();
  });

  if (checkin.status === 'cancelled') {
    return (
      <Text tone="neutral" centred>
        {t('patient.cancelled')}
      </Text>
    );
  }
  const isOpen = canMove(checkin.status, 'cancelled');
  return (
    <>
      <Problem reason={start.problem ?? end.problem} />
      <Button icon={ScanLine} label={t('patient.start')} onPress={start.run} />
      {isOpen && vaccinated && (
        <Button kind="text" label={t('patient.finish')} onPress={() => end.run('done')} />
      )}
      {isOpen && !vaccinated && (
        <Button
          kind="text"
          tone="neutral"
          label={t('patient.cancel')}
          onPress={() => setAsking(true)}
        />
      )}
      {asking && (
        <ConfirmDialog
          icon={Ban}
          title={t('patient.cancelQuestion')}
          text={t('patient.cancelText')}
          confirmLabel={t('patient.cancelConfirm')}
          onConfirm={() => end.run('cancelled')}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
