import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { daysBetween } from '../../../domain/day';
import { countedDoses } from '../../../domain/history';
import { nextDoses, type NextDose } from '../../../domain/rules/nextDoses';
import { useCatalog, useToday } from '../../hooks/useClinic';
import { useFormat } from '../../hooks/useFormat';
import type { Chart } from '../../hooks/usePatient';
import { Badge } from '../../primitives/Badge';
import { RuledCard, RuledRow } from '../../primitives/RuledCard';
import { Section } from '../../primitives/Section';
import { dotted } from '../../text/format';

/** Beside all that can be given today, this many later doses are shown at first. */
const LATER_DOSES_SHOWN = 2;

export function NextDoses({ chart }: { chart: Chart }): ReactNode {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const today = useToday();
  const [showAll, setShowAll] = useState(false);
  const all = useMemo(
    () =>
      nextDoses({ patient: chart.patient, history: countedDoses(chart.history), today, catalog }),
    [chart, today, catalog],
  );
  const due = all.filter(({ from }) => from <= today);
  const shown = showAll ? all : all.slice(0, due.length + LATER_DOSES_SHOWN);
  const more = { label: t('common.showAll'), onPress: () => setShowAll(true) };
  return (
    <Section title={t('next.title')} action={shown.length < all.length ? more : undefined}>
      <RuledCard>
        {shown.map((dose) => (
          <NextDoseRow key={dose.name} dose={dose} />
        ))}
        {all.length === 0 && <RuledRow title={t('next.none')} detail={t('next.noneText')} />}
      </RuledCard>
    </Section>
  );
}

function NextDoseRow({ dose }: { dose: NextDose }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { from, until } = dose;
  const deadline =
    until && daysBetween(today, until) <= 365 && t('next.by', { day: format.shortDay(until) });
  return (
    <RuledRow
      title={format.named(dose)}
      detail={dotted(t('dose.number', { number: dose.doseNumber }), deadline)}
      end={
        from <= today ? (
          <Badge tone="success" label={t('next.today')} />
        ) : (
          <Badge tone="neutral" label={t('next.from', { day: format.shortDay(from) })} />
        )
      }
    />
  );
}
