import axios, { isAxiosError, isCancel, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { Bundle } from 'fhir/r4';
import type { EhrFailure } from '../../../src/domain/ehr';
import { judgeAnswer } from './judgeAnswer';
import type { EhrLink } from './link';
import type { EhrNetwork } from './network';

const FHIR_JSON = 'application/fhir+json';
const MAX_ANSWER_BYTES = 1_000_000;
const PROBE_TIMEOUT_MS = 3_000;

/** POSTs the transaction once. Null means that the EHR has stored it. */
export async function postBundle(
  network: EhrNetwork,
  { endpoint, key }: EhrLink,
  bundle: Bundle,
): Promise<EhrFailure | null> {
  if (!network.allows(new URL(endpoint))) return { cause: 'not-public' };
  try {
    const { status, data } = await guardedRequest(network, {
      method: 'POST',
      url: endpoint,
      data: bundle,
      headers: {
        'Content-Type': `${FHIR_JSON}; charset=utf-8`,
        Accept: `${FHIR_JSON}, application/json`,
        Prefer: 'return=minimal',
        ...(key && { Authorization: `Bearer ${key}` }),
      },
    });
    return judgeAnswer(status, data);
  } catch (error) {
    // The error holds the key and the record, so nothing but its cause goes further.
    return { cause: causeOf(error) };
  }
}

/** Asks the guard that transfers pass, with an empty request. An EHR that is down is permitted. */
export async function isPermitted(network: EhrNetwork, endpoint: string): Promise<boolean> {
  if (!network.allows(new URL(endpoint))) return false;
  try {
    await guardedRequest(
      { ...network, timeoutMs: PROBE_TIMEOUT_MS },
      { method: 'HEAD', url: endpoint },
    );
    return true;
  } catch (error) {
    return causeOf(error) !== 'not-public';
  }
}

function guardedRequest(
  { httpsAgent, timeoutMs }: EhrNetwork,
  request: AxiosRequestConfig,
): Promise<AxiosResponse<unknown>> {
  return axios.request({
    ...request,
    httpsAgent,
    // A proxy or a redirect would take the request to an address that nobody checked.
    proxy: false,
    maxRedirects: 0,
    maxContentLength: MAX_ANSWER_BYTES,
    // A socket's timeout starts again with each byte, so it never ends a dripping answer.
    signal: AbortSignal.timeout(timeoutMs),
    validateStatus: null,
  });
}

/** Neither request-filtering-agent's refusal nor axios's size limit has a code of its own. */
function causeOf(error: unknown): EhrFailure['cause'] {
  if (isCancel(error)) return 'timeout';
  if (!isAxiosError(error)) return 'interrupted';
  const { message } = error;
  if (/^DNS lookup .* is not allowed/.test(message)) return 'not-public';
  return message.startsWith('maxContentLength') ? 'not-confirmed' : 'unreachable';
}
