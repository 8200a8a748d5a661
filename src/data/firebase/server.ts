import { httpsCallable, type Functions } from 'firebase/functions';
import type { FunctionName, RequestOf, ResponseOf } from '../../domain/api';
import type { Server } from '../services/server';
import { answerOf } from './refusals';

/** Long enough for a Function's cold start. */
const PATIENCE_MS = 30_000;

export function firebaseServer(functions: Functions): Server {
  return {
    async call<Name extends FunctionName>(name: Name, request: RequestOf<Name>) {
      const send = httpsCallable<RequestOf<Name>, ResponseOf<Name>>(functions, name);
      return (await answerOf(send(request), PATIENCE_MS)).data;
    },
  };
}
