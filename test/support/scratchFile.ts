import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const SCRATCH_FOLDER = mkdtempSync(join(tmpdir(), 'vialmark-'));

afterAll(() => rmSync(SCRATCH_FOLDER, { recursive: true }));

/** Writes a file that lasts until the tests end, and gives its path. */
export function scratchFile(name: string, content: string | Uint8Array): string {
  const path = join(SCRATCH_FOLDER, name);
  writeFileSync(path, content);
  return path;
}
