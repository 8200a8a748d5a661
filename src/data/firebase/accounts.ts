import {
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  type Auth,
} from 'firebase/auth';
import { reasonOf, Refusal } from '../../domain/refusal';
import type { Accounts } from '../services/accounts';
import { answerOf } from './refusals';

const SIGN_IN_PATIENCE_MS = 10_000;

export function firebaseAccounts(auth: Auth): Accounts {
  return {
    onUser: (listener) => onAuthStateChanged(auth, (user) => listener(user?.uid ?? null)),

    async signIn({ email, password }) {
      await answerOf(signInWithEmailAndPassword(auth, email, password), SIGN_IN_PATIENCE_MS);
    },

    async signInWithToken(token) {
      await answerOf(signInWithCustomToken(auth, token), SIGN_IN_PATIENCE_MS);
    },

    async sendPasswordReset(email, language) {
      auth.languageCode = language;
      await answerOf(sendPasswordResetEmail(auth, email)).catch((error: unknown) => {
        // Whether an address has an account is not for a stranger to learn.
        if (reasonOf(error) !== 'wrong-password') throw error;
      });
    },

    async claims({ refresh }) {
      if (!auth.currentUser) throw new Refusal('signed-out');
      return (await answerOf(auth.currentUser.getIdTokenResult(refresh))).claims;
    },

    signOut: () => signOut(auth),
  };
}
