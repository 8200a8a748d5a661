import type { Day } from '../day';
import { productById, type Named, type Product } from '../product';
import { addSpan, compareDays } from './calendar';
import { chartOn, suggestDoseNumber, type Chart, type Facts } from './chart';
import { closingOf, openingOf } from './offerWindow';
import type { Offer } from './ruleOptions';
import type { Span } from './scheduleFinding';
import { afterWaiting, verdictOn, type Verdict } from './verdict';

/** A vaccine that the patient has not begun is listed only this far ahead. */
const HORIZON: Span = { years: 1 };

export interface NextDose extends Named {
  antigens: string[];
  doseNumber: number;
  /** Today for a dose that can be given now. */
  from: Day;
  until: Day | null;
}

type Question = Facts & { today: Day };

/** What can be given with no finding, soonest first. An antigen goes to its first open offer. */
export function nextDoses(question: Question): NextDose[] {
  const horizon = addSpan(question.today, HORIZON);
  const chart = chartOn(question, question.today);
  const rows: NextDose[] = [];
  for (const offer of offersOf(chart)) {
    const opening = firstOpening(chart, offer, question.today);
    if (!opening) continue;
    const { antigens, date } = opening.dose;
    const isBegun = question.history.some(({ productId }) => offer.products.includes(productId));
    const isListed = rows.some((row) => row.antigens.some((id) => antigens.includes(id)));
    if (isListed || (date > horizon && !isBegun)) continue;
    rows.push({
      name: offer.name,
      nameJa: offer.nameJa,
      antigens,
      doseNumber: suggestDoseNumber(opening.chart, opening.dose),
      from: date,
      until: closingOf(offer, opening),
    });
  }
  return rows.sort((a, b) => compareDays(a.from, b.from));
}

/** From when the vaccine just given can be given again; null when no further dose is due. */
export function nextDoseFrom(question: Question & { product: Product }): Day | null {
  const { product, today } = question;
  const verdict = verdictOn(chartOn(question, today), product, today);
  const row = nextDoses(question).find(({ antigens }) =>
    verdict.dose.antigens.every((antigen) => antigens.includes(antigen)),
  );
  if (row) return row.from;

  // A series begun past the routine age is never suggested, but it still has a next dose.
  const later = afterWaiting(verdict);
  return later && isOnlyPastRoutineAge(later) ? later.dose.date : null;
}

function isOnlyPastRoutineAge({ objections: [first, ...others] }: Verdict): boolean {
  return first?.finding.kind === 'too-old' && first.finding.severity === 'warn' && !others.length;
}

/** A rule set that lists no offers offers each product, combinations first. */
function offersOf({ catalog, ruleSet }: Chart): Offer[] {
  return (
    ruleSet.offers ??
    [...catalog.products]
      .sort((a, b) => b.antigen.length - a.antigen.length)
      .map(({ id, name, nameJa }) => ({ name, nameJa, products: [id] }))
  );
}

function firstOpening(chart: Chart, offer: Offer, today: Day): Verdict | undefined {
  return offer.products
    .flatMap((id) => productById(chart.catalog.products, id) ?? [])
    .filter((product) => !product.withdrawn)
    .flatMap((product) => openingOf(chart, offer, product, today) ?? [])
    .sort((a, b) => compareDays(a.dose.date, b.dose.date))[0];
}
