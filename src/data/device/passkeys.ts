import { create, get } from 'react-native-passkeys';
import { Refusal } from '../../domain/refusal';
import type { Passkeys } from '../services/device';

/** The library rejects when the user closes the system's sheet, which is no failure. */
function backedOut(error: { code?: string; message?: string }): null {
  const description = `${error.code} ${error.message}`;
  if (/user_?cancelled/i.test(description)) return null;
  throw /NoCredentials/.test(description) ? new Refusal('bad-passkey') : (error as Error);
}

export const devicePasskeys: Passkeys = {
  async create(options) {
    const created: unknown = await create(options as Parameters<typeof create>[0]).catch(backedOut);
    // Drops the method that the library adds to the response, which cannot be sent to the server.
    return JSON.parse(JSON.stringify(created)) as object | null;
  },
  get: (options) => get(options as Parameters<typeof get>[0]).catch(backedOut),
};
