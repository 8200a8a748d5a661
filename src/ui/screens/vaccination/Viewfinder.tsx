import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useApp } from '../../hooks/useApp';
import { Button } from '../../primitives/Button';
import { Card } from '../../primitives/Card';
import { Message } from '../../primitives/Message';
import { Text } from '../../primitives/Text';
import { Touchable } from '../../primitives/Touchable';
import { CameraOff, Flashlight } from '../../theme/icons';
import { DARK, FIXED } from '../../theme/palettes';
import { LABEL_GROWTH, radius, space, TOUCH } from '../../theme/scales';
import type { CameraTrouble } from '../../views/views';

/** Leaves the first of today's lots in view on a small phone. */
const SHARE_OF_HEIGHT = 0.36;

interface Props {
  /** The camera runs only while the screen is in view. */
  active: boolean;
  onCode: (code: string) => void;
}

export function Viewfinder({ active, onCode }: Props): ReactNode {
  const { t } = useTranslation();
  const { phone, views } = useApp();
  const height = useWindowDimensions().height * SHARE_OF_HEIGHT;
  const [torch, setTorch] = useState(false);
  const [trouble, setTrouble] = useState<CameraTrouble | null>(null);
  const [inSettings, setInSettings] = useState(false);
  const openSettings = useAction(() => {
    setInSettings(true);
    return phone.openSettings();
  });

  // Back from the phone's settings, the camera gets another try.
  useEffect(() => {
    if (!inSettings) return;
    return phone.onForeground((inForeground) => {
      if (!inForeground) return;
      setInSettings(false);
      setTrouble(null);
    });
  }, [phone, inSettings]);

  if (trouble) {
    return (
      <Card style={styles.trouble}>
        <Message
          icon={CameraOff}
          tone="warning"
          title={t(`scan.${trouble}`)}
          text={t(`scan.${trouble}Text`)}
        >
          {trouble === 'denied' ? (
            <Button label={t('scan.openSettings')} onPress={openSettings.run} />
          ) : (
            <Button label={t('common.retry')} onPress={() => setTrouble(null)} />
          )}
        </Message>
      </Card>
    );
  }
  return (
    <View style={[styles.viewfinder, { height }]}>
      {active && <views.Camera torch={torch} onCode={onCode} onTrouble={setTrouble} />}
      <View style={styles.guide}>
        <View style={styles.frame} />
        <Text kind="small" centred maxFontSizeMultiplier={LABEL_GROWTH} style={styles.instruction}>
          {t('scan.point')}
        </Text>
      </View>
      <Touchable
        role="switch"
        aria-label={t('scan.torch')}
        aria-checked={torch}
        onPress={() => setTorch(!torch)}
        style={[styles.torch, torch && styles.torchOn]}
      >
        <Flashlight color={torch ? FIXED.black : FIXED.white} size={22} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  trouble: { padding: 0 },
  viewfinder: {
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: FIXED.viewfinder,
  },
  guide: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.m,
    padding: space.l,
    pointerEvents: 'none',
  },
  frame: {
    flex: 1,
    maxHeight: 200,
    aspectRatio: 1,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: DARK.accent.ink,
    borderRadius: radius.dialog,
  },
  instruction: {
    color: FIXED.white,
    backgroundColor: FIXED.scrim,
    borderRadius: radius.badge,
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
  },
  torch: {
    position: 'absolute',
    top: space.s,
    right: space.s,
    width: TOUCH,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: FIXED.scrim,
  },
  torchOn: { backgroundColor: FIXED.white },
});
