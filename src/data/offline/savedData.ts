import type { Storage } from '../services/device';
import { takeTurns } from './inTurn';

/** Raise this when a stored shape changes, and migrate older values in `readOne`. */
const FORMAT_VERSION = 1;

interface Folder {
  values: Map<string, unknown>;
  /** Entries that are damaged or come from a newer app. They are left as they are. */
  unreadable: number;
}

/** Versioned JSON values on the phone. Changes apply in the order in which they were asked for. */
export interface SavedData {
  readFolder: (folder: string) => Promise<Folder>;
  write: (key: string, value: unknown) => Promise<void>;
  remove: (key: string) => Promise<void>;
  removeFolder: (folder: string) => Promise<void>;
}

export function openSavedData(storage: Storage, report: (error: unknown) => void): SavedData {
  const inTurn = takeTurns();

  async function keysIn(folder: string): Promise<string[]> {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(`${folder}/`));
  }

  async function readOne(key: string): Promise<unknown> {
    const text = (await storage.getItem(key)) ?? '';
    const { version, value } = JSON.parse(text) as { version: number; value: unknown };
    if (version !== FORMAT_VERSION) throw new Error(`Stored format ${version} is not known.`);
    return value;
  }

  async function readFolder(folder: string): Promise<Folder> {
    const keys = await keysIn(folder);
    const values = new Map<string, unknown>();
    await Promise.all(
      keys.map((key) =>
        readOne(key).then((value) => values.set(key.slice(folder.length + 1), value), report),
      ),
    );
    return { values, unreadable: keys.length - values.size };
  }

  async function removeFolder(folder: string): Promise<void> {
    await Promise.all((await keysIn(folder)).map((key) => storage.removeItem(key)));
  }

  return {
    readFolder: (folder) => inTurn(() => readFolder(folder)),
    write: (key, value) =>
      inTurn(() => storage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, value }))),
    remove: (key) => inTurn(() => storage.removeItem(key)),
    removeFolder: (folder) => inTurn(() => removeFolder(folder)),
  };
}
