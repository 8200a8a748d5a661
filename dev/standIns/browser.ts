import AsyncStorage from '@react-native-async-storage/async-storage';
import type { DeviceServices } from '../../src/data/device/deviceServices';
import { encryptedStorage } from '../../src/data/device/encryptedStorage';
import type { Phone } from '../../src/data/services/device';
import type { Views } from '../../src/ui/views/views';
import { SampleCamera } from './SampleCamera';
import { softwarePasskeys } from './softwarePasskeys';
import { TypedDatePicker } from './TypedDatePicker';

function openInTab(content: string, type: 'html' | 'plain'): Promise<void> {
  window.open(URL.createObjectURL(new Blob([content], { type: `text/${type};charset=utf-8` })));
  return Promise.resolve();
}

export const browserDevice: { services: DeviceServices; phone: Partial<Phone> } = {
  services: {
    secrets: AsyncStorage,
    storage: encryptedStorage(AsyncStorage),
    passkeys: softwarePasskeys(),
    biometrics: {
      method: () => Promise.resolve('fingerprint'),
      confirm: (prompt) =>
        Promise.resolve(window.confirm(`Stand-in fingerprint reader: ${prompt}`)),
    },
    sharing: {
      print: (html) => openInTab(html, 'html'),
      sharePdf: (html) => openInTab(html, 'html'),
      shareText: (text) => openInTab(text, 'plain'),
      mail: ({ to, subject, body }) =>
        openInTab(`To: ${to}\nSubject: ${subject}\n\n${body}`, 'plain'),
    },
  },
  phone: {
    vibrate: () => Promise.resolve(),
    setCovered: () => Promise.resolve(),
    openSettings: () => Promise.resolve(window.alert('A phone opens its settings here.')),
  },
};

export const browserViews: Views = { Camera: SampleCamera, DatePicker: TypedDatePicker };
