import type { ReactNode } from 'react';
import { Fill, Row } from './layout';
import { Text } from './Text';

interface Props {
  title: string;
  detail?: string;
  kind?: 'title' | 'heading' | 'name';
  /** Actions or a badge, at the right. */
  children?: ReactNode;
}

export function Heading({ title, detail, kind = 'title', children }: Props): ReactNode {
  return (
    <Row gap="s">
      <Fill>
        <Text role="heading" kind={kind}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text kind="small" tone="neutral">
            {detail}
          </Text>
        )}
      </Fill>
      {children}
    </Row>
  );
}
