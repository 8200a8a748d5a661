import { createStore, type StoreApi } from 'zustand/vanilla';
import { MINUTE_MS, type Instant } from '../../domain/day';
import type { Scope } from './scope';

const TICK_MS = 15_000;

/** The server's time, as near as the phone can tell. Its state ticks a few times a minute. */
export interface Clock extends StoreApi<{ now: Instant; offset: number }> {
  now: () => Instant;
}

export function createClock({ services, cache, network, onClose, isOpen }: Scope): Clock {
  const { phone, server, report } = services;
  const offset = cache.get<number>('clock-offset') ?? 0;
  const store = createStore(() => ({ now: phone.now() + offset, offset }));
  const now = (): Instant => phone.now() + store.getState().offset;

  async function askServer(): Promise<void> {
    if (!network.getState().connected) return;
    const serverNow = await server.call('serverTime', null);
    // A smaller difference is as likely to be the answer's own delay.
    if (!isOpen() || Math.abs(serverNow - now()) < MINUTE_MS / 2) return;
    store.setState({ now: serverNow, offset: serverNow - phone.now() });
    cache.set('clock-offset', store.getState().offset);
  }

  function tick(): void {
    // After a sleep, or when someone has set the phone's clock, the offset may no longer hold.
    const jumped = Math.abs(now() - store.getState().now) > MINUTE_MS;
    store.setState({ now: now() });
    if (jumped) askServer().catch(report);
  }

  const timer = setInterval(tick, TICK_MS);
  onClose(() => clearInterval(timer));
  onClose(phone.onForeground(tick));
  onClose(network.subscribe(() => void askServer().catch(report)));
  askServer().catch(report);
  return { ...store, now };
}
