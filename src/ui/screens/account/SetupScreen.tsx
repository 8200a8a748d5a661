import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DEFAULT_DISPLAY_PERIOD_DAYS, institutionSetupSchema } from '../../../domain/institution';
import { DisplayPeriodField, FormField } from '../../components/FormField';
import { SaveFooter } from '../../components/SaveFooter';
import { useAction } from '../../hooks/useAction';
import { useApp } from '../../hooks/useApp';
import { Card } from '../../primitives/Card';
import { Heading } from '../../primitives/Heading';
import { Screen } from '../../primitives/Screen';
import { Text } from '../../primitives/Text';
import { SignOutButton } from './SignOutButton';

export function SetupScreen(): ReactNode {
  const { t } = useTranslation();
  const { server, phone } = useApp();
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(institutionSetupSchema),
    defaultValues: {
      name: '',
      code: '',
      displayPeriodDays: DEFAULT_DISPLAY_PERIOD_DAYS,
      timeZone: phone.timeZone,
    },
  });
  const create = useAction(handleSubmit((setup) => server.call('setUpInstitution', setup)));
  return (
    <Screen headerless footer={<SaveFooter action={create} label={t('setup.create')} />}>
      <Heading title={t('setup.title')} />
      <Text tone="neutral">{t('setup.text')}</Text>
      <Card>
        <FormField
          control={control}
          name="name"
          label={t('setup.name')}
          autoCapitalize="words"
          autoComplete="organization"
        />
        <FormField
          control={control}
          name="code"
          label={t('setup.code')}
          hint={t('setup.codeHint')}
          keyboardType="number-pad"
        />
        <DisplayPeriodField control={control} name="displayPeriodDays" />
      </Card>
      <Text kind="small" tone="neutral">
        {t('setup.timeZone', { timeZone: phone.timeZone })}
      </Text>
      <SignOutButton />
    </Screen>
  );
}
