import type { Day } from '../day';
import type { ScheduleFinding } from './scheduleFinding';

export interface Objection {
  finding: ScheduleFinding;
  /** The day on which this cause has passed; null when waiting does not cure it. */
  clearsOn: Day | null;
}

export function lasting(finding: ScheduleFinding): Objection {
  return { finding, clearsOn: null };
}

/** One objection for one cause: with the longest wait, the worst severity and all the antigens. */
export function mergeByCause(objections: Objection[]): Objection[] {
  const byCause = new Map<string, Objection>();
  for (const objection of objections) {
    const cause = causeOf(objection.finding);
    const known = byCause.get(cause);
    byCause.set(cause, known ? merge(known, objection) : objection);
  }
  return [...byCause.values()].sort((a, b) => Number(isBlock(b)) - Number(isBlock(a)));
}

export function isBlock({ finding }: Objection): boolean {
  return finding.severity === 'block';
}

/** Lying too near another day's doses is one cause, however many rules say so. */
function causeOf(finding: ScheduleFinding): string {
  return 'otherDate' in finding ? finding.otherDate : finding.kind;
}

function merge(a: Objection, b: Objection): Objection {
  const { finding, clearsOn } = saysMore(b, a) ? b : a;
  const severity = isBlock(a) || isBlock(b) ? 'block' : 'warn';
  const antigens = [...new Set([...a.finding.antigens, ...b.finding.antigens])];
  return { finding: { ...finding, severity, antigens }, clearsOn };
}

function saysMore(one: Objection, other: Objection): boolean {
  if (one.clearsOn && other.clearsOn) return one.clearsOn > other.clearsOn;
  return isBlock(one) && !isBlock(other);
}
