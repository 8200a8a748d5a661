import type { Immunization } from '@medplum/fhirtypes';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import { FhirStore } from './fhirStore';
import { renderPage } from './page';
import { serveOnLoopback } from './serveOnLoopback';

const FHIR_PATH = '/fhir';

export interface StandInEhr {
  /** What a clinic enters as its EHR endpoint. It takes any key, or none. */
  endpoint: string;
  /** A page that shows what it holds. */
  pageUrl: string;
  /** While it is down, connections to the endpoint are dropped. The page stays up. */
  setDown(down: boolean): void;
  immunizations(): Promise<Immunization[]>;
  close(): Promise<void>;
}

export async function startEhr(port = 0): Promise<StandInEhr> {
  const store = new FhirStore();
  let down = false;

  const server = await serveOnLoopback(port, async (request, response) => {
    const { method, url = '/' } = request;
    if (url.startsWith(FHIR_PATH)) {
      if (down) request.socket.destroy();
      else await answerFhir(store, request, response);
    } else if (method === 'POST' && (url === '/down' || url === '/up')) {
      down = url === '/down';
      response.writeHead(303, { location: '/' }).end();
    } else if (url === '/') {
      const page = renderPage({ endpoint, down, entries: await store.entries() });
      response.writeHead(200, { 'content-type': 'text/html; charset=utf-8' }).end(page);
    } else {
      response.writeHead(404).end();
    }
  });
  const endpoint: string = server.origin + FHIR_PATH;

  return {
    endpoint,
    pageUrl: `${server.origin}/`,
    setDown(isDown) {
      down = isDown;
    },
    immunizations: () => store.immunizations(),
    close: () => server.close(),
  };
}

async function answerFhir(
  store: FhirStore,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const path = (request.url ?? '').slice(FHIR_PATH.length);
  const { status, resource } =
    request.method === 'POST' ? await store.post(path, await text(request)) : await store.get(path);
  response.writeHead(status, { 'content-type': 'application/fhir+json; charset=utf-8' });
  response.end(JSON.stringify(resource, null, 2));
}
