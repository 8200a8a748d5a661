/** Unit codes of the catalog's products that the seed, the sample packs and the tests use. */
export const GTINS = {
  fiveInOne: '04987128201013',
  hib: '04987199602054',
  hepatitisB: '04987222250184',
  rotavirus: '04987246959025',
  pneumococcal: '04987114164896',
  bcg: '04987501110154',
  measlesRubella: '04987128099894',
  varicella: '04987128024773',
  japaneseEncephalitis: '04987128246335',
  influenza: '04987128116614',
  hpv: '04987185502139',
  zoster: '04987246982016',
} as const;
