import type { GlobalOptions } from 'firebase-functions/options';
import type { DeviceToken, PushData } from '../../../src/domain/push';

export interface Push extends DeviceToken {
  title: string;
  body: string;
  data: PushData;
  /** A push replaces an earlier one with the same tag, so that a repeat shows once. */
  tag: string;
  /** How long the push waits for a phone that is off. */
  lifetimeMs: number;
}

/** A dead token will never work again. */
export type PushOutcome = 'sent' | 'dead';

export interface PushSender {
  /** What a Function must be given in order to send. */
  secrets: GlobalOptions['secrets'];
  /** Throws for a failure that says nothing about the token. */
  send(push: Push): Promise<PushOutcome>;
}
