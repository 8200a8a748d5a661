import { EHR_TIMEOUT_MS, type EhrNetwork } from '../../functions/src/ehr/network';
import { LOOPBACK } from '../emulators/addresses';

/** Reaches this machine only, and gives up within seconds on an EHR that is down. */
export const loopbackEhrNetwork: EhrNetwork = {
  allows: ({ hostname }) => [LOOPBACK, 'localhost', '[::1]'].includes(hostname),
  timeoutMs: EHR_TIMEOUT_MS,
  backoffMs: [100, 300, 900],
};
