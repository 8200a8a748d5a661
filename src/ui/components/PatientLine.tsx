import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Consent } from '../../domain/consent';
import { useFormat } from '../hooks/useFormat';
import { useChart } from '../hooks/usePatient';
import { Badge } from '../primitives/Badge';
import { Heading } from '../primitives/Heading';
import { Column, Wrap } from '../primitives/layout';
import { useLargeText } from '../theme/useLargeText';

/** Who is being vaccinated, with their allergies, over each step of a vaccination. */
export function PatientLine({ consent }: { consent: Consent }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const patient = useChart(consent.patientId)?.patient;
  const allergies = patient?.allergies ?? [];
  const stacked = useLargeText();
  const badge = allergies.length > 0 && (
    <Badge tone="warning" label={t('patient.allergies', { list: format.list(allergies) })} />
  );
  return (
    <Column gap="xs">
      <Heading
        kind="name"
        title={format.name(patient ?? consent)}
        detail={format.born(patient ?? consent)}
      >
        {badge && !stacked && <View style={styles.allergies}>{badge}</View>}
      </Heading>
      {badge && stacked && <Wrap>{badge}</Wrap>}
    </Column>
  );
}

const styles = StyleSheet.create({ allergies: { maxWidth: '45%' } });
