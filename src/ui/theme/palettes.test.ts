import { DARK, LIGHT } from './palettes';

const TONES = ['accent', 'success', 'warning', 'error', 'info', 'neutral'] as const;

/** WCAG's relative luminance of a colour, which may be translucent, over an opaque ground. */
function luminance(color: string, ground = color): number {
  const byte = (hex: string, index: number) =>
    parseInt(`${hex}ff`.slice(1 + index * 2, 3 + index * 2), 16) / 255;
  const alpha = byte(color, 3);
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const value = byte(color, index) * alpha + byte(ground, index) * (1 - alpha);
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function contrast(text: string, surface: string, ground?: string): number {
  const pair = [luminance(text), luminance(surface, ground)];
  return (Math.max(...pair) + 0.05) / (Math.min(...pair) + 0.05);
}

describe.each([
  ['dark', DARK],
  ['light', LIGHT],
])('in the %s palette', (_name, palette) => {
  const surfaces = [palette.page, palette.card, palette.raised, palette.field, palette.tabBar];

  test.each(['text', 'secondText', 'faintText'] as const)(
    '%s is readable on every surface',
    (text) => {
      expect(
        Math.min(...surfaces.map((surface) => contrast(palette[text], surface))),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );

  test.each(TONES)('%s text is readable on its own tint', (tone) => {
    const { ink, fill } = palette[tone];
    expect(
      Math.min(contrast(ink, fill, palette.page), contrast(ink, fill, palette.card)),
    ).toBeGreaterThanOrEqual(4.5);
  });

  test.each(['accent', 'error'] as const)("a solid %s button's label is readable", (tone) => {
    expect(contrast(palette.onSolid, palette[tone].ink)).toBeGreaterThanOrEqual(4.5);
  });
});
