import { Notification, type Provider } from '@parse/node-apn';
import type { Push, PushOutcome } from './pushSender';

export interface Apns {
  provider: Pick<Provider, 'send'>;
  bundleId: string;
}

const DEAD_TOKEN_REASONS = ['BadDeviceToken', 'ExpiredToken', 'Unregistered'];

export async function sendToIos({ provider, bundleId }: Apns, push: Push): Promise<PushOutcome> {
  // The token comes from a phone and becomes part of a URL.
  if (!/^[0-9a-f]+$/i.test(push.token)) return 'dead';

  const notification = new Notification({
    topic: bundleId,
    pushType: 'alert',
    collapseId: push.tag,
    expiry: Math.floor((Date.now() + push.lifetimeMs) / 1000),
    alert: { title: push.title, body: push.body },
    sound: 'default',
    // On iOS, expo-notifications takes a remote notification's data from this key alone.
    payload: { body: push.data },
  });
  const [failure] = (await provider.send(notification, push.token)).failed;
  if (!failure) return 'sent';
  if (!failure.response) throw new Error(`A push to APNs failed: ${failure.error?.message}.`);
  if (DEAD_TOKEN_REASONS.includes(failure.response.reason)) return 'dead';
  throw new Error(`APNs refused a push: ${failure.response.reason}.`);
}
