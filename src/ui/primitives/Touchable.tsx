import { useState, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Dims and shrinks under the finger. Reanimated leaves the motion out when the phone asks. */
export function Touchable({ style, role = 'button', ...props }: Props): ReactNode {
  const [pressed, setPressed] = useState(false);
  const feedback = useAnimatedStyle(() => ({
    opacity: pressed ? 0.8 : 1,
    transform: [{ scale: withTiming(pressed ? 0.97 : 1, { duration: 120 }) }],
  }));
  return (
    <AnimatedPressable
      {...props}
      role={role}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      style={[style, feedback]}
    />
  );
}
