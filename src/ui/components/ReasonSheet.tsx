import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { MAX_REASON_LENGTH, reasonSchema } from '../../domain/validation';
import { useAction } from '../hooks/useAction';
import { Button } from '../primitives/Button';
import { Sheet } from '../primitives/Sheet';
import { Text } from '../primitives/Text';
import { FormField } from './FormField';
import { Problem } from './Problem';

const resolver = yupResolver(object({ reason: reasonSchema }));

interface Props {
  title: string;
  text: string;
  confirmLabel: string;
  tone?: 'error';
  onConfirm: (reason: string) => Promise<unknown>;
  onClose: () => void;
}

/** Asks why, before a step that is kept on record. */
export function ReasonSheet(props: Props): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({ resolver, defaultValues: { reason: '' } });
  const confirm = useAction(
    handleSubmit(async ({ reason }) => {
      await props.onConfirm(reason);
      props.onClose();
    }),
  );
  return (
    <Sheet pinned={formState.isDirty} title={props.title} onClose={props.onClose}>
      <Text tone="neutral">{props.text}</Text>
      <FormField
        control={control}
        name="reason"
        label={t('common.reason')}
        maxLength={MAX_REASON_LENGTH}
        multiline
      />
      <Problem reason={confirm.problem} />
      <Button
        tone={props.tone}
        label={props.confirmLabel}
        onPress={confirm.run}
        busy={confirm.busy}
      />
    </Sheet>
  );
}
