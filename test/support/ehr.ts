import type { Bundle } from '@medplum/fhirtypes';
import type { IncomingHttpHeaders, ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import { serveOnLoopback, type LoopbackServer } from '../../dev/ehr/serveOnLoopback';
import type { EhrState, VaccinationRecord } from '../../src/domain/record';
import { eventually, stored } from './server';

/** What an EHR does with a POST. The first one has the number 1. */
export type EhrBehaviour = (response: ServerResponse, number: number) => unknown;

interface ScriptedEhr extends LoopbackServer {
  endpoint: string;
  posts: { headers: IncomingHttpHeaders; bundle: Bundle }[];
}

const running: LoopbackServer[] = [];

afterEach(() => Promise.all(running.splice(0).map((server) => server.close())));

/** An EHR on loopback that behaves as it is told, until the test ends. */
export async function scriptedEhr(behave: EhrBehaviour = answers(201)): Promise<ScriptedEhr> {
  const posts: ScriptedEhr['posts'] = [];
  const server = await serveOnLoopback(0, async (request, response) => {
    if (request.method === 'POST') {
      posts.push({ headers: request.headers, bundle: (await json(request)) as Bundle });
      await behave(response, posts.length);
    } else {
      response.writeHead(405).end();
    }
  });
  running.push(server);
  return { ...server, endpoint: `${server.origin}/fhir`, posts };
}

export function answers(status: number, body = ''): EhrBehaviour {
  return (response) => response.writeHead(status).end(body);
}

export async function untilEhrState(recordId: string, ehrState: EhrState): Promise<void> {
  await eventually(async () => {
    expect(await stored<VaccinationRecord>(`records/${recordId}`)).toMatchObject({ ehrState });
  });
}
