import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import { SetupError } from './processes';

export const ROOT = path.join(__dirname, '..');

function findOnPath(command: string): string | undefined {
  const folders = String(process.env.PATH).split(path.delimiter);
  return folders.map((folder) => path.join(folder, command)).find((file) => existsSync(file));
}

export function requireFirebase(): void {
  if (!findOnPath('java')) {
    throw new SetupError('Java is missing. Install Java 17 or later for the Firestore emulator.');
  }
  if (!findOnPath('firebase')) {
    throw new SetupError('The Firebase CLI is missing. Run: npm install -g firebase-tools@14');
  }
}

export function findChromium(): string {
  const onPath = ['chromium', 'chromium-browser', 'google-chrome'].map(findOnPath).find(Boolean);
  const chromium = process.env.CHROMIUM_PATH ?? onPath;
  if (!chromium) throw new SetupError('Chromium is missing. Install it, or set CHROMIUM_PATH.');
  return chromium;
}

export async function requireFreePorts(host: string, ports: Record<string, number>): Promise<void> {
  for (const [purpose, port] of Object.entries(ports)) {
    const free = await new Promise<boolean>((resolve) => {
      const server = createServer().once('error', () => resolve(false));
      server.listen(port, host, () => server.close(() => resolve(true)));
    });
    if (!free) {
      throw new SetupError(`Port ${port} (${purpose}) is taken. Stop what uses it and try again.`);
    }
  }
}
