import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { browserSessionPersistence, getReactNativePersistence } from 'firebase/auth';
import { Suspense, use, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { App } from '../src/App';
import { thisPhone } from '../src/data/device/phone';
import { firebaseServices } from '../src/data/firebase/firebaseServices';
import { readFirebaseSettings } from '../src/data/firebase/settings';
import { openSession } from '../src/data/stores/session';
import { Refusal } from '../src/domain/refusal';
import { MissingSettingsScreen } from '../src/ui/screens/MissingSettingsScreen';
import { createWording } from '../src/ui/text/wording';
import { Themed } from '../src/ui/theme/Themed';
import { DEV_PORTS, LOOPBACK, type EmulatorAddresses } from './emulators/addresses';
import { connectPastRules, connectToEmulators } from './emulators/connect';
import { PatientApp } from './patientApp/PatientApp';
import { browserDevice, browserViews } from './standIns/browser';
import { createNetworkSwitch } from './standIns/networkSwitch';
import { standInPushChannel } from './standIns/pushChannel';
import { PhoneControls } from './workbench/PhoneControls';
import { Workbench } from './workbench/Workbench';

// Browser tests set the global, as their emulators take whatever ports are free.
const addresses: EmulatorAddresses = (globalThis as { emulators?: EmulatorAddresses })
  .emulators ?? {
  ...DEV_PORTS,
  host: Constants.expoConfig?.hostUri?.split(':')[0] ?? LOOPBACK,
};

/** The real app on the emulators. A browser gets stand-ins for what only a phone has. */
async function start(): Promise<ReactNode> {
  const inBrowser = Platform.OS === 'web';
  const phone = inBrowser ? { ...thisPhone(), ...browserDevice.phone } : thisPhone();
  const wording = createWording(phone.language);
  if (inBrowser && location.search === '?no-settings') {
    return (
      <Themed wording={wording}>
        <MissingSettingsScreen missing={readFirebaseSettings().missing} />
      </Themed>
    );
  }

  // Loaded late, because some of a phone's modules fail as soon as a browser imports them.
  const { device, views } = inBrowser
    ? { device: browserDevice.services, views: browserViews }
    : (await import('./phoneParts')).phoneParts(wording);

  const persistence = inBrowser
    ? browserSessionPersistence
    : getReactNativePersistence(device.secrets);
  const backstage = connectPastRules('backstage', addresses);
  const push = standInPushChannel(backstage, phone.newId());
  const network = createNetworkSwitch();
  const services = network.applyTo({
    ...firebaseServices(connectToEmulators('clinic', addresses, persistence)),
    ...device,
    phone,
    push,
    report: (error) => error instanceof Refusal || console.error(error),
  });

  const tools = (
    <>
      <PatientApp firebase={connectToEmulators('patient', addresses)} backstage={backstage} />
      <PhoneControls network={network} push={push} />
    </>
  );
  return (
    <Workbench wording={wording} tools={tools}>
      <App services={services} session={openSession(services)} views={views} wording={wording} />
    </Workbench>
  );
}

const started = start();

function Started(): ReactNode {
  return use(started);
}

registerRootComponent(() => (
  <Suspense>
    <Started />
  </Suspense>
));
