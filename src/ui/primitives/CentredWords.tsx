import type { ReactNode } from 'react';
import { Column } from './layout';
import { Text } from './Text';

/** A title over its text, as dialogs and messages have them. */
export function CentredWords({ title, text }: { title: string; text: string }): ReactNode {
  return (
    <Column gap="s">
      <Text role="heading" kind="name" centred>
        {title}
      </Text>
      <Text tone="neutral" centred>
        {text}
      </Text>
    </Column>
  );
}
