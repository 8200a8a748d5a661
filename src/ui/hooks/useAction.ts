import { useRef, useState } from 'react';
import { reasonOf, type RefusalReason } from '../../domain/refusal';
import { useApp } from './useApp';

export interface Action<Args extends unknown[] = []> {
  run: (...args: Args) => void;
  busy: boolean;
  /** Why the last run failed. */
  problem: RefusalReason | null;
}

/** Work that a tap starts. A second tap while it runs does nothing. */
export function useAction<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
): Action<Args> {
  const { report } = useApp();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<RefusalReason | null>(null);

  async function run(...args: Args): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setProblem(null);
    try {
      await work(...args);
    } catch (error) {
      report(error);
      setProblem(reasonOf(error));
    }
    running.current = false;
    setBusy(false);
  }

  return { run: (...args) => void run(...args), busy, problem };
}
