import { createInterface } from 'node:readline/promises';

/** A mistake that the operator can mend. It is printed without a stack, and the exit code is 1. */
export class OpsError extends Error {}

/** Names the project that a command is about to touch, so that none is touched by accident. */
export function requireProject(): void {
  const project = process.env.GCLOUD_PROJECT;
  if (!project) {
    throw new OpsError(
      'Set GCLOUD_PROJECT to the id of your Firebase project. docs/operator.md says how.',
    );
  }
  console.log(`Project: ${project}`);
}

/** Goes on only if the operator agrees, or has said so beforehand with --yes. */
export async function confirm(question: string, yes: boolean | undefined): Promise<void> {
  if (yes) return;
  process.stdout.write(`${question} [y/N] `);
  const terminal = createInterface({ input: process.stdin });
  const answer = await terminal[Symbol.asyncIterator]().next();
  terminal.close();
  if (!/^y(es)?$/i.test(String(answer.value).normalize('NFKC').trim())) {
    throw new OpsError('Nothing was changed. Answer y, or pass --yes.');
  }
}
