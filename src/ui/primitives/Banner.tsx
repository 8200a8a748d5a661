import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import {
  ChevronRight,
  CircleCheck,
  Info,
  OctagonX,
  TriangleAlert,
  type Icon,
} from '../theme/icons';
import type { Tone } from '../theme/palettes';
import { radius, space, TOUCH } from '../theme/scales';
import { usePalette } from '../theme/usePalette';
import { Card } from './Card';
import { Text } from './Text';

const ICONS: Partial<Record<Tone, Icon>> = {
  success: CircleCheck,
  warning: TriangleAlert,
  error: OctagonX,
};

interface Props {
  tone: Tone;
  title: string;
  text?: string;
  icon?: Icon;
  onPress?: () => void;
}

export function Banner({ tone, title, text, icon, onPress }: Props): ReactNode {
  const { ink } = usePalette()[tone];
  const Icon = icon ?? ICONS[tone] ?? Info;
  const alarming = !onPress && (tone === 'error' || tone === 'warning');
  useAnnouncement(alarming ? title : undefined);
  return (
    <Card tone={tone} onPress={onPress} style={styles.banner}>
      <Icon color={ink} size={22} />
      <View
        accessible={!onPress}
        role={alarming ? 'alert' : undefined}
        aria-live="polite"
        style={styles.words}
      >
        <Text kind="strong" tone={tone}>
          {title}
        </Text>
        {text ? <Text>{text}</Text> : null}
      </View>
      {onPress && <ChevronRight color={ink} size={22} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: space.m,
    minHeight: TOUCH,
    padding: space.m,
    borderRadius: radius.control,
  },
  words: { flex: 1 },
});
