import { checkIn } from './checkin/checkIn';
import { copyNamesToConsents } from './checkin/copyNamesToConsents';
import { rotateToken } from './checkin/rotateToken';
import { serverTime } from './clinic/serverTime';
import { setUpInstitution } from './clinic/setUpInstitution';
import { syncClaims } from './clinic/syncClaims';
import { editRecord } from './records/editRecord';
import { saveRecord } from './records/saveRecord';
import { setAsideDose } from './records/setAsideDose';
import { voidRecord } from './records/voidRecord';

/** Every Function, under the name that it is deployed by. */
export function createFunctions(): Record<string, unknown> {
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
  };
}
