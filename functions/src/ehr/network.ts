import type { Agent } from 'node:https';

export const EHR_TIMEOUT_MS = 15_000;

/** Where the server may send records, and how patient it is. */
export interface EhrNetwork {
  /** What can be told from the address alone. */
  allows(endpoint: URL): boolean;
  /** Opens the connections, and may refuse the address that DNS gives. */
  httpsAgent?: Agent;
  /** For the whole exchange, from DNS to the answer's last byte. */
  timeoutMs: number;
  /** The pause before each retry. */
  backoffMs: [number, number, number];
}
