import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChevronRight, type Icon } from '../theme/icons';
import type { Tone } from '../theme/palettes';
import { space } from '../theme/scales';
import { useLargeText } from '../theme/useLargeText';
import { usePalette } from '../theme/usePalette';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Fill, Row, Wrap } from './layout';
import { Text } from './Text';

interface Props {
  icon: Icon;
  tone?: Tone;
  title: string;
  detail?: string;
  /** Badges under the detail. */
  marks?: ReactNode;
  /** At the right. A card that can be tapped has a chevron there by default. */
  end?: ReactNode;
  tinted?: boolean;
  onPress?: () => void;
  children?: ReactNode;
}

export function ListCard(props: Props): ReactNode {
  const { icon, tone = 'accent', title, detail, marks, end, onPress } = props;
  const { faintText } = usePalette();
  const largeText = useLargeText();
  return (
    <Card onPress={onPress} tone={props.tinted ? tone : undefined} style={styles.card}>
      <Row>
        {!largeText && <IconTile icon={icon} tone={tone} />}
        <Fill>
          <Text kind="row">{title}</Text>
          {detail !== undefined && (
            <Text kind="small" tone="neutral">
              {detail}
            </Text>
          )}
          {marks ? (
            <View style={styles.marks}>
              <Wrap>{marks}</Wrap>
            </View>
          ) : null}
        </Fill>
        {end ?? (onPress && <ChevronRight color={faintText} size={20} />)}
      </Row>
      {props.children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 14, gap: space.m },
  marks: { marginTop: space.s },
});
