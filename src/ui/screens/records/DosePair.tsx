import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sourceFor, type HistoryEntry } from '../../../domain/history';
import type { UnsentRecord } from '../../../domain/unsentRecord';
import { useMember } from '../../hooks/useClinic';
import { useFormat } from '../../hooks/useFormat';
import { useLatestDoses } from '../../hooks/useRecords';
import { Card } from '../../primitives/Card';
import { Pair } from '../../primitives/layout';
import { Text } from '../../primitives/Text';
import type { Tone } from '../../theme/palettes';
import { space } from '../../theme/scales';

/** The dose on this phone beside the one that the history already holds. */
export function DosePair({
  unsent,
  existing,
}: {
  unsent: UnsentRecord;
  existing: HistoryEntry;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const source = sourceFor(existing, useMember().institutionId);
  const ourRecord = useLatestDoses().find(({ id }) => id === existing.id);
  const by = ourRecord ? format.staff(ourRecord.staffId) : t(`history.source.${source}`);
  return (
    <Pair>
      <DoseCard
        title={t('conflict.onPhone')}
        tone="warning"
        dose={unsent}
        by={format.staff(unsent.staffId)}
      />
      <DoseCard title={t('conflict.recorded')} tone="accent" dose={existing} by={by} />
    </Pair>
  );
}

interface CardProps {
  title: string;
  tone: Tone;
  dose: Pick<HistoryEntry, 'productId' | 'lot' | 'date'>;
  by: string;
}

function DoseCard({ title, tone, dose, by }: CardProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const facts = [
    [t('field.date'), format.day(dose.date)],
    [t('field.lot'), dose.lot ?? t('conflict.noLot')],
    [t('conflict.from'), by],
    [t('field.productId'), format.product(dose.productId)],
  ];
  return (
    <Card style={styles.card}>
      <Text role="heading" kind="section" tone={tone}>
        {title}
      </Text>
      {facts.map(([label, value]) => (
        <View key={label} accessible>
          <Text kind="small" tone="neutral">
            {label}
          </Text>
          <Text kind="strong">{value}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: space.m, padding: 14 },
});
