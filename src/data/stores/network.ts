import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../services';
import type { Stop } from '../services/watch';

/** Whether the phone has a network at all. The database is told of each change. */
export function watchNetwork(
  services: Services,
): StoreApi<{ connected: boolean }> & { stop: Stop } {
  const store = createStore(() => ({ connected: true }));
  const stop = services.phone.onConnection((connected) => {
    if (connected === store.getState().connected) return;
    services.database.setConnected(connected).catch(services.report);
    store.setState({ connected });
  });
  return { ...store, stop };
}
