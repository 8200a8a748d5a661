import type { ChildProcess } from 'node:child_process';
import { openSync } from 'node:fs';
import path from 'node:path';
import { LOOPBACK } from './emulators/addresses';
import { freePort } from './emulators/startEmulators';
import { ROOT } from './prerequisites';
import { becomesReady, SetupError, startProgram } from './processes';

export const EXPO_CLI = require.resolve('expo/bin/cli');

/** Keeps Expo from calling its own servers and from announcing itself on the network. */
export const QUIET_EXPO = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_BONJOUR: '0',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Serves the dev entry to browsers and development builds. */
export async function startExpo(
  port: number,
  reach: 'localhost' | 'lan',
  name: string,
  env: Record<string, string> = {},
): Promise<ChildProcess> {
  const logName = `expo-${name}.log`;
  const log = openSync(path.join(ROOT, logName), 'w');
  const args = [
    '--dns-result-order=ipv4first',
    EXPO_CLI,
    'start',
    '--dev-client',
    `--${reach}`,
    '--port',
    String(port),
  ];
  const expo = startProgram(process.execPath, args, {
    cwd: path.join(ROOT, 'dev'),
    env: { ...process.env, ...QUIET_EXPO, ...env },
    stdio: ['ignore', log, log],
  });
  if (!(await becomesReady(expo, () => buildPreview(`http://${LOOPBACK}:${port}`)))) {
    throw new SetupError(`Expo did not start. ${logName} says why.`);
  }
  return expo;
}

/** Asks for the bundle once, so that the first visitor does not wait at a blank page. */
async function buildPreview(address: string): Promise<boolean> {
  const page = await (await fetch(address)).text();
  const script = /<script src="([^"]+)"/.exec(page)?.[1];
  if (!script) return false;
  await (await fetch(address + script)).arrayBuffer();
  return true;
}

/** Serves the preview on a free port, where `openPreview` finds it. */
export async function startPreview(name: string): Promise<void> {
  const port = await freePort();
  // As in CI, where Metro watches no files and so never reloads the page.
  await startExpo(port, 'localhost', name, { CI: 'true' });
  process.env.VIALMARK_PREVIEW = `http://${LOOPBACK}:${port}`;
}
