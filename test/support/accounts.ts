import { signInWithCustomToken } from 'firebase/auth';
import { randomUUID } from 'node:crypto';
import { PROJECT_ID, runningEmulators } from '../../dev/emulators/addresses';
import { openClient, type Client } from '../../dev/fixtures/client';
import type { Server } from '../../src/data/services/server';
import { FUNCTIONS_REGION } from '../../src/domain/api';
import { Refusal, type RefusalReason } from '../../src/domain/refusal';
import { outcomeOf } from './answers';

/**
 * Someone who is not signed in, on a network of their own. Every test calls from loopback, so this
 * names the network as Google's front end would, and its refusals use up no other test's limit.
 */
export function aVisitor(): Server {
  const { host, functions } = runningEmulators();
  const base = `http://${host}:${functions}/${PROJECT_ID}/${FUNCTIONS_REGION}`;
  const headers = { 'content-type': 'application/json', 'x-forwarded-for': randomUUID() };
  return {
    async call(name, data) {
      const body = JSON.stringify({ data });
      const response = await fetch(`${base}/${name}`, { method: 'POST', headers, body });
      const answer = (await response.json()) as {
        result: never;
        error?: { message: RefusalReason };
      };
      if (answer.error) throw new Refusal(answer.error.message);
      return answer.result;
    },
  };
}

export async function signInWith({ token }: { token: string }): Promise<Client> {
  const client = openClient();
  await signInWithCustomToken(client.auth, token);
  return client;
}

export async function claimsOf({ auth }: Client): Promise<object | undefined> {
  return (await auth.currentUser?.getIdTokenResult(true))?.claims;
}

/** How often a call gets past its rate limit. Up to twice the limit, if a new window opens. */
export async function callsUntilLimited(call: () => Promise<unknown>): Promise<number> {
  for (let calls = 0; calls < 250; calls += 1) {
    if ((await outcomeOf(call())) === 'too-many-attempts') return calls;
  }
  throw new Error('The call was never limited.');
}
