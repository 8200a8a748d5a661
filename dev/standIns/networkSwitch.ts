import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../../src/data/services';
import { Refusal } from '../../src/domain/refusal';

export interface NetworkSwitch extends StoreApi<{ cut: boolean }> {
  applyTo: (services: Services) => Services;
}

/** Flight mode for the app alone. */
export function createNetworkSwitch(): NetworkSwitch {
  const store = createStore<{ cut: boolean }>(() => ({ cut: false }));

  function applyTo(services: Services): Services {
    const { phone, server } = services;
    return {
      ...services,
      server: {
        call: (name, request) =>
          store.getState().cut
            ? Promise.reject(new Refusal('unreachable'))
            : server.call(name, request),
      },
      phone: {
        ...phone,
        onConnection(listener) {
          let hasNetwork = true;
          const tell = (): void => listener(hasNetwork && !store.getState().cut);
          const stops = [
            store.subscribe(tell),
            phone.onConnection((connected) => {
              hasNetwork = connected;
              tell();
            }),
          ];
          return () => stops.forEach((stop) => stop());
        },
      },
    };
  }

  return { ...store, applyTo };
}
