import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DOSE_FIELDS, type Revision, type VaccinationRecord } from '../../../domain/record';
import { useFormat } from '../../hooks/useFormat';
import { useRevisions } from '../../hooks/useRecords';
import { RuledCard, RuledRow } from '../../primitives/RuledCard';
import { Section } from '../../primitives/Section';
import { dotted } from '../../text/format';

/** Who changed what, when and why, newest first. */
export function Revisions({ record }: { record: VaccinationRecord }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const revisions = useRevisions(record);
  const uploader =
    record.uploadedBy !== record.createdBy &&
    t('record.uploadedBy', { name: format.staff(record.uploadedBy) });
  return (
    <Section title={t('record.changes')}>
      <RuledCard>
        {revisions.map((revision) => (
          <RevisionRow key={revision.id} revision={revision} />
        ))}
        <RuledRow
          title={t('record.by.save', { name: format.staff(record.createdBy) })}
          detail={dotted(format.moment(record.createdAt), uploader)}
        />
      </RuledCard>
    </Section>
  );
}

function RevisionRow({ revision }: { revision: Revision }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const before = format.dose(revision.before);
  const after = format.dose(revision.after);
  const changes = DOSE_FIELDS.filter((field) => field in revision.after).map((field) =>
    t('record.change', { field: t(`field.${field}`), before: before[field], after: after[field] }),
  );
  const lines = [
    format.moment(revision.at),
    ...changes,
    t('record.reason', { reason: revision.reason }),
  ];
  return (
    <RuledRow
      title={t(`record.by.${revision.kind}`, { name: format.staff(revision.staffId) })}
      detail={lines.join('\n')}
    />
  );
}
