import { takeTurns } from './inTurn';

const FIRST_RETRY_MS = 2_000;
const LONGEST_RETRY_MS = 60_000;

interface Sender {
  /** Starts a round, after the one that is under way. */
  wake: () => void;
  stop: () => void;
}

/** Runs `sendAll` when woken, and again at growing intervals until it says that nothing is left. */
export function createSender(
  sendAll: () => Promise<'all-sent' | 'some-left'>,
  report: (error: unknown) => void,
): Sender {
  const inTurn = takeTurns();
  let retry: ReturnType<typeof setTimeout> | undefined;
  let retryMs = FIRST_RETRY_MS;
  let roundWaiting = false;
  let stopped = false;

  async function round(): Promise<void> {
    roundWaiting = false;
    clearTimeout(retry);
    if (stopped) return;
    const outcome = await sendAll().catch(report);
    if (outcome === 'all-sent' || stopped) {
      retryMs = FIRST_RETRY_MS;
    } else {
      retry = setTimeout(wake, retryMs);
      retryMs = Math.min(retryMs * 2, LONGEST_RETRY_MS);
    }
  }

  function wake(): void {
    if (roundWaiting) return;
    roundWaiting = true;
    void inTurn(round);
  }

  return {
    wake,
    stop() {
      stopped = true;
      clearTimeout(retry);
    },
  };
}
