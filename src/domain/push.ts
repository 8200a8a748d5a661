import type { Instant } from './day';

export type Language = 'en' | 'ja';

/** All that a push carries besides its fixed wording. It names no patient. */
export type PushData = { kind: 'notice'; noticeId: string } | { kind: 'checkin' };

/** An FCM token on Android, an APNs token on iOS. */
export interface DeviceToken {
  platform: 'android' | 'ios';
  token: string;
}

export interface PushToken extends DeviceToken {
  /** `{uid}_{token}` */
  id: string;
  uid: string;
  institutionId: string;
  language: Language;
  updatedAt: Instant;
}

export function readPushData(data: Record<string, unknown>): PushData | null {
  if (data.kind === 'checkin') return { kind: 'checkin' };
  if (data.kind !== 'notice' || typeof data.noticeId !== 'string') return null;
  return { kind: 'notice', noticeId: data.noticeId };
}
