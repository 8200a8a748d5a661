import { requireActiveStaff, requireUid, writeClaims } from '../access';
import { callable, noRequest } from '../callable';

/** Claims and the staff document cannot change in one write. A phone that sees them differ asks. */
export const syncClaims = callable<'syncClaims'>(noRequest, async (_request, caller) => {
  await writeClaims(await requireActiveStaff(requireUid(caller)));
  return null;
});
