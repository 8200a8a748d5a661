import type { Credentials } from '../../domain/account';
import type { Language } from '../../domain/push';
import type { Stop } from './watch';

export interface Accounts {
  /** Reports the stored session first, then each sign-in and sign-out. */
  onUser: (listener: (uid: string | null) => void) => Stop;
  signIn: (credentials: Credentials) => Promise<void>;
  signInWithToken: (token: string) => Promise<void>;
  sendPasswordReset: (email: string, language: Language) => Promise<void>;
  claims: (options: { refresh: boolean }) => Promise<Record<string, unknown>>;
  signOut: () => Promise<void>;
}
