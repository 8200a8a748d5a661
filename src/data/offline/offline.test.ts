import { memoryStorage } from '../../../dev/fixtures/memoryStorage';
import { clearCaches, openCache } from './cache';
import { openQueue } from './queue';
import { openSavedData } from './savedData';

const disk = new Map<string, string>();
const report = jest.fn();
const saved = openSavedData(memoryStorage(disk), report);
const queue = () => openQueue<{ id: string; note?: string }>(saved, 'clinic', report);
const cache = () => openCache(saved, 'clinic', report);

beforeEach(() => disk.clear());

describe('the queue', () => {
  test('opens what format 1 stored', async () => {
    disk.set('queue/clinic/a', '{"version":1,"value":{"position":1,"item":{"id":"a"}}}');
    expect((await queue()).getState().items).toEqual([{ id: 'a' }]);
  });

  test('keeps its order through a change and a restart', async () => {
    const { put } = await queue();
    for (const item of [{ id: 'z' }, { id: 'a' }, { id: 'z', note: 'changed' }]) await put(item);
    expect((await queue()).getState().items).toEqual([{ id: 'z', note: 'changed' }, { id: 'a' }]);
  });

  test('counts an entry from a newer app, and leaves it alone', async () => {
    disk.set('queue/clinic/a', '{"version":2,"value":{}}');
    expect((await queue()).getState()).toEqual({ items: [], unreadable: 1 });
    expect(disk.size).toBe(1);
  });

  test('outlives the clearing of the caches', async () => {
    await (await queue()).put({ id: 'a' });
    (await cache()).set('names', ['Mori']);
    await clearCaches(saved);
    expect([...disk.keys()]).toEqual(['queue/clinic/a']);
  });
});

describe('the cache', () => {
  test('stays small enough to leave room for the queue', async () => {
    const { set } = await cache();
    for (const name of 'abcdef') set(name, 'x'.repeat(900_000));
    expect((await cache()).names()).toEqual(['a', 'b']);
  });

  test('drops the old copy of what has grown too large', async () => {
    const { set } = await cache();
    set('history', 'short');
    set('history', 'x'.repeat(2_000_000));
    expect((await cache()).get('history')).toBeUndefined();
  });

  test('takes nothing once it is closed', async () => {
    const { set, close } = await cache();
    close();
    set('names', ['Mori']);
    expect((await cache()).names()).toEqual([]);
  });
});
