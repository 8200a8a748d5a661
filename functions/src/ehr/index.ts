import { failStuckTransfers } from './failStuckTransfers';
import { followRecordToEhr } from './followRecordToEhr';
import type { EhrNetwork } from './network';
import { saveEhrSettings } from './saveEhrSettings';
import { sendToEhr } from './sendToEhr';

export { publicEhrNetwork } from './publicNetwork';

/** The Functions of the EHR link, under the names that they are deployed by. */
export function ehrFunctions(network: EhrNetwork): Record<string, unknown> {
  return {
    saveEhrSettings: saveEhrSettings(network),
    sendToEhr,
    followRecordToEhr: followRecordToEhr(network),
    failStuckTransfers,
  };
}
