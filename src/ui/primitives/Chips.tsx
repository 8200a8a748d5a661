import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { radius, space, TOUCH } from '../theme/scales';
import { useLargeText } from '../theme/useLargeText';
import { usePalette } from '../theme/usePalette';
import { Labelled } from './Labelled';
import { Wrap } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<T extends string> {
  label: string;
  options: readonly T[];
  labelOf: (option: T) => string;
  value: T | undefined;
  onChange: (option: T) => void;
}

function Chips<T extends string>(props: Props<T> & { style?: ViewStyle }): ReactNode {
  const { options, labelOf, value, onChange } = props;
  const { accent, rule } = usePalette();
  const chosenColors = { backgroundColor: accent.fill, borderColor: accent.ink };
  return options.map((option) => (
    <Touchable
      key={option}
      role="radio"
      aria-checked={option === value}
      onPress={() => onChange(option)}
      style={[styles.chip, props.style, option === value ? chosenColors : { borderColor: rule }]}
    >
      <Text kind="label" tone={option === value ? 'accent' : 'neutral'}>
        {labelOf(option)}
      </Text>
    </Touchable>
  ));
}

/** One of a few values, in a form. */
export function ChoiceChips<T extends string>(props: Props<T>): ReactNode {
  const width = useLargeText() ? styles.whole : styles.half;
  return (
    <Labelled label={props.label}>
      <View role="radiogroup" aria-label={props.label}>
        <Wrap>
          <Chips {...props} style={width} />
        </Wrap>
      </View>
    </Labelled>
  );
}

/** A row over a list, which scrolls to the screen's edges. */
export function FilterChips<T extends string>(props: Props<T>): ReactNode {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={props.label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.filters}
      contentContainerStyle={styles.filterRow}
    >
      <Chips {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: TOUCH,
    minWidth: TOUCH,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radius.sheet,
  },
  half: { flexBasis: '40%', flexGrow: 1, maxWidth: '50%', borderRadius: radius.control },
  whole: { flexBasis: '100%', borderRadius: radius.control },
  filters: { marginHorizontal: -space.gutter },
  filterRow: { gap: space.s, paddingHorizontal: space.gutter },
});
