import { toDocument } from '../../functions/src/documents';
import { db } from '../../functions/src/firebase';
import type { PushSender } from '../../functions/src/push';

/** Leaves each push in the emulator's `devPushes`, where the app's stand-in channel listens. */
export const standInPushSender: PushSender = {
  secrets: [],
  async send({ token, title, body, data }) {
    if (token.startsWith('dead')) return 'dead';
    await db.collection('devPushes').add(toDocument({ token, title, body, data, at: Date.now() }));
    return 'sent';
  },
};
