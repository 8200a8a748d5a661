import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ehrSettingsSchema, type EhrSettings } from '../../../domain/ehr';
import { FormField, SecretField } from '../../components/FormField';
import { Problem } from '../../components/Problem';
import { SaveFooter } from '../../components/SaveFooter';
import { useAction } from '../../hooks/useAction';
import { useApp } from '../../hooks/useApp';
import { useClinic, useInstitution } from '../../hooks/useClinic';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../primitives/Button';
import { ConfirmDialog } from '../../primitives/ConfirmDialog';
import { ListCard } from '../../primitives/ListCard';
import { Screen } from '../../primitives/Screen';
import { Toggle } from '../../primitives/Toggle';
import { Hospital, Send } from '../../theme/icons';

export function EhrLinkScreen({ navigation }: ScreenProps<'EhrLink'>): ReactNode {
  const { t } = useTranslation();
  const { server } = useApp();
  const { ehrEndpoint, ehrKeyRef } = useInstitution();
  const [asking, setAsking] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(ehrSettingsSchema),
    defaultValues: { endpoint: ehrEndpoint ?? '', keyRef: ehrKeyRef ?? '', key: '' },
  });
  const guard = useLeaveGuard(formState.isDirty);

  async function store(settings: EhrSettings | null): Promise<void> {
    await server.call('saveEhrSettings', settings);
    guard.release();
    navigation.goBack();
  }
  const save = useAction(handleSubmit(store));
  const unlink = useAction(() => store(null));

  return (
    <Screen footer={<SaveFooter action={save} />}>
      <FormField
        control={control}
        name="endpoint"
        label={t('ehrLink.endpoint')}
        hint={t('ehrLink.endpointHint')}
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormField
        control={control}
        name="keyRef"
        label={t('ehrLink.keyRef')}
        hint={t('ehrLink.keyRefHint')}
        autoCapitalize="none"
      />
      <SecretField
        control={control}
        name="key"
        label={t('ehrLink.key')}
        hint={t(ehrKeyRef ? 'ehrLink.keyStored' : 'ehrLink.keyHint')}
        autoComplete="off"
      />
      {ehrEndpoint !== null && (
        <>
          <AutoSend />
          <Problem reason={unlink.problem} />
          <Button
            kind="text"
            tone="error"
            label={t('ehrLink.unlink')}
            busy={unlink.busy}
            onPress={() => setAsking(true)}
          />
        </>
      )}
      {asking && (
        <ConfirmDialog
          icon={Hospital}
          title={t('ehrLink.unlinkQuestion')}
          text={t('ehrLink.unlinkText')}
          confirmLabel={t('common.remove')}
          onConfirm={unlink.run}
          onClose={() => setAsking(false)}
        />
      )}
      {guard.dialog}
    </Screen>
  );
}

function AutoSend(): ReactNode {
  const { t } = useTranslation();
  const { database } = useClinic();
  const institution = useInstitution();
  const change = useAction((ehrAutoSend: boolean) => database.updateInstitution({ ehrAutoSend }));
  return (
    <ListCard
      icon={Send}
      title={t('ehrLink.auto')}
      detail={t('ehrLink.autoText')}
      end={
        <Toggle label={t('ehrLink.auto')} value={institution.ehrAutoSend} onChange={change.run} />
      }
    >
      <Problem reason={change.problem} />
    </ListCard>
  );
}
