import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Message } from '../primitives/Message';
import { Screen } from '../primitives/Screen';
import { Text } from '../primitives/Text';
import { Wrench } from '../theme/icons';

export function MissingSettingsScreen({ missing }: { missing: string[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen headerless>
      <Message icon={Wrench} tone="warning" title={t('app.notSetUp')} text={t('app.notSetUpText')}>
        {missing.map((name) => (
          <Text key={name} kind="label" tone="warning" centred selectable>
            {name}
          </Text>
        ))}
      </Message>
    </Screen>
  );
}
