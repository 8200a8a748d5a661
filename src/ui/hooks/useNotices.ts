import { useCallback, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import type { FollowUpCounts } from '../../data/services/database';
import type { Loaded } from '../../data/stores/mirror';
import type { FollowUp, Notice, NoticeDelivery } from '../../domain/notice';
import { useApp } from './useApp';
import { useClinic } from './useClinic';
import { usePages, type Pages } from './usePages';
import { useWatch } from './useWatch';

export function useDeliveries(): Loaded<NoticeDelivery[]> {
  return useStore(useClinic().deliveries);
}

export function useUnreadDeliveries(): NoticeDelivery[] {
  return useStore(useClinic().unreadDeliveries).value ?? [];
}

export function useNotice(id: string): Loaded<Notice | null> {
  const { database } = useClinic();
  return useWatch(useMemo(() => database.notice(id), [database, id]));
}

export function useFollowUpPages(noticeId: string): Pages<FollowUp> {
  const { database } = useClinic();
  return usePages(
    useCallback((limit: number) => database.followUps(noticeId, limit), [database, noticeId]),
  );
}

export interface FollowUps extends Pages<FollowUp> {
  /** Over all pages. */
  counts: FollowUpCounts | undefined;
}

export function useFollowUps(noticeId: string): FollowUps {
  const { database } = useClinic();
  const { report } = useApp();
  const [counts, setCounts] = useState<FollowUpCounts>();
  const pages = useFollowUpPages(noticeId);

  // Firestore cannot watch a count, so it is taken again whenever the list changes.
  useEffect(() => {
    if (!pages.value) return;
    let current = true;
    database.countFollowUps(noticeId).then((counted) => current && setCounts(counted), report);
    return () => {
      current = false;
    };
  }, [pages.value, database, noticeId, report]);

  return { ...pages, counts };
}
