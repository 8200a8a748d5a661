import { useMemo } from 'react';
import type { Watch } from '../../data/services/watch';
import type { Loaded } from '../../data/stores/mirror';
import { paged } from '../../data/stores/paged';
import { useWatch } from './useWatch';

export interface Pages<T> extends Loaded<T[]> {
  hasMore: boolean;
  showMore: () => void;
}

/** A live list, a page at a time. A new `open` starts again at the first page. */
export function usePages<T>(open: ((limit: number) => Watch<T[]>) | null): Pages<T> {
  const list = useMemo(() => open && paged(open), [open]);
  const { value, problem } = useWatch(list?.watch ?? null);
  return { value, problem, hasMore: list?.hasMore() ?? false, showMore: () => list?.showMore() };
}
