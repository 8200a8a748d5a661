import type { Day } from '../day';
import type { DayOfYear, Series } from './ruleOptions';
import type { Rule, RuleSet } from './ruleSet';

/** One series with its rules for one antigen, in the order of their doses. */
export interface Course {
  series: Partial<Series>;
  antigen: string;
  seasonStart: DayOfYear | undefined;
  rules: Rule[];
}

/** The antigen's rules that name no series make up one course of their own. */
export function coursesOf(ruleSet: RuleSet, antigen: string, day: Day): Course[] {
  const rules = ruleSet.rules.filter(
    (rule) => rule.antigen === antigen && rule.effectiveFrom <= day,
  );
  const seasonStart = ruleSet.antigens?.find(({ id }) => id === antigen)?.seasonStart;
  return [...new Set(rules.map((rule) => rule.series))].map((seriesId) => ({
    series: ruleSet.series?.find(({ id }) => id === seriesId) ?? {},
    antigen,
    seasonStart,
    rules: rules
      .filter((rule) => rule.series === seriesId)
      .sort((a, b) => a.doseNumber - b.doseNumber),
  }));
}

/** The rule of a dose number, or else of the nearest number before it. */
export function ruleFor(course: Course, doseNumber: number): Rule | undefined {
  return course.rules.filter((rule) => rule.doseNumber <= doseNumber).pop();
}
