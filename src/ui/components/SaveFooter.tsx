import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Action } from '../hooks/useAction';
import { Button } from '../primitives/Button';
import { Text } from '../primitives/Text';
import { Problem } from './Problem';

interface Props {
  action: Action;
  label?: string;
  /** Turns the button off, and says why. */
  barredBy?: string;
}

export function SaveFooter({ action, label, barredBy }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Problem reason={action.problem} />
      {barredBy !== undefined && (
        <Text kind="small" tone="neutral" centred>
          {barredBy}
        </Text>
      )}
      <Button
        label={label ?? t('common.save')}
        onPress={action.run}
        busy={action.busy}
        disabled={barredBy !== undefined}
      />
    </>
  );
}
