import { FirebaseMessagingError, type Messaging } from 'firebase-admin/messaging';
import type { Push, PushOutcome } from './pushSender';

// `invalid-argument` is left out: FCM also answers it to a faulty message for a good token.
const DEAD_TOKEN_CODES = [
  'messaging/registration-token-not-registered',
  'messaging/invalid-registration-token',
];

/**
 * Android itself shows a message that has a `notification`, also when the app is not running.
 * expo-notifications hands the app `data` as it is, on arrival in the foreground and on a tap.
 */
export async function sendToAndroid(
  fcm: Pick<Messaging, 'send'>,
  push: Push,
): Promise<PushOutcome> {
  try {
    await fcm.send({
      token: push.token,
      notification: { title: push.title, body: push.body },
      data: push.data,
      android: {
        priority: 'high',
        ttl: push.lifetimeMs,
        notification: { channelId: push.data.kind, tag: push.tag },
      },
    });
    return 'sent';
  } catch (error) {
    const isDead = error instanceof FirebaseMessagingError && DEAD_TOKEN_CODES.includes(error.code);
    if (isDead) return 'dead';
    throw error;
  }
}
