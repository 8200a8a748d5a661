import type { ReactNode } from 'react';
import type { Icon } from '../theme/icons';
import type { Tone } from '../theme/palettes';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface Props {
  icon: Icon;
  label: string;
  onPress: () => void;
  tone?: Tone;
  bare?: boolean;
}

export function IconButton({ icon, label, onPress, tone = 'neutral', bare }: Props): ReactNode {
  return (
    <Touchable aria-label={label} onPress={() => onPress()}>
      <IconTile icon={icon} tone={tone} size="button" bare={bare} />
    </Touchable>
  );
}
