import { createFunctions } from '../functions/src/createFunctions';
import { loopbackEhrNetwork } from './standIns/ehrNetwork';
import { standInPushSender } from './standIns/pushSender';
import { devRelyingParty } from './standIns/relyingParty';

export = createFunctions({
  pushSender: standInPushSender,
  relyingParty: devRelyingParty,
  ehrNetwork: loopbackEhrNetwork,
});
