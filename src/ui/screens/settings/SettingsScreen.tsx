import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ruleSetOn } from '../../../domain/rules/ruleSet';
import { Problem } from '../../components/Problem';
import { useAction } from '../../hooks/useAction';
import { useApp, useLock } from '../../hooks/useApp';
import { useCatalog, useInstitution, useMember, useToday } from '../../hooks/useClinic';
import { useFetched } from '../../hooks/useFetched';
import { useFormat } from '../../hooks/useFormat';
import { useUnsentRecords } from '../../hooks/useRecords';
import { useNavigation } from '../../navigation/useNavigation';
import { Button } from '../../primitives/Button';
import { Card } from '../../primitives/Card';
import { ConfirmDialog } from '../../primitives/ConfirmDialog';
import { Heading } from '../../primitives/Heading';
import { Fill, Row } from '../../primitives/layout';
import { ListCard } from '../../primitives/ListCard';
import { Screen } from '../../primitives/Screen';
import { Section } from '../../primitives/Section';
import { Toggle } from '../../primitives/Toggle';
import { BookCheck, FingerprintPattern, KeyRound, LogOut, ScanFace } from '../../theme/icons';
import { Avatar } from './Avatar';
import { ClinicSettings } from './ClinicSettings';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const member = useMember();
  const institution = useInstitution();
  return (
    <Screen headerless>
      <Heading title={t('settings.title')} detail={member.email} />
      <Card>
        <Row gap="l">
          <Avatar name={member.name} />
          <Fill>
            <Heading
              kind="name"
              title={member.name}
              detail={`${t(`role.${member.role}`)}\n${institution.name}`}
            />
          </Fill>
        </Row>
      </Card>
      {member.role === 'admin' && <ClinicSettings />}
      <Section title={t('settings.account')}>
        <UnlockSetting />
        <ListCard
          icon={KeyRound}
          title={t('passkeys.title')}
          detail={t('passkeys.detail')}
          onPress={() => navigation.navigate('Passkeys')}
        />
      </Section>
      <Section title={t('settings.rules')}>
        <RuleVersion />
      </Section>
      <SignOut />
    </Screen>
  );
}

function UnlockSetting(): ReactNode {
  const { t } = useTranslation();
  const { session, biometrics } = useApp();
  const { id } = useMember();
  const { enabled } = useLock();
  const method = useFetched(biometrics.method).value;
  const change = useAction((on: boolean) => session.lock.setEnabled(id, on, t('unlock.confirm')));
  const title = method ? t(`unlock.with.${method}`) : t('unlock.title');
  return (
    <ListCard
      icon={method === 'face' ? ScanFace : FingerprintPattern}
      title={title}
      detail={t(method === null ? 'unlock.notSetUp' : 'unlock.detail')}
      end={<Toggle label={title} value={enabled} onChange={change.run} disabled={!method} />}
    >
      <Problem reason={change.problem} />
    </ListCard>
  );
}

function RuleVersion(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const ruleSet = ruleSetOn(useCatalog().ruleSets, useToday());
  const detail = ruleSet
    ? t('settings.inForce', { version: ruleSet.version, day: format.day(ruleSet.effectiveFrom) })
    : t('settings.noRules');
  return (
    <ListCard
      icon={BookCheck}
      tone={ruleSet ? 'success' : 'warning'}
      title={t('settings.ruleVersion')}
      detail={detail}
    />
  );
}

function SignOut(): ReactNode {
  const { t } = useTranslation();
  const count = useUnsentRecords().items.length;
  const signOut = useAction(useApp().session.signOut);
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Problem reason={signOut.problem} />
      <Button
        kind="outlined"
        tone="error"
        icon={LogOut}
        label={t('account.signOut')}
        busy={signOut.busy}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmDialog
          icon={LogOut}
          title={t('settings.signOutQuestion')}
          text={count > 0 ? t('settings.signOutUnsent', { count }) : t('settings.signOutText')}
          confirmLabel={t('settings.signOutConfirm')}
          onConfirm={signOut.run}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
