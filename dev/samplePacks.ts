import { addDays, type Day } from '../src/domain/day';
import { GTINS } from './gtins';

/** The text of a pack's GS1 DataMatrix: (01) GTIN, (17) expiry, (10) lot. */
export function packCode(gtin: string, lot: string, expiry: Day): string {
  return `01${gtin}17${expiry.replaceAll('-', '').slice(2)}10${lot}`;
}

/** Named for what they do to the seed's three-month-olds. Lots and dates are made up. */
export function samplePacks(today: Day): Record<string, string> {
  const nextYear = addDays(today, 430);
  return {
    Good: packCode(GTINS.hepatitisB, 'Y140L', nextYear),
    'Too soon': packCode(GTINS.fiveInOne, '5K07B', nextYear),
    Expired: packCode(GTINS.hepatitisB, 'Y097K', addDays(today, -3)),
    Unknown: packCode('09520000000097', 'U5521', nextYear),
    Recalled: packCode(GTINS.measlesRubella, 'S303', nextYear),
    'GTIN only': `01${GTINS.influenza}`,
    Leaflet: 'https://leaflet.example/vaccine',
  };
}
