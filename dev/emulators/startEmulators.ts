import { build } from 'esbuild';
import getPort from 'get-port';
import { randomInt } from 'node:crypto';
import { copyFileSync, mkdirSync, mkdtempSync, openSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import functionsManifest from '../../functions/package.json';
import { FUNCTIONS_REGION } from '../../src/domain/api';
import { requireFirebase, ROOT } from '../prerequisites';
import { becomesReady, onExit, SetupError, startProgram } from '../processes';
import { emulatorEnvironment, LOOPBACK, PROJECT_ID, type EmulatorPorts } from './addresses';

interface Options {
  /** Names the log file. */
  name: string;
  /** The Functions' entry point. */
  entry?: string;
  host?: string;
  /** Free ones by default, so that tests can run beside `npm run dev`. */
  ports?: EmulatorPorts;
}

/** Below the range that outgoing connections use, so that none takes it before it is bound. */
export function freePort(): Promise<number> {
  const first = randomInt(20_000, 30_000);
  return getPort({ host: LOOPBACK, port: getPort.makeRange(first, first + 100) });
}

/** Starts Auth, Firestore and Functions, and points this process and its children at them. */
export async function startEmulators(options: Options): Promise<void> {
  requireFirebase();
  const ports = options.ports ?? {
    auth: await freePort(),
    firestore: await freePort(),
    functions: await freePort(),
  };
  // Under functions/, so that the bundle finds that folder's node_modules.
  const folder = scratchFolder(path.join(ROOT, 'functions/.dev'));
  await bundleFunctions(options.entry ?? 'dev/server.ts', folder);
  const hub = await freePort();
  await writeConfig(folder, options.host ?? LOOPBACK, { ...ports, hub });

  const logName = `emulators-${options.name}.log`;
  const log = openSync(path.join(ROOT, logName), 'w');
  const args = ['emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT_ID];
  const firebase = startProgram('firebase', args, {
    cwd: folder,
    stdio: ['ignore', log, log],
    env: {
      ...process.env,
      // The CLI keeps one marker file a project in TMPDIR, and checks for no updates in CI.
      TMPDIR: scratchFolder(tmpdir()),
      CI: 'true',
      METADATA_SERVER_DETECTION: 'none',
      // The emulator would start a process for each call of a burst, and stall the machine.
      FUNCTIONS_EMULATOR_PARALLEL: '6',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    },
  });
  if (!(await becomesReady(firebase, () => functionsAnswer(ports.functions)))) {
    throw new SetupError(`The Firebase emulators did not start. ${logName} says why.`);
  }
  Object.assign(process.env, emulatorEnvironment(ports));
  process.env.FIREBASE_EMULATOR_HUB = `${LOOPBACK}:${hub}`;
}

function scratchFolder(parent: string): string {
  mkdirSync(parent, { recursive: true });
  const folder = mkdtempSync(path.join(parent, 'vialmark-'));
  onExit(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

async function bundleFunctions(entry: string, folder: string): Promise<void> {
  await build({
    entryPoints: [path.join(ROOT, entry)],
    outfile: path.join(folder, 'functions', functionsManifest.main),
    bundle: true,
    platform: 'node',
    packages: 'external',
  });
  writeFileSync(path.join(folder, 'functions/package.json'), JSON.stringify(functionsManifest));
}

async function writeConfig(
  folder: string,
  host: string,
  ports: EmulatorPorts & { hub: number },
): Promise<void> {
  const config = {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions' },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: await freePort() },
      functions: { host, port: ports.functions },
      hub: { host: LOOPBACK, port: ports.hub },
      logging: { host: LOOPBACK, port: await freePort() },
      eventarc: { host: LOOPBACK, port: await freePort() },
      tasks: { host: LOOPBACK, port: await freePort() },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
  copyFileSync(path.join(ROOT, 'firestore.rules'), path.join(folder, 'firestore.rules'));
  writeFileSync(path.join(folder, 'firebase.json'), JSON.stringify(config));
}

/** The emulators keep running when the Functions fail to load, so only a real answer counts. */
async function functionsAnswer(port: number): Promise<boolean> {
  const address = `http://${LOOPBACK}:${port}/${PROJECT_ID}/${FUNCTIONS_REGION}/serverTime`;
  const response = await fetch(address, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ data: null }),
  });
  return (await response.text()).includes('signed-out');
}
