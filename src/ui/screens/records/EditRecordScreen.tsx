import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { findingsOfEdit, hasBlock } from '../../../domain/finding';
import { changesBetween, changesSchedule, editAffects } from '../../../domain/record';
import { recordEditSchema } from '../../../domain/recordSchemas';
import { MAX_REASON_LENGTH } from '../../../domain/validation';
import { DoseFields } from '../../components/DoseFields';
import { FormField } from '../../components/FormField';
import { LiveCheck } from '../../components/LiveCheck';
import { PackFields } from '../../components/PackFields';
import { PatientLine } from '../../components/PatientLine';
import { ProductField } from '../../components/ProductField';
import { SaveFooter } from '../../components/SaveFooter';
import { useAction } from '../../hooks/useAction';
import { useApp } from '../../hooks/useApp';
import { useDoseForm } from '../../hooks/useDoseForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useOverride } from '../../hooks/useOverride';
import { useConsent } from '../../hooks/usePatient';
import type { ScreenProps } from '../../navigation/routes';
import { Banner } from '../../primitives/Banner';
import { Screen } from '../../primitives/Screen';
import { Section } from '../../primitives/Section';
import { Megaphone } from '../../theme/icons';

const resolver = yupResolver(recordEditSchema.pick(['reason']));

export function EditRecordScreen({ navigation, route }: ScreenProps<'EditRecord'>): ReactNode {
  const { record } = route.params;
  const { t } = useTranslation();
  const { server } = useApp();
  const consent = useConsent(record.patientId);
  const form = useDoseForm({ ...record, birthDate: consent?.birthDate ?? record.date }, record);
  const { control, handleSubmit, formState } = useForm({ resolver, defaultValues: { reason: '' } });

  const changes = changesBetween(record, { ...form.values, doseNumber: record.doseNumber }).after;
  const needsPatient = !consent && changesSchedule(changes);
  const found = needsPatient
    ? []
    : (form.check?.findings ?? []).filter((finding) => editAffects(changes, finding));
  const findings = findingsOfEdit(found, record.findings);
  const override = useOverride(findings);
  const guard = useLeaveGuard(form.edited || formState.isDirty);

  const save = useAction(
    handleSubmit(async ({ reason }) => {
      const details = form.submit();
      const answer = override.submit();
      if (!details || !answer) return;
      await server.call('editRecord', {
        ...details,
        ...answer,
        id: record.id,
        revision: record.revision,
        reason,
      });
      guard.release();
      navigation.goBack();
    }),
  );

  const blocked = hasBlock(findings) ? t('dose.blocked') : undefined;
  return (
    <Screen
      footer={
        <SaveFooter
          action={save}
          barredBy={needsPatient ? t('refusal.patient-not-seen') : blocked}
        />
      }
    >
      {consent ? (
        <PatientLine consent={consent} />
      ) : (
        <Banner tone="neutral" title={t('edit.unseen')} />
      )}
      <LiveCheck findings={findings} override={override} />
      {found.some(({ kind }) => kind === 'recalled') && (
        <Banner
          tone="warning"
          icon={Megaphone}
          title={t('edit.recalled')}
          text={t('edit.recalledText')}
        />
      )}
      <Section title={t('dose.vaccine')}>
        <ProductField
          productId={form.values.productId}
          onChange={(productId) => form.change({ productId })}
        />
        <PackFields form={form} />
      </Section>
      <DoseFields form={form} />
      <FormField
        control={control}
        name="reason"
        label={t('edit.reason')}
        maxLength={MAX_REASON_LENGTH}
        multiline
      />
      {guard.dialog}
    </Screen>
  );
}
