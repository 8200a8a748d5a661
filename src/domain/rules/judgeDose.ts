import { addDays } from '../day';
import { dosesOfAntigen, productRulesFor, withDose, type Chart, type Dose } from './chart';
import { holds, passes, plainOccasion } from './conditions';
import { coursesOf } from './course';
import { checkLimits } from './limits';
import { checkLiveSpacing } from './liveSpacing';
import { lasting, mergeByCause, type Objection } from './objection';
import { replay, type Replay } from './replay';
import type { ScheduleFinding } from './scheduleFinding';

/** Everything that the chart's rules hold against a dose, blocks first. */
export function judgeDose(chart: Chart, dose: Dose): Objection[] {
  const productLimits = productRulesFor(chart, dose.product).flatMap((rule) => rule.limits ?? []);
  const occasion = plainOccasion(chart, dose);
  const objections = dose.antigens.flatMap((antigen) => [
    ...checkLimits(productLimits, occasion, antigen),
    ...checkAntigen(chart, dose, antigen),
  ]);
  return mergeByCause([...objections, ...checkLiveSpacing(chart, dose, chart.doses)]);
}

/** No antigen is given twice in a day. Otherwise a dose must suit its neighbours on both sides. */
function checkAntigen(chart: Chart, dose: Dose, antigen: string): Objection[] {
  const given = dosesOfAntigen(chart, antigen);
  if (given.some(({ date }) => date === dose.date)) {
    const finding: ScheduleFinding = { kind: 'same-day', severity: 'block', antigens: [antigen] };
    return [{ finding, clearsOn: addDays(dose.date, 1) }];
  }
  const laterDoses = given.filter(({ date }) => date > dose.date);
  return [
    ...checkAgainstEarlier(chart, dose, antigen),
    ...laterDoses.flatMap((later) => checkAgainstLater(chart, dose, later, antigen)),
  ];
}

/** The dose is judged in whichever of the antigen's series the patient's doses follow best. */
function checkAgainstEarlier(chart: Chart, dose: Dose, antigen: string): Objection[] {
  const earlier = dosesOfAntigen(chart, antigen).filter(({ date }) => date < dose.date);
  const occasion = plainOccasion(chart, dose, earlier);
  const [best] = coursesOf(chart.ruleSet, antigen, dose.date)
    .filter(({ series }) => !series.when || holds(series.when, occasion))
    .map((course) => replay(chart, course, earlier, dose))
    .sort((a, b) => bestFirst(a, b, chart));
  return best?.objections ?? [lasting({ kind: 'no-rule', severity: 'warn', antigens: [antigen] })];
}

/** A tie goes to the series that the rule set lists first. */
function bestFirst(a: Replay, b: Replay, chart: Chart): number {
  return (
    Number(startFits(b, chart)) - Number(startFits(a, chart)) ||
    Number(b.dosesLeft === 0) - Number(a.dosesLeft === 0) ||
    b.counted.length - a.counted.length ||
    a.dosesLeft - b.dosesLeft
  );
}

function startFits({ course, counted: [first] }: Replay, chart: Chart): boolean {
  return first !== undefined && passes(course.series.startsWhen ?? {}, first, chart);
}

/** A back-dated dose must not make a later one come too soon after it, or be one too many. */
function checkAgainstLater(chart: Chart, dose: Dose, later: Dose, antigen: string): Objection[] {
  const had = checkAgainstEarlier(chart, later, antigen).map(({ finding }) => finding.kind);
  return checkAgainstEarlier(withDose(chart, dose), later, antigen).flatMap((objection) => {
    const { finding } = objection;
    if (finding.kind === 'series-complete') return had.includes(finding.kind) ? [] : [objection];
    if (finding.kind !== 'too-soon') return [];
    if (finding.otherDate !== dose.date && had.includes(finding.kind)) return [];
    const { severity, antigens, gapDays, neededDays } = finding;
    const gap = { otherDate: later.date, gapDays, neededDays };
    const tooClose: ScheduleFinding = { kind: 'too-close-to-later', severity, antigens, ...gap };
    return [{ finding: tooClose, clearsOn: addDays(later.date, 1) }];
  });
}
