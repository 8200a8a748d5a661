import type * as server from '@simplewebauthn/server';
import type * as helpers from '@simplewebauthn/server/helpers';

/** Loaded on first use: all Functions share one bundle, and it would slow the start of each. */
export async function loadWebAuthn(): Promise<typeof server & typeof helpers> {
  return {
    ...(await import('@simplewebauthn/server')),
    ...(await import('@simplewebauthn/server/helpers')),
  };
}
