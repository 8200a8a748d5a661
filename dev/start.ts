import { networkInterfaces } from 'node:os';
import { startEhr } from './ehr/startEhr';
import { DEV_PORTS, LOOPBACK } from './emulators/addresses';
import { startEmulators } from './emulators/startEmulators';
import { LOGINS, PASSWORD } from './logins';
import { requireFirebase, requireFreePorts } from './prerequisites';
import { exitCodeOf, runCommand } from './processes';
import { startExpo } from './startExpo';

const onLan = process.argv.includes('--lan');

function phoneInstructions(): string {
  if (!onLan) return 'Run `npm run dev -- --lan`, which opens the emulators to your network.';
  const interfaces = Object.values(networkInterfaces()).flat();
  const address = interfaces.find((one) => one?.family === 'IPv4' && !one.internal)?.address;
  return `In a development build on this Wi-Fi, enter http://${address}:${DEV_PORTS.app}`;
}

async function startServer(host: string): Promise<string> {
  await startEmulators({ name: 'dev', host, ports: DEV_PORTS });
  const ehr = await startEhr(DEV_PORTS.ehr);
  // The Admin SDK reads the emulators' addresses as it loads.
  await (await import('./seed/catalog')).publishShippedCatalog();
  await (
    await import('./seed/seed')
  ).seed(ehr.endpoint, Intl.DateTimeFormat().resolvedOptions().timeZone);
  return ehr.pageUrl;
}

runCommand(async () => {
  const host = onLan ? '0.0.0.0' : LOOPBACK;
  requireFirebase();
  await requireFreePorts(host, DEV_PORTS);
  console.log('Starting the emulators and building the app. The first time takes a minute or two.');
  const [ehrPage, expo] = await Promise.all([
    startServer(host),
    startExpo(DEV_PORTS.app, onLan ? 'lan' : 'localhost', 'dev'),
  ]);

  const logins = Object.values(LOGINS).map(({ email, who }) => `  ${email.padEnd(24)}${who}`);
  console.log(`
Vialmark is running.

  Preview       http://${LOOPBACK}:${DEV_PORTS.app}  (with the stand-in patient app beside it)
  Stand-in EHR  ${ehrPage}
  A phone       ${phoneInstructions()}
  A recall      npm run dev:ops -- notice issue dev/samples/recall.yaml
  Logs          emulators-dev.log, expo-dev.log

Test logins, all with the password ${PASSWORD}

${logins.join('\n')}

Ctrl-C stops everything.`);
  return exitCodeOf(expo);
});
