import type { TextStyle } from 'react-native';

export const space = { xs: 4, s: 8, m: 12, l: 16, gutter: 20, xl: 24, xxl: 32, huge: 48 };

export const radius = { badge: 8, control: 12, card: 16, dialog: 20, sheet: 24, round: 999 };

/** The least height and width of anything that can be tapped. */
export const TOUCH = 48;

/** Text follows the system's size up to the double that WCAG asks for. */
export const TEXT_GROWTH = 2;

/** Labels that cannot wrap stop growing with the system's text size here. */
export const LABEL_GROWTH = 1.4;

export const typeScale = {
  wordmark: { fontSize: 36, lineHeight: 44, fontWeight: '700', letterSpacing: -0.5 },
  figure: { fontSize: 32, lineHeight: 38, fontWeight: '800' },
  title: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.3 },
  heading: { fontSize: 22, lineHeight: 28, fontWeight: '600' },
  name: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  row: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  strong: { fontSize: 15, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  small: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  section: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  caption: { fontSize: 11, lineHeight: 15, fontWeight: '500' },
} satisfies Record<string, TextStyle>;
