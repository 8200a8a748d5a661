import type { Watch } from '../services/watch';
import { createMirror, type Mirror } from './mirror';
import { paged } from './paged';
import type { Scope } from './scope';

export interface PagedMirror<T> extends Mirror<T[]> {
  showMore: () => void;
}

export function createPagedMirror<T>(
  scope: Scope,
  name: string,
  open: (limit: number) => Watch<T[]>,
): PagedMirror<T> {
  const { watch, showMore } = paged(open);
  return { ...createMirror(scope, name, watch), showMore };
}
