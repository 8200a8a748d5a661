import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from '../prerequisites';
import { EXPO_CLI, QUIET_EXPO } from '../startExpo';

interface Metadata {
  fileMetadata: Record<string, { bundle: string }>;
}

/** Builds the production bundles into dist/, and gives each platform's file. */
export function exportApp(): { platform: string; file: string }[] {
  const args = [EXPO_CLI, 'export', '--platform', 'ios', '--platform', 'android', '--source-maps'];
  // Hermes has no compiler for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64') args.push('--no-bytecode');
  execFileSync(process.execPath, args, {
    cwd: ROOT,
    env: { ...process.env, ...QUIET_EXPO },
    encoding: 'utf8',
  });

  const metadata = JSON.parse(
    readFileSync(path.join(ROOT, 'dist/metadata.json'), 'utf8'),
  ) as Metadata;
  return Object.entries(metadata.fileMetadata).map(([platform, { bundle }]) => ({
    platform,
    file: path.join(ROOT, 'dist', bundle),
  }));
}
