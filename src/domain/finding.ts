import type { Day } from './day';
import type { ScheduleFinding, Severity } from './rules/scheduleFinding';

type OtherCause =
  | { kind: 'expired'; expiry: Day }
  | { kind: 'recalled'; lot: string }
  | { kind: 'begins-with-recalled'; lot: string; recalledLot: string }
  | { kind: 'future-date' }
  | { kind: 'before-birth' }
  | { kind: 'history-not-loaded' }
  | { kind: 'unknown-earlier-product' };

export type Finding = ScheduleFinding | (OtherCause & { severity: Severity });

/** The same for two findings that say the same thing, in whatever order their fields came. */
export function findingKey(finding: Finding): string {
  const facts = Object.entries(finding)
    .filter(([, value]) => typeof value !== 'object' || Array.isArray(value))
    .map(([field, value]) => `${field}=${String(value)}`);
  return facts.sort().join(' ');
}

/** True of findings that say nothing about the patient or their history. */
export function concernsPack({ kind }: Finding): boolean {
  return kind === 'expired' || kind === 'recalled' || kind === 'begins-with-recalled';
}

export function hasBlock(findings: Finding[]): boolean {
  return findings.some((finding) => finding.severity === 'block');
}

/** A block cannot be saved. A warning needs a reason that was given with that warning on screen. */
export function objection(
  findings: Finding[],
  override: { overrideReason: string | null; acknowledged: string[] },
): 'blocked' | 'needs-reason' | null {
  if (hasBlock(findings)) return 'blocked';
  const covered = override.overrideReason === null ? [] : override.acknowledged;
  return findings.every((finding) => covered.includes(findingKey(finding))) ? null : 'needs-reason';
}

/**
 * What an edit has to answer for. Findings that the record already holds were answered when it was
 * saved, and a recalled lot must be recordable, or the recall would miss the patient.
 */
export function findingsOfEdit(findings: Finding[], stored: Finding[]): Finding[] {
  const answered = stored.map(findingKey);
  return findings.filter(
    (finding) => finding.kind !== 'recalled' && !answered.includes(findingKey(finding)),
  );
}
