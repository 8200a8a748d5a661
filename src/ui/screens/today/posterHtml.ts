import escape from 'escape-html';
import type { TFunction } from 'i18next';
import { toString as drawQr } from 'qrcode';
import type { Institution } from '../../../domain/institution';
import { FIXED, LIGHT } from '../../theme/palettes';

// Sizes are in hundredths of the page's width, as Android and iOS disagree on how long a point is.
const STYLE = `
  @page { size: A4; margin: 0 }
  * { box-sizing: border-box; margin: 0 }
  body { padding: 7vw 9vw 0; font: 2.2vw/1.5 -apple-system, system-ui, sans-serif;
    color: ${LIGHT.text}; background: ${FIXED.white}; text-align: center }
  .clinic { font-size: 3.4vw; font-weight: 600; line-height: 1.25; color: ${LIGHT.accent.ink};
    overflow-wrap: anywhere }
  h1 { font-size: 8vw; line-height: 1.3 }
  .how { font-size: 2.8vw; color: ${LIGHT.secondText} }
  svg { display: block; width: 50vw; margin: 4vw auto; border: 0.6vw solid ${LIGHT.accent.ink};
    border-radius: 4vw }
  section { padding: 3vw 4vw; border: 0.2vw solid ${LIGHT.rule}; border-radius: 2vw; text-align: left }
  h2 { font-size: 2.7vw }
  ul { padding-left: 3vw }
  li { margin-top: 0.8vw }
  footer { margin-top: 3vw; font-weight: 700; color: ${LIGHT.faintText} }
`;

/** The A4 page for the reception desk: the code, and what a patient agrees to by scanning it. */
export async function posterHtml(
  { name, displayPeriodDays }: Pick<Institution, 'name' | 'displayPeriodDays'>,
  token: string,
  t: TFunction,
): Promise<string> {
  const terms = [
    t('poster.sees'),
    t('poster.adds'),
    t('poster.lasts', { count: displayPeriodDays }),
    t('poster.revoke'),
  ];
  return `<!doctype html>
<html lang="${t('pattern.language')}">
<head><meta charset="utf-8"><title>${escape(t('poster.title'))}</title><style>${STYLE}</style></head>
<body>
  <p class="clinic">${escape(name)}</p>
  <h1>${escape(t('poster.headline'))}</h1>
  <p class="how">${escape(t('poster.how'))}</p>
  ${await drawQr(token, { type: 'svg' })}
  <section>
    <h2>${escape(t('poster.agree'))}</h2>
    <ul>${terms.map((term) => `<li>${escape(term)}</li>`).join('')}</ul>
  </section>
  <footer>${escape(t('app.name'))}</footer>
</body>
</html>`;
}
