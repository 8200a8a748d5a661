import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { institutionSetupSchema } from '../../../domain/institution';
import { DisplayPeriodField } from '../../components/FormField';
import { SaveFooter } from '../../components/SaveFooter';
import { useAction } from '../../hooks/useAction';
import { useClinic, useInstitution } from '../../hooks/useClinic';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import type { ScreenProps } from '../../navigation/routes';
import { Banner } from '../../primitives/Banner';
import { Screen } from '../../primitives/Screen';

const resolver = yupResolver(institutionSetupSchema.pick(['displayPeriodDays']));

export function DisplayPeriodScreen({ navigation }: ScreenProps<'DisplayPeriod'>): ReactNode {
  const { t } = useTranslation();
  const { database } = useClinic();
  const { displayPeriodDays } = useInstitution();
  const { control, handleSubmit, formState } = useForm({
    resolver,
    defaultValues: { displayPeriodDays },
  });
  const guard = useLeaveGuard(formState.isDirty);
  const save = useAction(
    handleSubmit(async (changes) => {
      await database.updateInstitution(changes);
      guard.release();
      navigation.goBack();
    }),
  );
  return (
    <Screen footer={<SaveFooter action={save} />}>
      <DisplayPeriodField control={control} name="displayPeriodDays" />
      <Banner tone="info" title={t('period.atOnce')} text={t('period.atOnceText')} />
      {guard.dialog}
    </Screen>
  );
}
