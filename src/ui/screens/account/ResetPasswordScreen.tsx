import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { credentialsSchema } from '../../../domain/account';
import { EmailField } from '../../components/FormField';
import { SaveFooter } from '../../components/SaveFooter';
import { useAction } from '../../hooks/useAction';
import { useApp } from '../../hooks/useApp';
import type { SignedOutProps } from '../../navigation/routes';
import { Button } from '../../primitives/Button';
import { Message } from '../../primitives/Message';
import { Screen } from '../../primitives/Screen';
import { Text } from '../../primitives/Text';
import { Mail } from '../../theme/icons';

export function ResetPasswordScreen({
  navigation,
  route,
}: SignedOutProps<'ResetPassword'>): ReactNode {
  const { t } = useTranslation();
  const { accounts, phone } = useApp();
  const [sentTo, setSentTo] = useState<string | null>(null);
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(credentialsSchema.pick(['email'])),
    defaultValues: route.params,
  });
  const send = useAction(
    handleSubmit(async ({ email }) => {
      await accounts.sendPasswordReset(email, phone.language);
      setSentTo(email);
    }),
  );

  if (sentTo !== null) {
    return (
      <Screen>
        <Message
          icon={Mail}
          tone="success"
          title={t('reset.sent')}
          text={t('reset.sentText', { email: sentTo })}
        >
          <Button label={t('reset.backToSignIn')} onPress={() => navigation.goBack()} />
        </Message>
      </Screen>
    );
  }
  return (
    <Screen footer={<SaveFooter action={send} label={t('reset.send')} />}>
      <Text tone="neutral">{t('reset.text')}</Text>
      <EmailField
        control={control}
        name="email"
        autoComplete="username"
        returnKeyType="send"
        onSubmitEditing={() => send.run()}
      />
    </Screen>
  );
}
