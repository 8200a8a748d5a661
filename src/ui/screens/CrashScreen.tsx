import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button } from '../primitives/Button';
import { Message } from '../primitives/Message';
import { Screen } from '../primitives/Screen';
import { TriangleAlert } from '../theme/icons';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen headerless>
      <Message
        icon={TriangleAlert}
        tone="error"
        title={t('app.crashed')}
        text={t('app.crashedText')}
      >
        <Button label={t('app.startAgain')} onPress={resetErrorBoundary} />
      </Message>
    </Screen>
  );
}
