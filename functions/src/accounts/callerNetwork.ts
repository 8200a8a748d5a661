import type { IncomingHttpHeaders } from 'node:http';
import { isIPv6 } from 'node:net';

/**
 * Whom a rate limit counts before sign-in. Google's front end writes the last entry of
 * X-Forwarded-For; a client can write the earlier ones, and with them Express's `request.ip`.
 */
export function callerNetwork(headers: IncomingHttpHeaders): string {
  const forwarded = String(headers['x-forwarded-for'] ?? '');
  const address = forwarded.slice(forwarded.lastIndexOf(',') + 1).trim();
  return isIPv6(address) ? subnetOf(address) : address;
}

/** One subscriber holds a whole /64, and could otherwise use a new address for each guess. */
function subnetOf(address: string): string {
  const [head = [], tail = []] = address.split('::').map((part) => part.split(':').filter(Boolean));
  const zeros = Array<string>(8 - head.length - tail.length).fill('0');
  return [...head, ...zeros, ...tail].slice(0, 4).join(':');
}
