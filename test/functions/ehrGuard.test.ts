import { loopbackEhrNetwork } from '../../dev/standIns/ehrNetwork';
import type { EhrNetwork } from '../../functions/src/ehr/network';
import { publicEhrNetwork } from '../../functions/src/ehr/publicNetwork';
import { isPermitted, postBundle } from '../../functions/src/ehr/request';
import { answers, scriptedEhr } from '../support/ehr';

afterEach(() => jest.restoreAllMocks());

function post(network: EhrNetwork, endpoint: string) {
  return postBundle(
    network,
    { endpoint, key: null },
    { resourceType: 'Bundle', type: 'transaction' },
  );
}

test('production waits 15 seconds, and longer before each of three retries', () => {
  expect(publicEhrNetwork).toMatchObject({ timeoutMs: 15_000, backoffMs: [2_000, 6_000, 18_000] });
});

test.each([
  'http://127.0.0.1',
  'https://127.0.0.1',
  'https://localhost',
  'https://2130706433',
  'https://[::ffff:127.0.0.1]',
])('production neither saves nor connects to this machine as %s', async (spelling) => {
  const ehr = await scriptedEhr();
  const endpoint = ehr.endpoint.replace('http://127.0.0.1', spelling);
  expect(await isPermitted(publicEhrNetwork, endpoint)).toBe(false);
  expect(await post(publicEhrNetwork, endpoint)).toEqual({ cause: 'not-public' });
  expect(ehr.connections()).toBe(0);
});

test('development allows no address but this machine', () => {
  expect(loopbackEhrNetwork.allows(new URL('https://localhost.clinic.example'))).toBe(false);
});

test('an EHR that cannot be reached just now may still be saved', async () => {
  const withoutTls = (await scriptedEhr()).endpoint.replace('http:', 'https:');
  expect(await post(loopbackEhrNetwork, withoutTls)).toEqual({ cause: 'unreachable' });
  expect(await isPermitted(loopbackEhrNetwork, withoutTls)).toBe(true);
});

test('a redirect is not followed', async () => {
  const target = await scriptedEhr();
  const location = target.endpoint;
  const ehr = await scriptedEhr((response) => response.writeHead(307, { location }).end());
  expect(await post(loopbackEhrNetwork, ehr.endpoint)).toEqual({ cause: 'redirected' });
  expect(target.connections()).toBe(0);
});

test('a proxy named in the environment is not used', async () => {
  const [ehr, proxy] = await Promise.all([scriptedEhr(), scriptedEhr()]);
  jest.replaceProperty(process, 'env', { NODE_ENV: 'test', http_proxy: proxy.origin });
  expect(await post(loopbackEhrNetwork, ehr.endpoint)).toBeNull();
  expect(proxy.connections()).toBe(0);
});

test('an answer of over a megabyte is not read', async () => {
  const ehr = await scriptedEhr(answers(201, 'x'.repeat(1_000_001)));
  expect(await post(loopbackEhrNetwork, ehr.endpoint)).toEqual({ cause: 'not-confirmed' });
});
