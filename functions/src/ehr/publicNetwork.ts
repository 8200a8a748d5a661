import { RequestFilteringHttpsAgent } from 'request-filtering-agent';
import { EHR_TIMEOUT_MS, type EhrNetwork } from './network';

/** A clinic chooses the endpoint, so it must never lead into the network that the server is in. */
export const publicEhrNetwork: EhrNetwork = {
  allows: ({ protocol }) => protocol === 'https:',
  httpsAgent: new RequestFilteringHttpsAgent(),
  timeoutMs: EHR_TIMEOUT_MS,
  backoffMs: [2_000, 6_000, 18_000],
};
