/** A Japanese keyboard types the long-vowel mark where others type a hyphen. */
const DASHES = /[\u2010-\u2015\u2212\u30fc]/g;

/** A code as people type it, with full-width characters and every kind of dash made ASCII. */
export function toAscii(code: string): string {
  return code.normalize('NFKC').replace(DASHES, '-');
}

/** A code without what people vary freely: case, character width, spaces and dashes. */
export function bareCode(code: string): string {
  return toAscii(code).replace(/[\s-]/g, '').toUpperCase();
}

const KATAKANA = /[\u30a1-\u30f6]/g;
const KATAKANA_TO_HIRAGANA = 0x60;
const LATIN_ACCENTS = /[\u0300-\u036f]/g;

/** A name as a search compares it: without case, width, accents, spaces or the kind of kana. */
export function searchKey(name: string): string {
  return name
    .normalize('NFKD')
    .replace(LATIN_ACCENTS, '')
    .normalize('NFC')
    .replace(KATAKANA, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA))
    .replace(/[\s,・-]/g, '')
    .toLowerCase();
}
