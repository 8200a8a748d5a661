import type { Stop } from '../services/watch';
import type { Scope } from './scope';

/** Asks for some patients' data to stay on the phone, until the returned function is called. */
export type Hold = (patientIds: string[]) => Stop;

/** Tracks who holds which patients, and reports the whole set when it changes. */
export function createHolds(scope: Scope, onChange: (held: Set<string>) => void): Hold {
  const holds = new Set<{ patientIds: string[] }>();

  // A moment later, so that letting go of one list and holding the next drops nothing in between.
  function reportSoon(): void {
    void Promise.resolve().then(() => {
      if (scope.isOpen()) onChange(new Set([...holds].flatMap(({ patientIds }) => patientIds)));
    });
  }

  return (patientIds) => {
    const hold = { patientIds };
    holds.add(hold);
    reportSoon();
    return () => {
      holds.delete(hold);
      reportSoon();
    };
  };
}
