import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { redemptionSchema } from '../../../domain/account';
import { FormField, SecretField } from '../../components/FormField';
import { SaveFooter } from '../../components/SaveFooter';
import { useAction } from '../../hooks/useAction';
import { useApp } from '../../hooks/useApp';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { Screen } from '../../primitives/Screen';
import { Text } from '../../primitives/Text';
import { LATIN_KEYBOARD } from '../../primitives/TextField';

export function InvitationScreen(): ReactNode {
  const { t } = useTranslation();
  const { accounts, server } = useApp();
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(redemptionSchema),
    defaultValues: { code: '', name: '', password: '' },
  });
  const guard = useLeaveGuard(formState.isDirty);
  const join = useAction(
    handleSubmit(async (invitation) => {
      const { token } = await server.call('issueToken', { invitation });
      await accounts.signInWithToken(token);
    }),
  );
  return (
    <Screen footer={<SaveFooter action={join} label={t('invitation.join')} />}>
      <Text tone="neutral">{t('invitation.text')}</Text>
      <FormField
        control={control}
        name="code"
        label={t('invitation.code')}
        keyboardType={LATIN_KEYBOARD}
        autoCapitalize="characters"
        autoComplete="one-time-code"
        autoCorrect={false}
      />
      <FormField
        control={control}
        name="name"
        label={t('invitation.name')}
        hint={t('invitation.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <SecretField
        control={control}
        name="password"
        label={t('invitation.password')}
        hint={t('invitation.passwordHint')}
        autoComplete="new-password"
      />
      {guard.dialog}
    </Screen>
  );
}
