import { useState } from 'react';
import { findingKey, hasBlock, objection, type Finding } from '../../domain/finding';
import type { Override } from '../../domain/record';

export interface OverrideForm {
  needed: boolean;
  reason: string;
  setReason: (reason: string) => void;
  /** A new object for each refused attempt, so that the field can take the focus each time. */
  error: { cause: 'missing' | 'newWarning' } | null;
  /** Gives what to save with, or else shows what is missing. */
  submit: () => Override | undefined;
}

/** The reason to go on despite warnings. It covers only those on screen as it was written. */
export function useOverride(findings: Finding[]): OverrideForm {
  const [given, setGiven] = useState({ reason: '', acknowledged: [] as string[] });
  const [error, setError] = useState<OverrideForm['error']>(null);
  const onScreen = findings.map(findingKey);

  return {
    needed: findings.length > 0 && !hasBlock(findings),
    reason: given.reason,
    error,
    setReason(reason) {
      setGiven({ reason, acknowledged: onScreen });
      setError(null);
    },
    submit() {
      if (findings.length === 0) return { overrideReason: null, acknowledged: [] };
      const override = {
        overrideReason: given.reason.trim() || null,
        acknowledged: given.acknowledged,
      };
      if (objection(findings, override) === null) return override;
      setError({ cause: override.overrideReason ? 'newWarning' : 'missing' });
      setGiven({ ...given, acknowledged: onScreen });
      return undefined;
    },
  };
}
