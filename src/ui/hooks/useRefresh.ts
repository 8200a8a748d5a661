import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Mirror } from '../../data/stores/mirror';
import { useToast } from '../primitives/Toast';
import { useOnline } from './useClinic';

/** Pull to refresh for a list that the phone mirrors. */
export function useRefresh<T>(mirror: Mirror<T>): { refreshing: boolean; onRefresh: () => void } {
  const { t } = useTranslation();
  const toast = useToast();
  const online = useOnline();
  return {
    refreshing: useStore(mirror).reloading && online,
    onRefresh: () => (online ? mirror.reload() : toast(t('sync.offline'))),
  };
}
