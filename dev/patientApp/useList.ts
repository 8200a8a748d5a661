import { useEffect, useState } from 'react';
import type { Watch } from '../../src/data/services/watch';

export function useList<T>(watch: Watch<T[]>): T[] {
  const [items, setItems] = useState<T[]>([]);
  useEffect(() => watch({ next: setItems, error: console.error }), [watch]);
  return items;
}
