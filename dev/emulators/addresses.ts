/** A `demo-` project never reaches a real Firebase service. */
export const PROJECT_ID = 'demo-vialmark';
export const LOOPBACK = '127.0.0.1';

export interface EmulatorPorts {
  auth: number;
  firestore: number;
  functions: number;
}

export interface EmulatorAddresses extends EmulatorPorts {
  host: string;
}

export const DEV_PORTS = { app: 8081, auth: 9099, firestore: 8080, functions: 5001, ehr: 8103 };

/** What points the Admin SDK, the operator's commands and the tests at the emulators. */
export function emulatorEnvironment(ports: EmulatorPorts): Record<string, string> {
  return {
    GCLOUD_PROJECT: PROJECT_ID,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${ports.firestore}`,
    VIALMARK_EMULATOR_PORTS: JSON.stringify(ports),
    // Otherwise Google's auth library probes a cloud metadata address.
    METADATA_SERVER_DETECTION: 'none',
  };
}

export function runningEmulators(): EmulatorAddresses {
  const ports = process.env.VIALMARK_EMULATOR_PORTS;
  if (!ports) throw new Error('No emulators are running. Start tests with npm test.');
  return { ...(JSON.parse(ports) as EmulatorPorts), host: LOOPBACK };
}
