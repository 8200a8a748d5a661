import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PushData } from '../../domain/push';
import type { ConnectionState } from './connection';
import type { Scope } from './scope';
import { canSend, startSending } from './startSending';

/** `tapped` holds a push that the user opened, until a screen has shown what it is about. */
export interface Push extends StoreApi<{ tapped: PushData | null }> {
  /** Takes this phone off the server's list, while the user is still signed in. */
  withdraw: () => Promise<void>;
}

export function createPush(scope: Scope, connection: StoreApi<ConnectionState>): Push {
  const { services, database, cache, staffId } = scope;
  const store = createStore<{ tapped: PushData | null }>(() => ({ tapped: null }));
  let registered = false;

  startSending(scope, connection, async () => {
    if (registered) return 'all-sent';
    if (!canSend(scope)) return 'some-left';
    const device = await services.push.register().catch(services.report);
    if (device && scope.isOpen()) {
      const id = `${staffId}_${device.token}`;
      cache.set('push-token', id);
      await database.savePushToken({
        ...device,
        id,
        uid: staffId,
        language: services.phone.language,
      });
    }
    registered = true;
    return 'all-sent';
  });

  scope.onClose(
    services.push.onMessage(({ data, tapped }) => tapped && store.setState({ tapped: data })),
  );
  return {
    ...store,
    async withdraw() {
      const id = cache.get<string>('push-token');
      if (id && connection.getState().online) await database.removePushToken(id);
    },
  };
}
