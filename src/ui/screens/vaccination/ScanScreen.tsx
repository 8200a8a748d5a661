import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Checkin } from '../../../domain/checkin';
import type { Consent } from '../../../domain/consent';
import { lotKey } from '../../../domain/lot';
import { productByGtin } from '../../../domain/product';
import type { Pack } from '../../../domain/record';
import { uniqueBy } from '../../../domain/uniqueBy';
import { PackCard } from '../../components/PackCard';
import { PatientGate } from '../../components/PatientGate';
import { PatientLine } from '../../components/PatientLine';
import { useLock } from '../../hooks/useApp';
import { useCatalog, useToday } from '../../hooks/useClinic';
import { useLatestDoses } from '../../hooks/useRecords';
import { useScanner } from '../../hooks/useScanner';
import type { ScreenProps } from '../../navigation/routes';
import { useNavigation } from '../../navigation/useNavigation';
import { Banner } from '../../primitives/Banner';
import { Button } from '../../primitives/Button';
import { Screen } from '../../primitives/Screen';
import { Section } from '../../primitives/Section';
import { Keyboard } from '../../theme/icons';
import { ScannerInput } from './ScannerInput';
import { Viewfinder } from './Viewfinder';

export function ScanScreen({ route }: ScreenProps<'Scan'>): ReactNode {
  const { checkin } = route.params;
  return (
    <PatientGate checkin={checkin}>
      {(consent) => <Scanning checkin={checkin} consent={consent} />}
    </PatientGate>
  );
}

function Scanning({ checkin, consent }: { checkin: Checkin; consent: Consent }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { products } = useCatalog();
  const { locked } = useLock();
  const inView = useIsFocused() && !locked;

  // Each pack opens a new form, so that nothing of an earlier scan is left in it.
  function openForm({ productId, lot, expiry }: Partial<Pack>, unknownGtin?: string): void {
    navigation.navigate('Vaccination', { checkin, pack: { productId, lot, expiry }, unknownGtin });
  }

  const { hint, onCode } = useScanner(({ gtin, lot, expiry }) => {
    const productId = productByGtin(products, gtin)?.id;
    openForm(
      { productId, lot: lot ?? undefined, expiry: expiry ?? undefined },
      productId ? undefined : gtin,
    );
  });

  const footer = (
    <>
      {hint && (
        <Banner
          tone="warning"
          title={t(`scan.cause.${hint}.title`)}
          text={t(`scan.cause.${hint}.text`)}
        />
      )}
      <Button
        kind="outlined"
        icon={Keyboard}
        label={t('scan.manually')}
        onPress={() => openForm({})}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <PatientLine consent={consent} />
      <Viewfinder active={inView} onCode={(code) => onCode(code, 'camera')} />
      <ScannerInput active={inView} onCode={(code) => onCode(code, 'keyboard')} />
      <UsedToday onPick={openForm} />
    </Screen>
  );
}

function UsedToday({ onPick }: { onPick: (pack: Pack) => void }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const todays = useLatestDoses().filter(({ date }) => date === today);
  const packs = uniqueBy(todays, ({ productId, lot }) => `${productId} ${lotKey(lot)}`);
  if (packs.length === 0) return null;
  return (
    <Section title={t('scan.usedToday')}>
      {packs.map((pack) => (
        <PackCard key={pack.id} pack={pack} onPress={() => onPick(pack)} />
      ))}
    </Section>
  );
}
