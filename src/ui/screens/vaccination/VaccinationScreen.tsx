import { CommonActions } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Consent } from '../../../domain/consent';
import { hasBlock } from '../../../domain/finding';
import { DoseFields } from '../../components/DoseFields';
import { LiveCheck } from '../../components/LiveCheck';
import { PackCard } from '../../components/PackCard';
import { PackFields } from '../../components/PackFields';
import { PatientGate } from '../../components/PatientGate';
import { PatientLine } from '../../components/PatientLine';
import { ProductField } from '../../components/ProductField';
import { SaveFooter } from '../../components/SaveFooter';
import { StaleDataBanner } from '../../components/SyncBanners';
import { useAction } from '../../hooks/useAction';
import { useApp } from '../../hooks/useApp';
import { useClinic, useMember } from '../../hooks/useClinic';
import { useDoseForm, type DoseForm } from '../../hooks/useDoseForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useOverride } from '../../hooks/useOverride';
import type { ClinicRoutes, ScreenProps } from '../../navigation/routes';
import { useNavigation } from '../../navigation/useNavigation';
import { Banner } from '../../primitives/Banner';
import { Button } from '../../primitives/Button';
import { IconButton } from '../../primitives/IconButton';
import { Screen } from '../../primitives/Screen';
import { Section } from '../../primitives/Section';
import { Pencil, ScanLine } from '../../theme/icons';

export function VaccinationScreen({ route }: ScreenProps<'Vaccination'>): ReactNode {
  return (
    <PatientGate checkin={route.params.checkin}>
      {(consent) => <VaccinationForm {...route.params} consent={consent} />}
    </PatientGate>
  );
}

function VaccinationForm(props: ClinicRoutes['Vaccination'] & { consent: Consent }): ReactNode {
  const { checkin, consent, pack, unknownGtin } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { phone, report } = useApp();
  const { unsentRecords } = useClinic();
  const member = useMember();
  const [id] = useState(phone.newId);
  const ids = { id, patientId: checkin.patientId, checkinId: checkin.id };
  const form = useDoseForm({ ...ids, birthDate: consent.birthDate }, pack);
  const findings = form.check?.findings ?? [];
  const override = useOverride(findings);
  const guard = useLeaveGuard(form.edited || override.reason !== '');

  const save = useAction(async () => {
    const details = form.submit();
    const answer = override.submit();
    if (!details || !answer) return;
    await unsentRecords.save({ ...ids, ...details, ...answer, createdBy: member.id });
    phone.vibrate('success').catch(report);
    guard.release();
    // The scanner and the form leave the stack, so that there is no way back into a saved form.
    navigation.dispatch((state) => {
      const routes = [
        ...state.routes.slice(0, -2),
        { key: id, name: 'Saved', params: { checkin, recordId: id } },
      ];
      return CommonActions.reset({ ...state, index: routes.length - 1, routes });
    });
  });

  const blocked = hasBlock(findings);
  const isClear =
    form.check?.findings.length === 0 && form.values.lot !== '' && form.values.expiry !== '';
  return (
    <Screen
      footer={<SaveFooter action={save} barredBy={blocked ? t('dose.blocked') : undefined} />}
    >
      <PatientLine consent={consent} />
      <LiveCheck findings={findings} earliestDate={form.check?.earliestDate} override={override} />
      {isClear && <Banner tone="success" title={t('dose.clear')} />}
      <StaleDataBanner />
      <Vaccine form={form} unknownGtin={unknownGtin} />
      {blocked && (
        <Button
          kind="outlined"
          icon={ScanLine}
          label={t('dose.scanAnother')}
          onPress={() => navigation.goBack()}
        />
      )}
      <DoseFields form={form} />
      {guard.dialog}
    </Screen>
  );
}

/** A card where the scan said everything, and fields where it did not or needs correcting. */
function Vaccine({ form, unknownGtin }: { form: DoseForm; unknownGtin?: string }): ReactNode {
  const { t } = useTranslation();
  const { productId, lot, expiry } = form.values;
  const [byHand, setByHand] = useState(!productId || !lot || !expiry);
  if (!byHand) {
    const correct = (
      <IconButton
        bare
        icon={Pencil}
        tone="accent"
        label={t('dose.correctPack')}
        onPress={() => setByHand(true)}
      />
    );
    return <PackCard pack={form.values} end={correct} />;
  }
  return (
    <Section title={t('dose.vaccine')}>
      <ProductField
        productId={productId}
        onChange={(picked) => form.change({ productId: picked })}
        error={form.errors.productId && t('products.title')}
        note={
          unknownGtin && (
            <Banner
              tone="info"
              title={t('scan.unknown')}
              text={t('scan.unknownText', { gtin: unknownGtin })}
            />
          )
        }
      />
      <PackFields form={form} />
    </Section>
  );
}
