import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Day } from '../../domain/day';
import { findingKey, type Finding } from '../../domain/finding';
import { useFormat } from '../hooks/useFormat';
import { Banner } from '../primitives/Banner';
import { describeFinding } from '../text/describeFinding';

const CURED_BY_WAITING: Finding['kind'][] = ['too-young', 'too-soon', 'live-spacing', 'same-day'];

interface Props {
  findings: Finding[];
  earliestDate?: Day | null;
  /** For a patient who is no longer seen: the details would tell their age and other doses. */
  titlesOnly?: boolean;
}

export function Findings({ findings, earliestDate, titlesOnly }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const firstToWait = findings.find(({ kind }) => CURED_BY_WAITING.includes(kind));
  return findings.map((finding) => {
    const { title, text } = describeFinding(finding, t, format);
    const when =
      finding === firstToWait &&
      earliestDate &&
      t('finding.from', { day: format.weekday(earliestDate) });
    return (
      <Banner
        key={findingKey(finding)}
        tone={finding.severity === 'block' ? 'error' : 'warning'}
        title={t(`finding.${finding.severity}`, { title })}
        text={titlesOnly ? undefined : [text, when].filter(Boolean).join('\n')}
      />
    );
  });
}
