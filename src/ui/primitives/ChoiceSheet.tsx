import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Check } from '../theme/icons';
import { space } from '../theme/scales';
import { usePalette } from '../theme/usePalette';
import { Fill } from './layout';
import { RuledCard } from './RuledCard';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Choice<T extends string> {
  options: readonly T[];
  labelOf: (option: T) => string;
  value: T;
  onChange: (option: T) => void;
}

export function ChoiceSheet<T extends string>(
  props: Choice<T> & { title: string; onClose: () => void; children?: ReactNode },
): ReactNode {
  const { accent } = usePalette();
  function choose(option: T): void {
    props.onClose();
    props.onChange(option);
  }
  return (
    <Sheet title={props.title} onClose={props.onClose}>
      <RuledCard>
        {props.options.map((option) => (
          <Touchable
            key={option}
            role="radio"
            aria-checked={option === props.value}
            onPress={() => choose(option)}
            style={styles.option}
          >
            <Fill>
              <Text kind="strong">{props.labelOf(option)}</Text>
            </Fill>
            {option === props.value && <Check color={accent.ink} size={20} />}
          </Touchable>
        ))}
      </RuledCard>
      {props.children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.l },
});
