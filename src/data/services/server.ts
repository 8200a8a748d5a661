import type { FunctionName, RequestOf, ResponseOf } from '../../domain/api';

/** The Cloud Functions. A call that is turned down rejects with a `Refusal`. */
export interface Server {
  call: <Name extends FunctionName>(
    name: Name,
    request: RequestOf<Name>,
  ) => Promise<ResponseOf<Name>>;
}
