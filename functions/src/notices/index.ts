import type { PushSender } from '../push';
import { pushTriggers } from '../push/triggers';
import { matchRecord } from './matchRecord';
import { tellPatients } from './tellPatients';

/** The Functions for notices and pushes, under the names that they are deployed by. */
export function noticeFunctions(pushSender: PushSender): Record<string, unknown> {
  return { matchRecord, tellPatients, ...pushTriggers(pushSender) };
}
