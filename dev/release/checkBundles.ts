import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from '../prerequisites';
import { exportApp } from './exportApp';

// Builds all that ships, and fails if a source map lists a file from a dev or test folder.
execFileSync('npm', ['run', '--silent', 'build:functions'], { cwd: ROOT });
const bundles = [
  ...exportApp(),
  { platform: 'functions', file: path.join(ROOT, 'functions/lib/index.js') },
];

for (const { platform, file } of bundles) {
  const { sources } = JSON.parse(readFileSync(`${file}.map`, 'utf8')) as { sources: string[] };
  const own = sources
    .filter((source) => !source.includes('node_modules/'))
    .map((source) => source.replace(ROOT, ''));
  const strays = own.filter((source) => /(^|\/)(dev|test)\//.test(source));
  console.log(
    `${platform}: ${own.length} source files, ${strays.length} from dev or test`,
    ...strays,
  );
  if (own.length === 0 || strays.length > 0) process.exitCode = 1;
}
