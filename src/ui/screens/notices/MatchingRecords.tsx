import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { FOLLOW_UP_STATUSES, type FollowUp, type FollowUpStatus } from '../../../domain/notice';
import type { Identity } from '../../../domain/patient';
import { NotLoaded } from '../../components/NotLoaded';
import { Problem } from '../../components/Problem';
import { useAction } from '../../hooks/useAction';
import { useClinic } from '../../hooks/useClinic';
import { useFormat } from '../../hooks/useFormat';
import type { FollowUps } from '../../hooks/useNotices';
import { useConsents } from '../../hooks/usePatient';
import { useNavigation } from '../../navigation/useNavigation';
import { Badge } from '../../primitives/Badge';
import { Button } from '../../primitives/Button';
import { ChoiceSheet } from '../../primitives/ChoiceSheet';
import { Row } from '../../primitives/layout';
import { RuledCard, RuledRow } from '../../primitives/RuledCard';
import { Section } from '../../primitives/Section';
import { Text } from '../../primitives/Text';
import { dotted } from '../../text/format';
import type { Tone } from '../../theme/palettes';
import { radius } from '../../theme/scales';

const TONES: Record<FollowUpStatus, Tone> = {
  to_contact: 'warning',
  contacted: 'info',
  resolved: 'success',
};

export function MatchingRecords({ followUps }: { followUps: FollowUps }): ReactNode {
  const { t } = useTranslation();
  const { value, counts } = followUps;
  const consents = useConsents(value?.map(({ patientId }) => patientId) ?? []);
  if (!value) return <NotLoaded problem={followUps.problem} />;
  return (
    <Section title={t('followUp.title')}>
      {counts && counts.total > 0 && (
        <Progress done={counts.total - counts.toContact} total={counts.total} />
      )}
      <RuledCard>
        {value.map((followUp) => (
          <FollowUpRow
            key={followUp.id}
            followUp={followUp}
            identity={consents[followUp.patientId]}
          />
        ))}
        {value.length === 0 && (
          <RuledRow title={t('followUp.none')} detail={t('followUp.noneText')} />
        )}
      </RuledCard>
      {followUps.hasMore && (
        <Button kind="outlined" label={t('common.showMore')} onPress={followUps.showMore} />
      )}
    </Section>
  );
}

function Progress({ done, total }: { done: number; total: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row>
      <View aria-hidden style={styles.track}>
        <ProgressBar progress={done / total} style={styles.bar} />
      </View>
      <Text kind="small" tone="neutral">
        {t('followUp.progress', { done, total })}
      </Text>
    </Row>
  );
}

function FollowUpRow({
  followUp,
  identity,
}: {
  followUp: FollowUp;
  identity?: Identity | null;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { database } = useClinic();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const { recordId, status } = followUp;
  const setStatus = useAction((to: FollowUpStatus) => database.setFollowUpStatus(followUp.id, to));
  const title = format.subject(identity, recordId);
  const dose = t('record.lotAndDay', { lot: followUp.lot, day: format.day(followUp.date) });
  const notes = dotted(
    identity === null && t('followUp.unseen'),
    followUp.toldAt !== null && t('followUp.told'),
  );

  function openRecord(): void {
    setOpen(false);
    navigation.navigate('Record', { recordId });
  }

  return (
    <>
      <RuledRow
        title={title}
        detail={notes ? `${dose}\n${notes}` : dose}
        end={<Badge tone={TONES[status]} label={t(`followUp.status.${status}`)} />}
        onPress={() => setOpen(true)}
      />
      <Problem reason={setStatus.problem} />
      {open && (
        <ChoiceSheet
          title={title}
          options={FOLLOW_UP_STATUSES}
          labelOf={(option) => t(`followUp.status.${option}`)}
          value={status}
          onChange={setStatus.run}
          onClose={() => setOpen(false)}
        >
          <Button kind="outlined" label={t('followUp.openRecord')} onPress={openRecord} />
        </ChoiceSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, height: 6 },
  bar: { height: 6, borderRadius: radius.round },
});
