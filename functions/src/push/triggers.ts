import { onDocumentWritten } from 'firebase-functions/firestore';
import { FUNCTIONS_REGION } from '../../../src/domain/api';
import type { Checkin } from '../../../src/domain/checkin';
import type { NoticeDelivery } from '../../../src/domain/notice';
import { read } from '../documents';
import { isArrival, isNewDelivery } from './occasions';
import type { PushSender } from './pushSender';
import { pushToClinic } from './pushToClinic';

/** A push follows its document, so it can never hold that up. It is a hint, and is not retried. */
export function pushTriggers(sender: PushSender): Record<string, unknown> {
  const options = { region: FUNCTIONS_REGION, secrets: sender.secrets };
  return {
    pushNotice: onDocumentWritten(
      { ...options, document: 'noticeDeliveries/{id}' },
      async ({ data }) => {
        const before = read<NoticeDelivery>(data?.before);
        const after = read<NoticeDelivery>(data?.after);
        if (!after || !isNewDelivery(before, after)) return;
        const { institutionId, kind, noticeId } = after;
        await pushToClinic(sender, institutionId, { kind, noticeId });
      },
    ),
    pushCheckin: onDocumentWritten({ ...options, document: 'checkins/{id}' }, async ({ data }) => {
      const before = read<Checkin>(data?.before);
      const after = read<Checkin>(data?.after);
      if (!after || !isArrival(before, after)) return;
      await pushToClinic(sender, after.institutionId, { kind: 'checkin' });
    }),
  };
}
