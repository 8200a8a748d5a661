import type { Accounts } from './accounts';
import type { Database } from './database';
import type { Biometrics, Passkeys, Phone, PushChannel, Secrets, Sharing, Storage } from './device';
import type { Server } from './server';

/** All that the app needs from outside. An entry point builds these and hands them in. */
export interface Services {
  accounts: Accounts;
  database: Database;
  server: Server;
  phone: Phone;
  secrets: Secrets;
  storage: Storage;
  sharing: Sharing;
  biometrics: Biometrics;
  passkeys: Passkeys;
  push: PushChannel;
  /** Takes any error that no screen shows. A `Refusal` is no fault, and is not sent on. */
  report: (error: unknown) => void;
}
