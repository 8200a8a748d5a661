import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DOSE_FIELDS, recordReference, type VaccinationRecord } from '../../../domain/record';
import { isUnsent, type SavedRecord } from '../../../domain/unsentRecord';
import { DoseFacts } from '../../components/DoseFacts';
import { Findings } from '../../components/Findings';
import { NotLoaded } from '../../components/NotLoaded';
import { TransferCard } from '../../components/TransferCard';
import { useFormat } from '../../hooks/useFormat';
import { useConsent } from '../../hooks/usePatient';
import { useRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { Banner } from '../../primitives/Banner';
import { Heading } from '../../primitives/Heading';
import { FactRow, RuledCard, RuledRow } from '../../primitives/RuledCard';
import { Screen } from '../../primitives/Screen';
import { Section } from '../../primitives/Section';
import { useUnseenCause } from '../../hooks/useCheckins';
import { Ban } from '../../theme/icons';
import { RecordActions } from './RecordActions';
import { Revisions } from './Revisions';

export function RecordScreen({ route }: ScreenProps<'Record'>): ReactNode {
  const { value: record, problem } = useRecord(route.params.recordId);
  return record ? <RecordDetail record={record} /> : <NotLoaded problem={problem} />;
}

function RecordDetail({ record }: { record: SavedRecord }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const consent = useConsent(record.patientId);
  const stored = isUnsent(record) ? undefined : record;
  const cause = useUnseenCause(stored && !stored.kept ? stored.createdAt : Date.parse(record.date));
  const unseen = consent === null ? t(`access.${cause}`) : undefined;
  return (
    <Screen footer={stored?.status === 'active' && <RecordActions record={stored} />}>
      <Heading
        kind="heading"
        title={format.subject(consent, record.id)}
        detail={consent ? format.born(consent) : unseen}
      />
      {stored?.voidReason && (
        <Banner tone="neutral" icon={Ban} title={t('record.voided')} text={stored.voidReason} />
      )}
      {stored?.kept && (
        <Banner
          tone="warning"
          title={t('record.kept')}
          text={`${t(`refusal.${stored.kept.despite}`)}\n${t('record.reason', { reason: stored.kept.reason })}`}
        />
      )}
      <TransferCard record={record} />
      <DoseFacts dose={record} fields={DOSE_FIELDS}>
        <FactRow label={t('record.reference')} value={recordReference(record.id)} />
      </DoseFacts>
      {stored && <RuleCheck record={stored} seen={Boolean(consent)} />}
      {stored && <Revisions record={stored} />}
    </Screen>
  );
}

function RuleCheck({ record, seen }: { record: VaccinationRecord; seen: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('record.ruleCheck')}>
      <Findings findings={record.findings} titlesOnly={!seen} />
      <RuledCard>
        {record.findings.length === 0 && (
          <FactRow label={t('record.findings')} value={t('record.noFindings')} />
        )}
        {record.overrideReason && (
          <RuledRow title={t('dose.overrideReason')} detail={record.overrideReason} />
        )}
        <FactRow label={t('settings.ruleVersion')} value={record.ruleVersion} />
      </RuledCard>
    </Section>
  );
}
