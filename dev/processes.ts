import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

/** Something that a developer can mend. It is printed as one line, without a stack. */
export class SetupError extends Error {}

type Cleanup = () => Promise<void> | void;

const cleanups: Cleanup[] = [];
let leaving = false;

/** Runs when the command ends, also on Ctrl-C. What was started last is stopped first. */
export function onExit(cleanup: Cleanup): void {
  cleanups.unshift(cleanup);
}

async function leave(exitCode: number): Promise<void> {
  if (leaving) return;
  leaving = true;
  for (const cleanup of cleanups) await cleanup();
  process.exit(exitCode);
}

/** Runs a dev command, whose result is its exit code, and then stops all that it started. */
export function runCommand(main: () => Promise<number>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void leave(130));
  void main().then(leave, (error: unknown) => {
    if (!leaving) console.error(error instanceof SetupError ? error.message : error);
    return leave(1);
  });
}

function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

/** Starts a program in a process group of its own, so that it gets one Ctrl-C, in its turn. */
export function startProgram(command: string, args: string[], options: SpawnOptions): ChildProcess {
  if (leaving) throw new Error('The command is stopping.');
  const child = spawn(command, args, { ...options, detached: true });
  onExit(async () => {
    if (!isRunning(child) || child.pid === undefined) return;
    child.kill('SIGINT');
    await Promise.race([once(child, 'exit'), sleep(15_000)]);
    if (isRunning(child)) process.kill(-child.pid, 'SIGKILL');
  });
  return child;
}

export async function exitCodeOf(child: ChildProcess): Promise<number> {
  if (isRunning(child)) await once(child, 'exit');
  return child.exitCode ?? 1;
}

/** Asks until `isReady` says yes. False if the program ends first, or after five minutes. */
export async function becomesReady(
  child: ChildProcess,
  isReady: () => Promise<boolean>,
): Promise<boolean> {
  const deadline = Date.now() + 300_000;
  while (isRunning(child) && Date.now() < deadline) {
    if (await isReady().catch(() => false)) return true;
    await sleep(300);
  }
  return false;
}
