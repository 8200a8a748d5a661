import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../services';
import type { Stop } from '../services/watch';

interface Network extends StoreApi<{ connected: boolean }> {
  /** Opens the database's connection afresh, instead of waiting for its own next try. */
  reconnect: () => void;
  stop: Stop;
}

/** Whether the phone has a network at all. The database is told of each change. */
export function watchNetwork({ phone, database, report }: Services): Network {
  const store = createStore(() => ({ connected: true }));
  const tellDatabase = (connected: boolean): void =>
    void database.setConnected(connected).catch(report);
  const stop = phone.onConnection((connected) => {
    if (connected === store.getState().connected) return;
    tellDatabase(connected);
    store.setState({ connected });
  });
  return {
    ...store,
    stop,
    reconnect() {
      tellDatabase(false);
      tellDatabase(store.getState().connected);
    },
  };
}
