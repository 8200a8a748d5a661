import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { inviteeSchema, type Invitation, type Invitee } from '../../../domain/account';
import { ROLES } from '../../../domain/staff';
import { EmailField } from '../../components/FormField';
import { Problem } from '../../components/Problem';
import { SaveFooter } from '../../components/SaveFooter';
import { useAction } from '../../hooks/useAction';
import { useApp } from '../../hooks/useApp';
import { useInstitution } from '../../hooks/useClinic';
import { useFormat } from '../../hooks/useFormat';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { Button } from '../../primitives/Button';
import { Card } from '../../primitives/Card';
import { ChoiceChips } from '../../primitives/Chips';
import { Message } from '../../primitives/Message';
import { Screen } from '../../primitives/Screen';
import { Text } from '../../primitives/Text';
import { Mail, Share2, UserPlus } from '../../theme/icons';
import { LABEL_GROWTH } from '../../theme/scales';

export function InviteScreen(): ReactNode {
  const [invitation, setInvitation] = useState<Invitation | null>(null);
  return invitation ? (
    <InvitationCode invitation={invitation} />
  ) : (
    <InviteForm onInvited={setInvitation} />
  );
}

function InviteForm({ onInvited }: { onInvited: (invitation: Invitation) => void }): ReactNode {
  const { t } = useTranslation();
  const { server } = useApp();
  const { control, handleSubmit, formState } = useForm<Invitee>({
    resolver: yupResolver(inviteeSchema),
    defaultValues: { email: '', role: 'staff' },
  });
  const role = useController({ control, name: 'role' }).field;
  const guard = useLeaveGuard(formState.isDirty);
  const invite = useAction(
    handleSubmit((invitee) => server.call('inviteStaff', invitee).then(onInvited)),
  );
  return (
    <Screen footer={<SaveFooter action={invite} label={t('invite.create')} />}>
      <Text tone="neutral">{t('invite.text')}</Text>
      <EmailField control={control} name="email" autoComplete="off" />
      <ChoiceChips
        label={t('staff.role')}
        options={ROLES}
        labelOf={(option) => t(`role.${option}`)}
        value={role.value}
        onChange={role.onChange}
      />
      {guard.dialog}
    </Screen>
  );
}

function InvitationCode({
  invitation: { email, code, expiresAt },
}: {
  invitation: Invitation;
}): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useApp();
  const facts = {
    email,
    code,
    clinic: useInstitution().name,
    moment: useFormat().moment(expiresAt),
  };
  const body = t('invite.message', facts);
  const mail = useAction(() =>
    sharing.mail({ to: email, subject: t('invite.subject', facts), body }),
  );
  const share = useAction(() => sharing.shareText(body));
  const footer = (
    <>
      <Problem reason={mail.problem ?? share.problem} />
      <Button icon={Mail} label={t('invite.mail')} onPress={mail.run} />
      <Button kind="outlined" icon={Share2} label={t('invite.share')} onPress={share.run} />
    </>
  );
  return (
    <Screen footer={footer}>
      <Message
        icon={UserPlus}
        tone="success"
        title={t('invite.ready')}
        text={t('invite.readyText', facts)}
      >
        <Card tone="accent">
          <Text
            kind="heading"
            tone="accent"
            centred
            selectable
            maxFontSizeMultiplier={LABEL_GROWTH}
          >
            {code}
          </Text>
        </Card>
      </Message>
    </Screen>
  );
}
