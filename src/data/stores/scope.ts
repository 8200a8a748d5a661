import type { StoreApi } from 'zustand/vanilla';
import type { Cache } from '../offline/cache';
import type { Services } from '../services';
import type { ClinicDatabase } from '../services/database';
import type { Stop } from '../services/watch';

/** What each of a signed-in clinic's stores is built from. */
export interface Scope {
  services: Services;
  database: ClinicDatabase;
  cache: Cache;
  network: StoreApi<{ connected: boolean }>;
  institutionId: string;
  staffId: string;
  /** Runs on sign-out and on suspension. */
  onClose: (stop: Stop) => void;
  isOpen: () => boolean;
}
