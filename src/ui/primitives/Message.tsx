import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Icon } from '../theme/icons';
import type { Tone } from '../theme/palettes';
import { space } from '../theme/scales';
import { CentredWords } from './CentredWords';
import { IconTile } from './IconTile';
import { Column } from './layout';

interface Props {
  icon: Icon;
  tone?: Tone;
  title: string;
  text: string;
  /** The next step. */
  children?: ReactNode;
}

/** Stands in the middle of a screen or list that has nothing else to show. */
export function Message({ icon, tone = 'neutral', title, text, children }: Props): ReactNode {
  return (
    <View style={styles.message}>
      <IconTile icon={icon} tone={tone} size="page" />
      <CentredWords title={title} text={text} />
      <Column gap="s">{children}</Column>
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.l,
    paddingHorizontal: space.l,
    paddingVertical: space.xl,
  },
});
