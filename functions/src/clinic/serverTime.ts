import { requireUid } from '../access';
import { callable, noRequest } from '../callable';

/** Lets a phone with a wrong clock date its doses and bound its queries correctly. */
export const serverTime = callable<'serverTime'>(noRequest, (_request, caller) => {
  requireUid(caller);
  return Promise.resolve(Date.now());
});
