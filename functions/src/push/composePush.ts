import { DAY_MS, MINUTE_MS } from '../../../src/domain/day';
import type { NoticeKind } from '../../../src/domain/notice';
import type { Language, PushToken } from '../../../src/domain/push';
import type { Push } from './pushSender';

export type Occasion = { kind: 'checkin' } | { kind: NoticeKind; noticeId: string };

// A push passes through Apple or Google and shows on a locked screen, so its words are fixed.
const WORDING: Record<Language, Record<Occasion['kind'], Pick<Push, 'title' | 'body'>>> = {
  en: {
    checkin: { title: 'New check-in', body: 'A patient is waiting.' },
    recall: { title: 'Vaccine recall', body: 'A recall concerns doses given at your clinic.' },
    safety: { title: 'Safety notice', body: 'A notice concerns doses given at your clinic.' },
    info: { title: 'Vaccine information', body: 'A notice concerns doses given at your clinic.' },
  },
  ja: {
    checkin: { title: '新しい受付', body: '患者さんがお待ちです。' },
    recall: { title: 'ワクチンの回収', body: '貴院で接種したワクチンが回収の対象です。' },
    safety: { title: '安全性情報', body: '貴院で接種したワクチンに関するお知らせがあります。' },
    info: { title: 'お知らせ', body: '貴院で接種したワクチンに関するお知らせがあります。' },
  },
};

const CHECKIN_LIFETIME_MS = 30 * MINUTE_MS;
/** The longest that FCM allows. */
const NOTICE_LIFETIME_MS = 28 * DAY_MS;

export function composePush(
  { platform, token, language }: Pick<PushToken, 'platform' | 'token' | 'language'>,
  occasion: Occasion,
): Push {
  const addressed = { platform, token, ...WORDING[language][occasion.kind] };
  if (occasion.kind === 'checkin') {
    const data = { kind: 'checkin' } as const;
    return { ...addressed, data, tag: 'checkin', lifetimeMs: CHECKIN_LIFETIME_MS };
  }
  const data = { kind: 'notice', noticeId: occasion.noticeId } as const;
  return { ...addressed, data, tag: occasion.noticeId, lifetimeMs: NOTICE_LIFETIME_MS };
}
