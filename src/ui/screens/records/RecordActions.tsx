import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { editBar, type VaccinationRecord } from '../../../domain/record';
import { ReasonSheet } from '../../components/ReasonSheet';
import { useApp } from '../../hooks/useApp';
import { useMember, useNow } from '../../hooks/useClinic';
import { useNavigation } from '../../navigation/useNavigation';
import { Button } from '../../primitives/Button';
import { Fill, Row } from '../../primitives/layout';
import { Text } from '../../primitives/Text';
import { Ban, Pencil } from '../../theme/icons';

export function RecordActions({ record }: { record: VaccinationRecord }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { server } = useApp();
  const bar = editBar(record, useMember(), useNow());
  const [voiding, setVoiding] = useState(false);
  if (bar) {
    return (
      <Text kind="small" tone="neutral" centred>
        {t(`refusal.${bar}`)}
      </Text>
    );
  }
  return (
    <Row>
      <Fill>
        <Button
          kind="outlined"
          tone="error"
          icon={Ban}
          label={t('record.void')}
          onPress={() => setVoiding(true)}
        />
      </Fill>
      <Fill>
        <Button
          kind="outlined"
          icon={Pencil}
          label={t('record.edit')}
          onPress={() => navigation.navigate('EditRecord', { record })}
        />
      </Fill>
      {voiding && (
        <ReasonSheet
          tone="error"
          title={t('record.voidQuestion')}
          text={t('record.voidText')}
          confirmLabel={t('record.voidConfirm')}
          onConfirm={(reason) => server.call('voidRecord', { id: record.id, reason })}
          onClose={() => setVoiding(false)}
        />
      )}
    </Row>
  );
}
