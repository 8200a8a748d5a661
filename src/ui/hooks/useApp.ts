import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { Services } from '../../data/services';
import type { LockState } from '../../data/stores/lock';
import type { Gate, Session } from '../../data/stores/session';
import type { Views } from '../views/views';
import { required } from './required';

interface App extends Services {
  session: Session;
  views: Views;
}

export const AppContext = createContext<App | null>(null);

export function useApp(): App {
  return required(use(AppContext));
}

export function useGate(): Gate {
  return useStore(useApp().session);
}

export function useLock(): LockState {
  return useStore(useApp().session.lock);
}
