import { spawnSync, type SpawnSyncReturns } from 'node:child_process';

/** Runs `npm run ops` as the operator would, typing `input` at its questions. */
export function runOps(args: string[], input = ''): SpawnSyncReturns<string> {
  return spawnSync(process.execPath, ['--import', 'tsx', 'functions/src/ops/main.ts', ...args], {
    input,
    encoding: 'utf8',
    env: process.env,
  });
}
