import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { credentialsSchema } from '../../../domain/account';
import { EmailField, SecretField } from '../../components/FormField';
import { Problem } from '../../components/Problem';
import { Wordmark } from '../../components/Wordmark';
import { useAction } from '../../hooks/useAction';
import { useApp } from '../../hooks/useApp';
import type { SignedOutProps } from '../../navigation/routes';
import { Button } from '../../primitives/Button';
import { Card } from '../../primitives/Card';
import { Column, Fill } from '../../primitives/layout';
import { Screen } from '../../primitives/Screen';
import { KeyRound } from '../../theme/icons';

export function SignInScreen({ navigation }: SignedOutProps<'SignIn'>): ReactNode {
  const { t } = useTranslation();
  const { accounts, server, passkeys } = useApp();
  const { control, handleSubmit, getValues, setFocus } = useForm({
    resolver: yupResolver(credentialsSchema),
    defaultValues: { email: '', password: '' },
  });

  async function withPasskey(): Promise<void> {
    const { challengeId, options } = await server.call('startPasskeySignIn', null);
    const response = await passkeys.get(options);
    if (!response) return;
    const { token } = await server.call('issueToken', { passkey: { challengeId, response } });
    await accounts.signInWithToken(token);
  }

  const password = useAction(handleSubmit(accounts.signIn));
  const passkey = useAction(withPasskey);
  return (
    <Screen headerless>
      <Fill />
      <Wordmark />
      <Card>
        <EmailField
          control={control}
          name="email"
          autoComplete="username"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('password')}
        />
        <SecretField
          control={control}
          name="password"
          label={t('account.password')}
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={() => password.run()}
        />
        <Problem reason={password.problem} />
      </Card>
      <Column gap="s">
        <Button pill label={t('account.signIn')} onPress={password.run} busy={password.busy} />
        <Button
          pill
          kind="outlined"
          icon={KeyRound}
          label={t('account.usePasskey')}
          onPress={passkey.run}
          busy={passkey.busy}
        />
        <Problem reason={passkey.problem} />
        <Button
          kind="text"
          label={t('account.forgot')}
          onPress={() => navigation.navigate('ResetPassword', { email: getValues('email') })}
        />
        <Button
          kind="text"
          tone="neutral"
          label={t('account.haveInvitation')}
          onPress={() => navigation.navigate('Invitation')}
        />
      </Column>
      <Fill />
    </Screen>
  );
}
