import { Refusal, type RefusalDetails, type RefusalReason } from '../../src/domain/refusal';

/** What a Function refused a call with, or null if it did not. Any other failure is thrown. */
export async function refusalOf(call: Promise<unknown>): Promise<RefusalDetails | null> {
  try {
    await call;
    return null;
  } catch (error) {
    if (error instanceof Refusal) return error.details;
    throw error;
  }
}

export async function outcomeOf(call: Promise<unknown>): Promise<RefusalReason | 'ok'> {
  return (await refusalOf(call))?.reason ?? 'ok';
}

/**
 * For a real race, hand this a Function's inner part. The emulator would start a process for each
 * call, and so spread them over many seconds.
 */
export function atOnce<T>(times: number, call: () => Promise<T>): Promise<T[]> {
  return Promise.all(Array.from({ length: times }, call));
}
