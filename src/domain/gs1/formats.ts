interface Format {
  digitsOnly: boolean;
  min: number;
  max: number;
}

function digits(min: number, max = min): Format {
  return { digitsOnly: true, min, max };
}

function text(min: number, max = min): Format {
  return { digitsOnly: false, min, max };
}

/** Every application identifier in GS1's Barcode Syntax Dictionary of December 2026, by format. */
const IDENTIFIERS: [Format, string][] = [
  [digits(1), '4321-4323 7252'],
  [digits(2), '20 7241'],
  [digits(3), '422 424 426'],
  [digits(4), '3940-3943 8111'],
  [digits(6), '11-13 15-17 3950-3955 4326 7006 8005'],
  [digits(8), '7250'],
  [digits(10), '4324 4325 7003'],
  [digits(12), '7251'],
  [digits(13), '410-417 7001'],
  [digits(14), '01-03 8001'],
  [digits(15), '8040 8041'],
  [digits(17), '402'],
  [digits(18), '00 8006 8017 8018 8026'],
  [digits(20), '4309'],
  [digits(32), '8042'],
  [digits(1, 4), '7004'],
  [digits(1, 6), '242'],
  [digits(1, 8), '30 37'],
  [digits(1, 10), '8019'],
  [digits(1, 12), '8011'],
  [digits(1, 15), '3900-3909 3920-3929'],
  [digits(3, 15), '423 425'],
  [digits(4, 18), '3910-3919 3930-3939'],
  [digits(6, 10), '7011'],
  [digits(6, 12), '7007'],
  [digits(8, 12), '8008'],
  [digits(13, 25), '255'],
  [digits(18, 20), '8043'],
  [text(2), '4307 4317'],
  [text(3), '7258'],
  [text(4), '7040'],
  [text(1, 2), '7010'],
  [text(1, 3), '427 7008'],
  [text(1, 4), '7041'],
  [text(1, 10), '7009 7255'],
  [text(1, 12), '7005'],
  [text(1, 20), '10 21 22 243 254 420 710-717 4318 7020-7022 7240 8002 8012'],
  [text(1, 25), '7242 8013 8014 8020'],
  [text(1, 28), '235'],
  [text(1, 30), '90 240 241 250 251 400 401 403 4308 4319 7002 7023 8004 8010'],
  [text(1, 34), '8007'],
  [text(1, 35), '4300 4301 4310 4311 4320'],
  [text(1, 40), '7253 7254 7259'],
  [text(1, 50), '8009'],
  [text(1, 70), '4302-4306 4312-4316 7257 8110 8112 8200'],
  [text(1, 90), '91-99 7256 8030'],
  [text(3, 30), '7230-7239'],
  [text(4, 12), '421'],
  [text(4, 30), '7030-7039'],
  [text(6, 7), '4330-4333'],
  [text(13, 30), '253'],
  [text(14, 30), '8003'],
];

/** Weights and measures. A fourth digit, 0 to 5, places the decimal point. */
const MEASURES = '310-316 320-337 340-357 360-369';

const FORMATS = new Map<string, Format>([
  ...IDENTIFIERS.flatMap(([format, ranges]) => expand(ranges).map((ai) => [ai, format] as const)),
  ...expand(MEASURES)
    .flatMap((measure) => expand(`${measure}0-${measure}5`))
    .map((ai) => [ai, digits(6)] as const),
]);

/** Only these may run into the next field. All others need a separator, even at a fixed length. */
const NEEDS_NO_SEPARATOR = /^(0[0-4]|1[1-9]|20|3[1-6]|41)/;

export function formatOf(ai: string): Format | undefined {
  return FORMATS.get(ai);
}

/** How long the value is, or null if it runs to the next separator. */
export function predefinedLength(ai: string): number | null {
  const format = formatOf(ai);
  return format && NEEDS_NO_SEPARATOR.test(ai) ? format.max : null;
}

function expand(ranges: string): string[] {
  return ranges.split(' ').flatMap((range) => {
    const [first = '', last = first] = range.split('-');
    return Array.from({ length: Number(last) - Number(first) + 1 }, (_, step) =>
      String(Number(first) + step).padStart(first.length, '0'),
    );
  });
}
