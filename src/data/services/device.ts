import type { WebAuthnJson } from '../../domain/account';
import type { Instant } from '../../domain/day';
import type { DeviceToken, Language, PushData } from '../../domain/push';
import type { Stop } from './watch';

export interface Phone {
  /** Names a passkey that is made here. */
  name: string;
  language: Language;
  timeZone: string;
  now: () => Instant;
  newId: () => string;
  /** Reports the present state first. */
  onConnection: (listener: (connected: boolean) => void) => Stop;
  onForeground: (listener: (inForeground: boolean) => void) => Stop;
  vibrate: (feel: 'success' | 'warning' | 'error') => Promise<void>;
  openSettings: () => Promise<void>;
  /** Hides the screen from the app switcher. */
  setCovered: (covered: boolean) => Promise<void>;
}

export interface Secrets {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface Storage extends Secrets {
  getAllKeys: () => Promise<readonly string[]>;
}

export interface Sharing {
  print: (html: string) => Promise<void>;
  sharePdf: (html: string, title: string) => Promise<void>;
  shareText: (text: string) => Promise<void>;
  mail: (message: { to: string; subject: string; body: string }) => Promise<void>;
}

export type BiometricMethod = 'face' | 'fingerprint';

export interface Biometrics {
  /** Null where the phone has none set up. */
  method: () => Promise<BiometricMethod | null>;
  confirm: (prompt: string) => Promise<boolean>;
}

/** Each resolves with null when the user backs out. */
export interface Passkeys {
  create: (options: WebAuthnJson) => Promise<WebAuthnJson | null>;
  get: (options: WebAuthnJson) => Promise<WebAuthnJson | null>;
}

export interface PushMessage {
  data: PushData;
  tapped: boolean;
}

export interface PushChannel {
  /** Null when the user has not allowed notifications. */
  register: () => Promise<DeviceToken | null>;
  onMessage: (handler: (message: PushMessage) => void) => Stop;
  unregister: () => Promise<void>;
}
