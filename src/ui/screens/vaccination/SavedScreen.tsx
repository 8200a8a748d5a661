import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Checkin } from '../../../domain/checkin';
import type { Consent } from '../../../domain/consent';
import type { Day } from '../../../domain/day';
import { countedDoses } from '../../../domain/history';
import { productById } from '../../../domain/product';
import { nextDoseFrom } from '../../../domain/rules/nextDoses';
import { isUnsent, type SavedRecord } from '../../../domain/unsentRecord';
import { DoseFacts } from '../../components/DoseFacts';
import { NotLoaded } from '../../components/NotLoaded';
import { PatientGate } from '../../components/PatientGate';
import { SaveFooter } from '../../components/SaveFooter';
import { TransferCard } from '../../components/TransferCard';
import { useAction } from '../../hooks/useAction';
import { useCheckin } from '../../hooks/useCheckins';
import { useCatalog, useToday } from '../../hooks/useClinic';
import { useFormat } from '../../hooks/useFormat';
import { useChart } from '../../hooks/usePatient';
import { useRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { useNavigation } from '../../navigation/useNavigation';
import { Button } from '../../primitives/Button';
import { IconTile } from '../../primitives/IconTile';
import { Column, Fill } from '../../primitives/layout';
import { FactRow } from '../../primitives/RuledCard';
import { Screen } from '../../primitives/Screen';
import { Text } from '../../primitives/Text';
import { dotted } from '../../text/format';
import { Check, ScanLine, TriangleAlert } from '../../theme/icons';

export function SavedScreen({ route }: ScreenProps<'Saved'>): ReactNode {
  const { checkin, recordId } = route.params;
  const { value: record, problem } = useRecord(recordId);
  if (!record) return <NotLoaded problem={problem} />;
  return (
    <PatientGate checkin={checkin}>
      {(consent) => <Summary checkin={checkin} consent={consent} record={record} />}
    </PatientGate>
  );
}

function useNextDoseFrom({ patientId, productId }: SavedRecord): Day | null {
  const chart = useChart(patientId);
  const catalog = useCatalog();
  const today = useToday();
  const product = productById(catalog.products, productId);
  if (!chart || !product) return null;
  return nextDoseFrom({
    patient: chart.patient,
    history: countedDoses(chart.history),
    product,
    today,
    catalog,
  });
}

function Summary(props: { checkin: Checkin; consent: Consent; record: SavedRecord }): ReactNode {
  const { consent, record } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { checkin, moveTo } = useCheckin(props.checkin);
  const nextFrom = useNextDoseFrom(record);
  const refused = isUnsent(record) && record.refusal !== null;
  const finish = useAction(async () => {
    await moveTo('done');
    navigation.popToTop();
  });

  const footer = (
    <>
      <Button
        kind="outlined"
        icon={ScanLine}
        label={t('saved.nextVaccine')}
        onPress={() => navigation.replace('Scan', { checkin })}
      />
      <SaveFooter action={finish} label={t('saved.backToToday')} />
    </>
  );
  return (
    <Screen headerless footer={footer}>
      <Fill />
      <IconTile
        icon={refused ? TriangleAlert : Check}
        tone={refused ? 'error' : 'success'}
        size="page"
      />
      <Column gap="xs">
        <Text role="heading" kind="title" centred>
          {t(refused ? 'saved.refused' : 'saved.title')}
        </Text>
        <Text tone="neutral" centred>
          {dotted(format.name(consent), t('dose.number', { number: record.doseNumber }))}
        </Text>
      </Column>
      <TransferCard record={record} />
      <DoseFacts dose={record} fields={['productId', 'lot', 'site', 'route', 'staffId']}>
        {nextFrom && <FactRow label={t('saved.nextFrom')} value={format.day(nextFrom)} />}
      </DoseFacts>
      <Fill />
    </Screen>
  );
}
