import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, TOUCH } from '../theme/scales';
import { Button } from './Button';
import { Column, Fill } from './layout';
import { Text } from './Text';

interface Props {
  title: string;
  action?: { label: string; onPress: () => void };
  children: ReactNode;
}

export function Section({ title, action, children }: Props): ReactNode {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Fill>
          <Text role="heading" kind="section" tone="accent">
            {title}
          </Text>
        </Fill>
        {action && <Button kind="text" compact {...action} />}
      </View>
      <Column>{children}</Column>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: -space.s },
  header: { flexDirection: 'row', alignItems: 'center', minHeight: TOUCH, marginRight: -space.s },
});
