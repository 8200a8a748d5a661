import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MINUTE_MS } from '../../../domain/day';
import type { TodayRow } from '../../../domain/todayList';
import { useWaiting } from '../../hooks/useCheckins';
import { useNow } from '../../hooks/useClinic';
import { useFormat } from '../../hooks/useFormat';
import { Badge } from '../../primitives/Badge';
import { Button } from '../../primitives/Button';
import { Heading } from '../../primitives/Heading';
import { Fill, Row } from '../../primitives/layout';
import { Text } from '../../primitives/Text';
import { dotted } from '../../text/format';
import { LABEL_GROWTH, radius, space } from '../../theme/scales';
import { usePalette } from '../../theme/usePalette';

export function LongestWait({ onOpen }: { onOpen: (row: TodayRow) => void }): ReactNode {
  const { t } = useTranslation();
  const { accent, card } = usePalette();
  const format = useFormat();
  const now = useNow();
  const { waiting, mayBeMore } = useWaiting();
  const [first] = waiting;
  if (!first?.identity) return null;

  const minutes = Math.max(0, Math.floor((now - first.at) / MINUTE_MS));
  const arrival = t('today.checkedIn', { time: format.time(first.at) });
  return (
    <LinearGradient
      colors={[accent.fill, accent.clear]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.hero, { borderColor: accent.ink, backgroundColor: card }]}
    >
      <Row>
        <Fill>
          <Text kind="section" tone="accent">
            {t('today.waitingLongest')}
          </Text>
        </Fill>
        <Badge
          tone="accent"
          label={t(mayBeMore ? 'today.waitingOrMore' : 'today.waiting', { number: waiting.length })}
        />
      </Row>
      <Heading
        kind="heading"
        title={format.name(first.identity)}
        detail={dotted(format.age(first.identity.birthDate), arrival)}
      >
        <Text kind="figure" tone="accent" maxFontSizeMultiplier={LABEL_GROWTH}>
          {minutes}
          <Text kind="strong" tone="accent" style={styles.unit}>
            {t('today.minutes')}
          </Text>
        </Text>
      </Heading>
      <Button label={t('today.openPatient')} onPress={() => onOpen(first)} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: { gap: space.m, padding: space.l, borderWidth: 1, borderRadius: radius.card },
  unit: { lineHeight: undefined },
});
