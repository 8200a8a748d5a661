import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import type { Tone } from '../theme/palettes';
import { TEXT_GROWTH, typeScale } from '../theme/scales';
import { usePalette } from '../theme/usePalette';

interface Props extends TextProps {
  kind?: keyof typeof typeScale;
  tone?: Tone;
  centred?: boolean;
}

export function Text({ kind = 'body', tone, centred, style, ...props }: Props): ReactNode {
  const palette = usePalette();
  const color = tone ? palette[tone].ink : palette.text;
  const textAlign = centred ? 'center' : undefined;
  return (
    <NativeText
      maxFontSizeMultiplier={TEXT_GROWTH}
      {...props}
      style={[typeScale[kind], { color, textAlign }, style]}
    />
  );
}
