import type { SavedData } from './savedData';

const FOLDER = 'cache';

// Android gives AsyncStorage 6 MB in all and about 2 MB an entry. Encryption adds a third, and
// the queue of unsent records must always fit beside the cache.
const MOST_BYTES = 2_500_000;
const MOST_BYTES_AN_ENTRY = 1_000_000;

/** The last known copy of server data, for work offline. Losing it loses nothing. */
export interface Cache {
  get: <T>(name: string) => T | undefined;
  names: () => string[];
  set: (name: string, value: unknown) => void;
  remove: (name: string) => void;
  /** Ignores every later change, so that a slow answer cannot write after a sign-out. */
  close: () => void;
}

export function clearCaches(saved: SavedData): Promise<void> {
  return saved.removeFolder(FOLDER);
}

function entryOf(value: unknown): { json: string; bytes: number } {
  const json = JSON.stringify(value);
  return { json, bytes: new TextEncoder().encode(json).length };
}

export async function openCache(
  saved: SavedData,
  owner: string,
  report: (error: unknown) => void,
): Promise<Cache> {
  const folder = `${FOLDER}/${owner}`;
  const { values } = await saved.readFolder(folder);
  const entries = new Map([...values].map(([name, value]) => [name, entryOf(value)]));
  let closed = false;

  function remove(name: string): void {
    if (!closed && entries.delete(name)) saved.remove(`${folder}/${name}`).catch(report);
  }

  function set(name: string, value: unknown): void {
    const entry = entryOf(value);
    if (closed || entries.get(name)?.json === entry.json) return;
    entries.set(name, entry);
    const total = [...entries.values()].reduce((sum, { bytes }) => sum + bytes, 0);
    // An older copy must not pass for the newest, so what does not fit is dropped altogether.
    if (total > MOST_BYTES || entry.bytes > MOST_BYTES_AN_ENTRY) remove(name);
    else saved.write(`${folder}/${name}`, value).catch(report);
  }

  return {
    get<T>(name: string) {
      const entry = entries.get(name);
      return entry && (JSON.parse(entry.json) as T);
    },
    names: () => [...entries.keys()],
    set,
    remove,
    close() {
      closed = true;
    },
  };
}
