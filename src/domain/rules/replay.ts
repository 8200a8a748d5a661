import { firstAfter, lastOnOrBefore } from './calendar';
import type { Chart, Dose } from './chart';
import { countedAs, holdsAny, passes, type CountedDose, type Occasion } from './conditions';
import { ruleFor, type Course } from './course';
import { checkLimits, limitInDays } from './limits';
import { checkLiveSpacing } from './liveSpacing';
import { lasting, type Objection } from './objection';
import type { Rule } from './ruleSet';

/** Where a course stands between two doses. */
interface Progress {
  /** The place in the course that is to be filled next. */
  doseNumber: number;
  counted: CountedDose[];
  invalid: Dose[];
  previous: Dose | undefined;
}

type Step = Progress & Occasion;

/** How a dose fares in one course, and where that course stands after it. */
export interface Replay {
  course: Course;
  objections: Objection[];
  counted: CountedDose[];
  dosesLeft: number;
}

/** Takes the antigen's earlier doses through a course, oldest first, and then the dose itself. */
export function replay(chart: Chart, course: Course, earlier: Dose[], dose: Dose): Replay {
  let progress: Progress = { doseNumber: 1, counted: [], invalid: [], previous: undefined };
  for (const given of earlier) {
    progress = belongsTo(course, given, dose, chart)
      ? advance(course, stepFor(course, progress, given, chart))
      : { ...progress, previous: given };
  }
  const step = stepFor(course, progress, dose, chart);
  const after = advance(course, step);
  return {
    course,
    objections: checkStep(course, step),
    counted: after.counted,
    dosesLeft: dosesLeft(course, stepFor(course, after, dose, chart)),
  };
}

function belongsTo(course: Course, given: Dose, dose: Dose, chart: Chart): boolean {
  const { seasonStart, series } = course;
  if (seasonStart && given.date < lastOnOrBefore(dose.date, seasonStart)) return false;
  return !series.counts || passes(series.counts, given, chart);
}

/** Moves past the places that are skipped for this dose. */
function stepFor(course: Course, progress: Progress, dose: Dose, chart: Chart): Step {
  const { doseNumber, counted, invalid, previous } = progress;
  const step = { doseNumber, counted, invalid, previous, dose, chart };
  while (
    dosesLeft(course, step) > 0 &&
    holdsAny(ruleFor(course, step.doseNumber)?.skipWhen, step)
  ) {
    step.doseNumber += 1;
  }
  return step;
}

function advance(course: Course, step: Step): Progress {
  const { chart, dose, doseNumber, counted, invalid } = step;
  if (dosesLeft(course, step) === 0) return { doseNumber, counted, invalid, previous: dose };

  const faults = chart.ruleSet.onlyValidDosesCount ? checkStep(course, step) : [];
  if (faults.length > 0) {
    // The next interval runs from an invalid dose too, but not from a wrong product.
    const isWrongProduct = faults.some(({ finding }) => finding.kind === 'product-not-allowed');
    const previous = isWrongProduct ? step.previous : dose;
    return { doseNumber, counted, invalid: [...invalid, dose], previous };
  }
  return {
    doseNumber: ruleFor(course, doseNumber)?.recurring ? doseNumber : doseNumber + 1,
    counted: [...counted, countedAs(doseNumber, dose)],
    invalid,
    previous: dose,
  };
}

function checkStep(course: Course, step: Step): Objection[] {
  const { chart, dose, invalid } = step;
  const antigens = [course.antigen];
  const rule = ruleFor(course, step.doseNumber);
  if (!rule) return [lasting({ kind: 'no-rule', severity: 'warn', antigens })];

  const isExtra = dosesLeft(course, step) === 0;
  const ownLimits = isExtra ? [] : (rule.limits ?? []);
  const limits = [limitInDays(rule), ...(course.series.limits ?? []), ...ownLimits];
  const earlier = chart.doses.filter(({ date }) => date < dose.date);
  return [
    ...(isExtra ? [seriesComplete(course, rule, step)] : []),
    ...checkLimits(limits, step, course.antigen),
    ...checkLiveSpacing(chart, { ...dose, antigens }, earlier, invalid),
  ];
}

/** `maxDoses` is what this patient's series took, which is fewer where a dose was skipped. */
function seriesComplete({ antigen, seasonStart }: Course, rule: Rule, step: Step): Objection {
  return {
    finding: {
      kind: 'series-complete',
      severity: rule.severity,
      antigens: [antigen],
      maxDoses: step.counted.length,
      seasonal: seasonStart !== undefined,
    },
    clearsOn: seasonStart ? firstAfter(step.dose.date, seasonStart) : null,
  };
}

function dosesLeft(course: Course, { doseNumber }: Progress): number {
  const maxDoses = ruleFor(course, doseNumber)?.maxDoses ?? Infinity;
  return Math.max(0, maxDoses - doseNumber + 1);
}
