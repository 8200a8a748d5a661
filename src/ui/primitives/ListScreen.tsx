import type { ReactNode } from 'react';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../theme/scales';
import { usePalette } from '../theme/usePalette';
import { Column } from './layout';

interface Props<T> {
  header: ReactNode;
  items: T[];
  renderItem: (item: T, index: number) => ReactNode;
  empty: ReactNode;
  onEndReached: () => void;
  refresh: { refreshing: boolean; onRefresh: () => void };
}

/** A tab whose header scrolls away with its list. */
export function ListScreen<T extends { id: string }>(props: Props<T>): ReactNode {
  const { accent, card } = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <FlatList
        data={props.items}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <Animated.View entering={FadeIn}>{props.renderItem(item, index)}</Animated.View>
        )}
        ListHeaderComponent={<Column gap="l">{props.header}</Column>}
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={<View>{props.empty}</View>}
        onEndReached={props.onEndReached}
        onEndReachedThreshold={0.5}
        refreshControl={
          <RefreshControl
            {...props.refresh}
            tintColor={accent.ink}
            colors={[accent.ink]}
            progressBackgroundColor={card}
          />
        }
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { marginBottom: space.xs },
  content: { gap: space.m, padding: space.gutter, paddingTop: space.l },
});
