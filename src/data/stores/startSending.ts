import type { StoreApi } from 'zustand/vanilla';
import { createSender } from '../offline/sender';
import type { ConnectionState } from './connection';
import type { Scope } from './scope';

export function canSend(scope: Scope): boolean {
  return scope.isOpen() && scope.network.getState().connected;
}

/** Sends now, and each time the connection returns. The result starts a further round. */
export function startSending(
  scope: Scope,
  connection: StoreApi<ConnectionState>,
  sendAll: () => Promise<'all-sent' | 'some-left'>,
): () => void {
  const { wake, stop } = createSender(sendAll, scope.services.report);
  connection.subscribe(({ online }, before) => online && !before.online && wake());
  scope.onClose(scope.network.subscribe(wake));
  scope.onClose(stop);
  wake();
  return wake;
}
