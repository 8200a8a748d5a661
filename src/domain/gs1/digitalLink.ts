import { AI, type Element } from './element';
import { toGtin14 } from './gtin';

const ADDRESS = /^https?:\/\/[^/?#]+([^?#]*)\??([^#]*)/i;

/** A link's own part of the path starts at a product's or a pallet's code. */
const GS1_PATH = /\/((01|gtin)\/(\d{8}|\d{12,14})|00\/\d{18})(\/.*)?$/;

/** Early versions of the standard allowed these names in place of numbers. */
const SHORT_NAMES = new Map([
  ['gtin', AI.gtin],
  ['lot', AI.lot],
  ['exp', AI.expiry],
  ['expdt', AI.expiryTime],
  ['ser', '21'],
  ['cpv', '22'],
]);

export function isWebAddress(text: string): boolean {
  return ADDRESS.test(text);
}

/** Splits a link such as `https://…/01/14987123140437/10/Y402?17=280315`. Others give nothing. */
export function splitDigitalLink(address: string): Element[] {
  const [, path = '', query = ''] = ADDRESS.exec(address) ?? [];
  const inPath = splitPath(path);
  if (inPath.length === 0 || !inPath.every(isNumbered)) return [];
  return [...inPath, ...splitQuery(query).filter(isNumbered)];
}

function splitPath(path: string): Element[] {
  const [gs1Path = ''] = GS1_PATH.exec(path) ?? [];
  return [...gs1Path.matchAll(/([^/]+)\/?([^/]*)/g)].map(toElement);
}

function splitQuery(query: string): Element[] {
  return [...query.replace(/\+/g, ' ').matchAll(/([^&=]+)=([^&]*)/g)].map(toElement);
}

function toElement([, key = '', escaped = '']: string[]): Element {
  const ai = SHORT_NAMES.get(key) ?? key;
  const value = unescaped(escaped);
  return { ai, value: ai === AI.gtin ? (toGtin14(value) ?? value) : value };
}

/** A broken escape leaves no value, which reads as a code that was cut off. */
function unescaped(value: string): string {
  try {
    return decodeURIComponent(value);
  } catch {
    return '';
  }
}

function isNumbered({ ai }: Element): boolean {
  return /^\d+$/.test(ai);
}
