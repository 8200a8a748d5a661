import { DEV_PORTS, emulatorEnvironment } from './emulators/addresses';

// The operator's command line, pointed at the emulators of `npm run dev`.
Object.assign(process.env, emulatorEnvironment(DEV_PORTS));
void import('../functions/src/ops/main');
