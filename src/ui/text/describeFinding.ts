import type { TFunction } from 'i18next';
import type { Finding } from '../../domain/finding';
import type { Format } from './format';

/** A finding's facts in words, under the names that its sentences use for them. */
function factsOf(finding: Finding, format: Format): Record<string, unknown> {
  return {
    ...finding,
    ...('antigens' in finding && { antigens: format.antigens(finding.antigens) }),
    ...('minAge' in finding && { age: format.span(finding.minAge) }),
    ...('maxAge' in finding && {
      age: format.span(finding.maxAge),
      day: format.day(finding.lastDay),
    }),
    ...('otherDate' in finding && {
      day: format.day(finding.otherDate),
      gap: format.span({ days: finding.gapDays }),
      needed: format.span({ days: finding.neededDays }),
    }),
    ...('otherProductId' in finding && { product: format.product(finding.otherProductId) }),
    ...('expiry' in finding && { day: format.day(finding.expiry) }),
  };
}

export function describeFinding(
  finding: Finding,
  t: TFunction,
  format: Format,
): { title: string; text: string } {
  const kind =
    finding.kind === 'series-complete' && finding.seasonal ? 'season-complete' : finding.kind;
  const replace = factsOf(finding, format);
  return {
    title: t(`finding.kind.${kind}.title`, { replace }),
    text: t(`finding.kind.${kind}.text`, { replace }),
  };
}
