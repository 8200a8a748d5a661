import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DOSE_FIELDS } from '../../../domain/record';
import { isKeepable, type RefusalDetails } from '../../../domain/refusal';
import type { UnsentRecord } from '../../../domain/unsentRecord';
import { DoseFacts } from '../../components/DoseFacts';
import { Findings } from '../../components/Findings';
import { NotLoaded } from '../../components/NotLoaded';
import { Problem } from '../../components/Problem';
import { ReasonSheet } from '../../components/ReasonSheet';
import { useAction } from '../../hooks/useAction';
import { useClinic } from '../../hooks/useClinic';
import { useFormat } from '../../hooks/useFormat';
import { useConsent } from '../../hooks/usePatient';
import { useUnsentRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { useNavigation } from '../../navigation/useNavigation';
import { Banner } from '../../primitives/Banner';
import { Button } from '../../primitives/Button';
import { ConfirmDialog } from '../../primitives/ConfirmDialog';
import { Heading } from '../../primitives/Heading';
import { Screen } from '../../primitives/Screen';
import { Trash } from '../../theme/icons';
import { DosePair } from './DosePair';

interface Props {
  record: UnsentRecord;
  refusal: RefusalDetails;
}

export function ConflictScreen({ route }: ScreenProps<'Conflict'>): ReactNode {
  const record = useUnsentRecords().items.find(({ id }) => id === route.params.recordId);
  if (!record) return null;
  return record.refusal ? <Conflict record={record} refusal={record.refusal} /> : <NotLoaded />;
}

function Conflict({ record, refusal }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const consent = useConsent(record.patientId);
  const { reason, existing, findings = [] } = refusal;
  return (
    <Screen footer={<Choices record={record} refusal={refusal} />}>
      <Heading
        kind="heading"
        title={format.subject(consent, record.id)}
        detail={consent ? format.born(consent) : undefined}
      />
      <Banner
        tone="warning"
        title={t(`refusal.${reason}`)}
        text={t(isKeepable(reason) ? 'conflict.choose' : 'conflict.cannotKeep')}
      />
      <Findings findings={findings.filter(({ kind }) => kind !== 'same-day')} />
      {existing && consent ? (
        <DosePair unsent={record} existing={existing} />
      ) : (
        <DoseFacts dose={record} fields={DOSE_FIELDS} />
      )}
    </Screen>
  );
}

function Choices({ record, refusal }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { unsentRecords } = useClinic();
  const [open, setOpen] = useState<'keep' | 'discard' | null>(null);
  const leave = (): void => navigation.goBack();
  const retry = useAction(() => unsentRecords.resend(record, null).then(leave));
  const discard = useAction(async () => {
    await unsentRecords.discard(record.id);
    // The screens below may show the record that is now gone.
    navigation.popToTop();
  });
  return (
    <>
      <Problem reason={retry.problem ?? discard.problem} />
      {isKeepable(refusal.reason) ? (
        <Button label={t('conflict.keep')} onPress={() => setOpen('keep')} />
      ) : (
        <Button label={t('common.retry')} onPress={retry.run} />
      )}
      <Button
        kind="outlined"
        tone="error"
        label={t('conflict.discard')}
        onPress={() => setOpen('discard')}
      />
      {open === 'keep' && (
        <ReasonSheet
          title={t('conflict.keepQuestion')}
          text={t('conflict.keepText')}
          confirmLabel={t('conflict.keepConfirm')}
          onConfirm={(reason) => unsentRecords.resend(record, reason).then(leave)}
          onClose={() => setOpen(null)}
        />
      )}
      {open === 'discard' && (
        <ConfirmDialog
          icon={Trash}
          title={t('conflict.discardQuestion')}
          text={t('conflict.discardText')}
          confirmLabel={t('common.discard')}
          onConfirm={discard.run}
          onClose={() => setOpen(null)}
        />
      )}
    </>
  );
}
