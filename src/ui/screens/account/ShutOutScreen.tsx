import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Message } from '../../primitives/Message';
import { Screen } from '../../primitives/Screen';
import { UserX } from '../../theme/icons';
import { SignOutButton } from './SignOutButton';

export function ShutOutScreen({ cause }: { cause: 'suspended' | 'not-staff' }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen headerless>
      <Message
        icon={UserX}
        tone="error"
        title={t(`shutOut.${cause}.title`)}
        text={t(`shutOut.${cause}.text`)}
      >
        <SignOutButton />
      </Message>
    </Screen>
  );
}
