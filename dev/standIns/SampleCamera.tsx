import type { ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../src/ui/hooks/useClinic';
import { Text } from '../../src/ui/primitives/Text';
import { Touchable } from '../../src/ui/primitives/Touchable';
import { DARK } from '../../src/ui/theme/palettes';
import { radius, space } from '../../src/ui/theme/scales';
import type { CameraProps } from '../../src/ui/views/views';
import { samplePacks } from '../samplePacks';

/** Stands in for the camera: a tap holds a sample pack in front of it. */
export function SampleCamera({ onCode, onTrouble }: CameraProps): ReactNode {
  const packs = Object.entries(samplePacks(useToday()));
  const { showBoundary } = useErrorBoundary();
  return (
    <View style={styles.view}>
      <View style={styles.packs}>
        {packs.map(([name, code]) => (
          <Sample key={name} name={name} onPress={() => onCode(code)} />
        ))}
        <Sample name="No camera" onPress={() => onTrouble('denied')} />
        <Sample name="Broken" onPress={() => onTrouble('broken')} />
        <Sample name="Crash" onPress={() => showBoundary(new Error('A sample crash'))} />
      </View>
    </View>
  );
}

function Sample({ name, onPress }: { name: string; onPress: () => void }): ReactNode {
  return (
    <Touchable aria-label={`Sample: ${name}`} onPress={onPress} style={styles.sample}>
      <Text kind="badge" allowFontScaling={false} style={styles.name}>
        {name}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  view: {
    position: 'absolute',
    top: 16,
    right: 0,
    bottom: 54,
    left: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  packs: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, width: 144 },
  sample: {
    width: 70,
    height: 25,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.badge,
    backgroundColor: DARK.accent.fill,
  },
  name: { color: DARK.accent.ink },
});
