import { useEffect, useRef } from 'react';
import { hasBlock, type Finding } from '../../domain/finding';
import { useApp } from './useApp';

/** Vibrates once when a finding appears, and not each time the check runs again. */
export function useFindingHaptic(findings: Finding[]): void {
  const { phone, report } = useApp();
  const felt = useRef<Finding[]>([]);
  useEffect(() => {
    const appeared = findings.filter(
      ({ kind, severity }) =>
        !felt.current.some((old) => old.kind === kind && old.severity === severity),
    );
    felt.current = findings;
    if (appeared.length > 0) phone.vibrate(hasBlock(appeared) ? 'error' : 'warning').catch(report);
  }, [findings, phone, report]);
}
