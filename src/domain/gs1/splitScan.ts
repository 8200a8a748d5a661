import { toAscii } from '../typedText';
import { isWebAddress, splitDigitalLink } from './digitalLink';
import { AI, type Element } from './element';
import { SEPARATOR, splitBracketed, splitScanned } from './elementString';
import { isGtin, toGtin14 } from './gtin';

/** A scanner may name the kind of symbol first, as in `]d2`. In kana mode `]` comes out as `」`. */
const SYMBOLOGY = /^[\]」][A-Za-z][0-9A-Za-z]/;

/** GS1-128, DataBar, and the GS1 kinds of Data Matrix, QR Code and DotCode. */
const GS1_SYMBOLOGY = /^[\]」](C1|e[0-2]|d[25]|Q[34]|J1)/;

/** A named EAN-13 may be followed by an add-on, which is no part of the GTIN, or by a composite. */
const NAMED_EAN_13 = /^\]E[03](\d{13})(\d{5}|\d{2})?(?!\d)/;

/** What scanners type between fields, or between a composite's halves. No GS1 value holds these. */
const TYPED_SEPARATORS = /[|~〜\t\r\n]|\]e[0-2]/g;

/** The start of a GTIN field, or an expiry that stands alone or before a lot. */
const START_OF_FIELDS = /^(01|17\d{6}(10|$))/;

interface Scan {
  elements: Element[];
  /** Whether the scan's form shows it to be GS1. Bare digits could be anything. */
  saysGs1: boolean;
}

/** Splits a scan of any form into fields, without judging their values. */
export function splitScan(scan: string): Scan {
  const typed = toAscii(scan).trim();
  const content = typed.replace(NAMED_EAN_13, `${AI.gtin}0$1`).replace(SYMBOLOGY, '').trim();
  if (isWebAddress(content)) return { elements: splitDigitalLink(content), saysGs1: true };

  const text = content.replace(TYPED_SEPARATORS, SEPARATOR);
  if (/^\W*\(\s*\d{2,4}\s*\)/.test(text)) return { elements: splitBracketed(text), saysGs1: true };

  const saysGs1 = GS1_SYMBOLOGY.test(typed) || text.startsWith(SEPARATOR);
  const gtin = saysGs1 ? null : bareGtin(text);
  return { elements: gtin ? [{ ai: AI.gtin, value: gtin }] : splitScanned(text), saysGs1 };
}

/** An EAN, UPC or ITF symbol holds a GTIN with no identifier before it. */
function bareGtin(text: string): string | null {
  const [first = '', ...rest] = text.replace(/\s/g, '').split(SEPARATOR);
  const gtin = toGtin14(first);
  if (gtin === null || rest.join('') !== '') return null;
  // Part of a longer code can have a GTIN's length. The check digit tells them apart.
  return START_OF_FIELDS.test(first) && !isGtin(gtin) ? null : gtin;
}
