import { readFileSync, statSync } from 'node:fs';
import { OpsError } from '../terminal';

const MAX_BYTES = 5_000_000;
const MAX_PROBLEMS_SHOWN = 20;

export function readText(path: string): string {
  const file = statSync(path, { throwIfNoEntry: false });
  if (!file || file.isDirectory()) throw new OpsError(`${path}: there is no such file.`);
  if (file.size > MAX_BYTES) {
    throw new OpsError(`${path}: the file is over the limit of ${MAX_BYTES / 1_000_000} MB.`);
  }
  const bytes = readFileSync(path);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes).replace(/\r\n?/g, '\n');
  } catch {
    throw new OpsError(`${path}: the file is not UTF-8. Save it as UTF-8 ("CSV UTF-8" in Excel).`);
  }
}

/** Stops the command with a line for each problem, if there is any. */
export function refuseFile(path: string, problems: string[]): void {
  if (problems.length > 0) throw fileError(path, problems);
}

export function fileError(path: string, problems: string[]): OpsError {
  const lines = problems.slice(0, MAX_PROBLEMS_SHOWN).map((problem) => `${path}: ${problem}`);
  const hidden = problems.length - lines.length;
  return new OpsError([...lines, ...(hidden > 0 ? [`And ${hidden} more.`] : [])].join('\n'));
}
