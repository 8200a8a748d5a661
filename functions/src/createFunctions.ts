import { accountFunctions } from './accounts';
import type { RelyingParty } from './accounts/relyingParty';
import { checkIn } from './checkin/checkIn';
import { copyNamesToConsents } from './checkin/copyNamesToConsents';
import { rotateToken } from './checkin/rotateToken';
import { serverTime } from './clinic/serverTime';
import { setUpInstitution } from './clinic/setUpInstitution';
import { syncClaims } from './clinic/syncClaims';
import { ehrFunctions } from './ehr';
import type { EhrNetwork } from './ehr/network';
import { noticeFunctions } from './notices';
import type { PushSender } from './push';
import { editRecord } from './records/editRecord';
import { saveRecord } from './records/saveRecord';
import { setAsideDose } from './records/setAsideDose';
import { voidRecord } from './records/voidRecord';

/** What lies outside Firebase. An entry point hands it in. */
interface Outside {
  pushSender: PushSender;
  relyingParty: RelyingParty;
  ehrNetwork: EhrNetwork;
}

/** Every Function, under the name that it is deployed by. */
export function createFunctions(outside: Outside): Record<string, unknown> {
  return {
    serverTime,
    syncClaims,
    setUpInstitution,
    rotateToken,
    checkIn,
    copyNamesToConsents,
    saveRecord,
    editRecord,
    voidRecord,
    setAsideDose,
    ...noticeFunctions(outside.pushSender),
    ...accountFunctions(outside.relyingParty),
    ...ehrFunctions(outside.ehrNetwork),
  };
}
