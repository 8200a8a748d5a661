import { FirebaseError } from 'firebase/app';
import { Refusal, type RefusalDetails, type RefusalReason } from '../../domain/refusal';

const PATIENCE_MS = 15_000;

const REASONS: Record<string, RefusalReason> = {
  'auth/invalid-credential': 'wrong-password',
  'auth/invalid-email': 'wrong-password',
  'auth/user-not-found': 'wrong-password',
  'auth/wrong-password': 'wrong-password',
  'auth/user-disabled': 'suspended',
  'auth/user-token-expired': 'signed-out',
  'auth/too-many-requests': 'too-many-attempts',
  'auth/network-request-failed': 'unreachable',
  // The SDK reports a Function that it cannot reach as `internal`.
  'functions/internal': 'unreachable',
  'functions/unavailable': 'unreachable',
  'functions/deadline-exceeded': 'unreachable',
  'deadline-exceeded': 'unreachable',
  'permission-denied': 'not-allowed',
  unavailable: 'unreachable',
};

/** A Firebase error that has a meaning for the user becomes a `Refusal`. Others stay as they are. */
export function asRefusal(error: unknown): unknown {
  if (!(error instanceof FirebaseError)) return error;
  const { details } = error as { details?: RefusalDetails };
  const reason = details?.reason ?? REASONS[error.code];
  return reason ? new Refusal(reason, details) : error;
}

/** Waits for Firebase's answer, but not for long: on a dead network some requests never end. */
export async function answerOf<T>(request: Promise<T>, patienceMs = PATIENCE_MS): Promise<T> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const tooSlow = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => reject(new Refusal('unreachable')), patienceMs);
  });
  try {
    return await Promise.race([request, tooSlow]);
  } catch (error) {
    throw asRefusal(error);
  } finally {
    clearTimeout(timer);
  }
}
