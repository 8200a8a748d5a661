import { execFileSync } from 'node:child_process';
import { startEmulators } from '../dev/emulators/startEmulators';
import { findChromium } from '../dev/prerequisites';
import { exitCodeOf, runCommand, startProgram } from '../dev/processes';
import { startPreview } from '../dev/startExpo';

const JEST = require.resolve('jest/bin/jest');
const NEEDS_EMULATORS = /\/test\/(acceptance|browser|functions|rules|screens|sync)\//;

// Starts what the chosen tests need and runs them. Arguments go to Jest: `npm test -- barcode`.
runCommand(async () => {
  const args = [JEST, ...process.argv.slice(2)];
  const chosen = execFileSync(process.execPath, [...args, '--listTests'], { encoding: 'utf8' });

  if (chosen.includes('/test/browser/')) {
    findChromium();
    await startPreview('test');
  }
  if (NEEDS_EMULATORS.test(chosen)) {
    await startEmulators({ name: 'test' });
    // The Admin SDK reads the emulators' addresses as it loads.
    const { publishTestCatalog } = await import('./support/publishTestCatalog');
    await publishTestCatalog();
  }
  return exitCodeOf(startProgram(process.execPath, args, { stdio: 'inherit' }));
});
