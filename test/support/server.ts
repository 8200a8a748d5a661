import { setTimeout as sleep } from 'node:timers/promises';
import type { Visit } from '../../dev/fixtures/visit';
import { read, readAll } from '../../functions/src/documents';
import { db } from '../../functions/src/firebase';
import type { VaccinationRecord } from '../../src/domain/record';

/** What Firestore holds at a path, whatever the rules would let a client see. */
export async function stored<T>(path: string): Promise<T | null> {
  return read<T>(await db.doc(path).get());
}

export async function storedWhere<T>(path: string, field: string, value: string): Promise<T[]> {
  return readAll<T>(await db.collection(path).where(field, '==', value).get());
}

/** Repeats an assertion until it holds, for what a trigger does in its own time. */
export async function eventually<T>(check: () => Promise<T> | T, timeoutMs = 30_000): Promise<T> {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(50);
    }
  }
}

export function recordsOf({ patient }: Visit): Promise<VaccinationRecord[]> {
  return storedWhere('records', 'patientId', patient.id);
}
