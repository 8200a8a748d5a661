import { addDays, type Day } from '../day';
import type { Product } from '../product';
import { firstAfter, lastOnOrBefore } from './calendar';
import { dayAt, productRulesFor, type Chart } from './chart';
import { holdsAny, plainOccasion } from './conditions';
import { coursesOf } from './course';
import { limitInDays } from './limits';
import type { Condition, Limit, Offer } from './ruleOptions';
import { afterWaiting, verdictOn, type Verdict } from './verdict';

type Season = NonNullable<Offer['season']>;

/** The verdict of the first day on which the offer stands and the product gives no finding. */
export function openingOf(
  chart: Chart,
  offer: Offer,
  product: Product,
  today: Day,
): Verdict | null {
  const firstDay = offer.minAge ? dayAt(chart, offer.minAge) : today;
  const lastDay = offer.maxAge && dayAt(chart, offer.maxAge);
  const waitFrom = (day: Day): Verdict | null =>
    afterWaiting(verdictOn(chart, product, intoSeason(day, offer.season)));

  if (lastDay && today > lastDay) return null;
  let opening = waitFrom(firstDay > today ? firstDay : today);
  // The wait may have ended out of season.
  if (opening && offer.season) opening = waitFrom(opening.dose.date);

  if (!opening || opening.objections.length > 0) return null;
  if (lastDay && opening.dose.date > lastDay) return null;
  const occasion = plainOccasion(opening.chart, opening.dose);
  return !offer.onlyWhen || holdsAny(offer.onlyWhen, occasion) ? opening : null;
}

/** The last day before the patient is too old for the dose, or the offer or its season ends. */
export function closingOf(offer: Offer, opening: Verdict): Day | null {
  const { chart, dose } = opening;
  const isTooOldAfter = (day: Day): boolean =>
    verdictOn(chart, dose.product, addDays(day, 1)).objections.some(
      ({ finding }) => finding.kind === 'too-old',
    );
  const ends = [
    possibleLastDays(opening).find(isTooOldAfter),
    offer.maxAge && dayAt(chart, offer.maxAge),
    offer.season && seasonEnd(dose.date, offer.season),
  ];
  return ends.filter((day) => day !== undefined).sort()[0] ?? null;
}

/** The days, soonest first, on which an upper age is reached or a waiver of one runs out. */
function possibleLastDays(opening: Verdict): Day[] {
  const days = limitsInPlay(opening)
    .flatMap(({ maxAge, unless = [] }): Condition[] => [{ maxAge }, ...unless])
    .flatMap(({ maxAge, until }) => [maxAge && dayAt(opening.chart, maxAge), until])
    .filter((day) => day !== undefined);
  return [...new Set(days)].filter((day) => day >= opening.dose.date).sort();
}

function limitsInPlay({ chart, dose }: Verdict): Limit[] {
  const courses = dose.antigens.flatMap((antigen) => coursesOf(chart.ruleSet, antigen, dose.date));
  const rules = courses.flatMap((course) => course.rules);
  const series = courses.map((course) => course.series);
  const holders = [...productRulesFor(chart, dose.product), ...series, ...rules];
  return [...rules.map(limitInDays), ...holders.flatMap(({ limits }) => limits ?? [])];
}

function intoSeason(day: Day, season: Season | undefined): Day {
  return !season || day <= seasonEnd(day, season) ? day : firstAfter(day, season.from);
}

/** The last day of the season that began most recently. */
function seasonEnd(day: Day, season: Season): Day {
  return firstAfter(lastOnOrBefore(day, season.from), season.until);
}
