import { Provider } from '@parse/node-apn';
import { getMessaging } from 'firebase-admin/messaging';
import { defineJsonSecret } from 'firebase-functions/params';
import { sendToAndroid } from './android';
import { sendToIos, type Apns } from './ios';
import type { PushSender } from './pushSender';

interface ApnsCredentials {
  /** The text of the .p8 file. */
  key?: string;
  keyId?: string;
  teamId?: string;
  bundleId?: string;
  /** True for development builds, whose tokens only Apple's sandbox knows. */
  sandbox?: boolean;
}

const credentials = defineJsonSecret<ApnsCredentials>('APNS_CREDENTIALS', {
  description: 'The key for pushes to iOS, as docs/notices.md says. Enter {} if you have none yet.',
});

/** Opened by the first push to an iPhone, and kept open as Apple asks. */
let apns: Apns | undefined;

function openApns(): Apns {
  const { key, keyId, teamId, bundleId, sandbox } = credentials.value();
  if (!key || !keyId || !teamId || !bundleId) {
    throw new Error('Pushes to iOS need key, keyId, teamId and bundleId in APNS_CREDENTIALS.');
  }
  // The library would take a malformed string for a file name, and quote it in its error.
  const token = { key: Buffer.from(key), keyId, teamId };
  return { provider: new Provider({ token, production: !sandbox }), bundleId };
}

/** Sends straight to FCM and APNs. FCM takes the Function's own service account. */
export const devicePushSender: PushSender = {
  secrets: [credentials],
  async send(push) {
    if (push.platform === 'android') return sendToAndroid(getMessaging(), push);
    apns ??= openApns();
    return sendToIos(apns, push);
  },
};
