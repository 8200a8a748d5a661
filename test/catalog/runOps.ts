import { spawnSync, type SpawnSyncReturns } from 'node:child_process';

/** Runs `npm run ops` as the operator would, typing nothing at its questions. */
export function runOps(args: string[]): SpawnSyncReturns<string> {
  return spawnSync(process.execPath, ['--import', 'tsx', 'functions/src/ops/main.ts', ...args], {
    encoding: 'utf8',
    env: process.env,
  });
}
