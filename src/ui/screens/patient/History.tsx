import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Checkin } from '../../../domain/checkin';
import { sourceFor, type HistoryEntry } from '../../../domain/history';
import { ReasonSheet } from '../../components/ReasonSheet';
import { useApp } from '../../hooks/useApp';
import { useMember } from '../../hooks/useClinic';
import { useFormat } from '../../hooks/useFormat';
import type { Chart } from '../../hooks/usePatient';
import { useUnsentRecords } from '../../hooks/useRecords';
import { useNavigation } from '../../navigation/useNavigation';
import { RuledCard, RuledRow } from '../../primitives/RuledCard';
import { Section } from '../../primitives/Section';
import { dotted } from '../../text/format';

export function History({ chart, checkin }: { chart: Chart; checkin: Checkin }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const newestFirst = [...chart.history].sort(
    (a, b) => b.date.localeCompare(a.date) || a.productId.localeCompare(b.productId),
  );
  const add = {
    label: t('earlier.add'),
    onPress: () => navigation.navigate('EarlierDose', { checkin }),
  };
  return (
    <Section title={t('history.title')} action={add}>
      <RuledCard>
        {newestFirst.map((entry) => (
          <HistoryRow key={entry.id} entry={entry} checkin={checkin} />
        ))}
        {newestFirst.length === 0 && (
          <RuledRow title={t('history.none')} detail={t('history.noneText')} />
        )}
      </RuledCard>
    </Section>
  );
}

function HistoryRow({ entry, checkin }: { entry: HistoryEntry; checkin: Checkin }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { server } = useApp();
  const format = useFormat();
  const member = useMember();
  const isUnsent = useUnsentRecords().items.some(({ id }) => id === entry.id);
  const [settingAside, setSettingAside] = useState(false);
  const source = sourceFor(entry, member.institutionId);
  const product = format.product(entry.productId);

  function actionOf(): (() => void) | undefined {
    if (source === 'ours') return () => navigation.navigate('Record', { recordId: entry.id });
    if (source === 'patient' && !entry.setAside) return () => setSettingAside(true);
    if (source !== 'handbook' || entry.authorUid !== member.id) return undefined;
    return () => navigation.navigate('EarlierDose', { checkin, entryId: entry.id });
  }

  return (
    <>
      <RuledRow
        title={
          entry.doseNumber ? t('dose.ofProduct', { product, number: entry.doseNumber }) : product
        }
        detail={dotted(
          format.day(entry.date),
          t(`history.source.${source}`),
          isUnsent && t('sync.pending'),
          entry.setAside && t('history.wasSetAside', { reason: entry.setAside.reason }),
        )}
        struckOut={entry.setAside !== null}
        onPress={actionOf()}
      />
      {settingAside && (
        <ReasonSheet
          title={t('history.setAsideQuestion')}
          text={t('history.setAsideText', { product, day: format.day(entry.date) })}
          confirmLabel={t('history.setAside')}
          onConfirm={(reason) =>
            server.call('setAsideDose', { patientId: checkin.patientId, entryId: entry.id, reason })
          }
          onClose={() => setSettingAside(false)}
        />
      )}
    </>
  );
}
