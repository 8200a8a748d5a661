import type { i18n } from 'i18next';
import { deviceServices, type DeviceServices } from '../src/data/device/deviceServices';
import { PhoneCamera } from '../src/ui/views/PhoneCamera';
import { PhoneDatePicker } from '../src/ui/views/PhoneDatePicker';
import type { Views } from '../src/ui/views/views';

/** A development build keeps the real camera and device services. */
export function phoneParts(wording: i18n): { device: DeviceServices; views: Views } {
  return {
    device: deviceServices(wording.t('common.cancel')),
    views: { Camera: PhoneCamera, DatePicker: PhoneDatePicker },
  };
}
