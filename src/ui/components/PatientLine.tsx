import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Consent } from '../../domain/consent';
import { useFormat } from '../hooks/useFormat';
import { useChart } from '../hooks/usePatient';
import { Badge } from '../primitives/Badge';
import { Heading } from '../primitives/Heading';

/** Who is being vaccinated, with their allergies, over each step of a vaccination. */
export function PatientLine({ consent }: { consent: Consent }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const patient = useChart(consent.patientId)?.patient;
  const allergies = patient?.allergies ?? [];
  return (
    <Heading
      kind="name"
      title={format.name(patient ?? consent)}
      detail={format.born(patient ?? consent)}
    >
      {allergies.length > 0 && (
        <View style={styles.allergies}>
          <Badge tone="warning" label={t('patient.allergies', { list: format.list(allergies) })} />
        </View>
      )}
    </Heading>
  );
}

const styles = StyleSheet.create({ allergies: { maxWidth: '45%' } });
