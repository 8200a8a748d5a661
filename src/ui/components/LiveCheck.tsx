import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import type { Day } from '../../domain/day';
import type { Finding } from '../../domain/finding';
import { MAX_REASON_LENGTH } from '../../domain/validation';
import { useFindingHaptic } from '../hooks/useFindingHaptic';
import type { OverrideForm } from '../hooks/useOverride';
import { TextField } from '../primitives/TextField';
import { Findings } from './Findings';

interface Props {
  findings: Finding[];
  earliestDate?: Day | null;
  override: OverrideForm;
}

/** The findings of an open form, and under them the reason that warnings need. */
export function LiveCheck({ findings, earliestDate, override }: Props): ReactNode {
  const { t } = useTranslation();
  const field = useRef<TextInput>(null);
  useFindingHaptic(findings);
  useEffect(() => {
    if (override.error) field.current?.focus();
  }, [override.error]);

  return (
    <>
      <Findings findings={findings} earliestDate={earliestDate} />
      {override.needed && (
        <TextField
          ref={field}
          label={t('dose.overrideReason')}
          value={override.reason}
          onChangeText={override.setReason}
          error={override.error ? t(`dose.${override.error.cause}`) : undefined}
          maxLength={MAX_REASON_LENGTH}
          multiline
        />
      )}
    </>
  );
}
