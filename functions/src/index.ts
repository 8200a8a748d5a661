import { deployedRelyingParty } from './accounts/deployedRelyingParty';
import { createFunctions } from './createFunctions';
import { publicEhrNetwork } from './ehr';
import { devicePushSender } from './push';

export = createFunctions({
  pushSender: devicePushSender,
  relyingParty: deployedRelyingParty,
  ehrNetwork: publicEhrNetwork,
});
