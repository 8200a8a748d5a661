import type { InferType } from 'yup';
import { isDay } from '../../../../src/domain/day';
import { ROUTES } from '../../../../src/domain/product';
import type { DayOfYear } from '../../../../src/domain/rules/ruleOptions';
import { toAscii } from '../../../../src/domain/typedText';
import { asDay, asId, asOneOf, asSex, asText, asWholeNumber, asYesOrNo, BadValue } from './cells';
import { fields, listOf, value } from './fields';
import { asAge, asSpan } from './spanText';

const MISSING = 'is missing';

const id = value(asId).required(MISSING);
const ids = listOf(id);
const text = value(asText);
const day = value(asDay);
const dayOfYear = value(asDayOfYear);
const age = value(asAge);
const flag = value(asYesOrNo);
const amount = value(asWholeNumber(0, 55_000));
const doseNumber = value(asWholeNumber(1, 999));
const severity = value(asOneOf(['block', 'warn']));

const named = { name: text.required(MISSING), nameJa: text.required(MISSING) };
const doseFilter = { products: ids, minAge: age, maxAge: age, from: day, until: day };
const interval = { minInterval: value(asSpan), afterDose: doseNumber, afterProducts: ids };

const condition = fields({
  ...doseFilter,
  ...interval,
  sexes: listOf(value(asSex).required(MISSING)),
  bornFrom: day,
  bornUntil: day,
  earlier: listOf(fields({ ...doseFilter, atLeast: amount, atMost: amount, wholeHistory: flag })),
});
const when = condition.optional().default(undefined);
const conditions = listOf(condition);

const limit = fields({
  ...interval,
  severity: severity.required(MISSING),
  minAge: age,
  maxAge: age,
  onlyProducts: ids,
  keepProducts: ids,
  when,
  unless: conditions,
});
const limits = listOf(limit);

const dose = {
  doseNumber: doseNumber.required(MISSING),
  limits,
  skipWhen: conditions,
  recurring: flag,
};

const rule = fields({
  ...dose,
  id: value(asId),
  antigen: id,
  version: value(asVersion),
  effectiveFrom: day,
  minAgeDays: amount.required(MISSING),
  maxAgeDays: amount.nullable(),
  minIntervalDaysFromPrev: amount.nullable(),
  maxDoses: doseNumber.required(MISSING),
  severity: severity.required(MISSING),
  source: text,
});

const series = fields({
  id,
  antigens: ids.required(MISSING),
  source: text.required(MISSING),
  extraDose: severity,
  when,
  startsWhen: fields(doseFilter).optional().default(undefined),
  counts: fields(doseFilter).optional().default(undefined),
  limits,
  doses: listOf(fields(dose)).required(MISSING),
});

const productRule = fields({
  products: ids.required(MISSING),
  source: text.required(MISSING),
  limits,
  judgedAs: fields({ minAge: age.required(MISSING), antigens: ids.required(MISSING) })
    .optional()
    .default(undefined),
});

const livePair = fields({
  earlier: ids.required(MISSING),
  later: ids.required(MISSING),
  days: amount.required(MISSING),
  daysAfterInvalid: amount,
});

const offer = fields({
  ...named,
  products: ids.required(MISSING),
  minAge: age,
  maxAge: age,
  season: fields({ from: dayOfYear.required(MISSING), until: dayOfYear.required(MISSING) })
    .optional()
    .default(undefined),
  onlyWhen: conditions,
});

export const rulesSchema = fields({
  version: value(asVersion).required(MISSING),
  effectiveFrom: day.required(MISSING),
  ageCounting: value(asOneOf(['anniversary', 'day-before'])),
  fiscalYearStart: dayOfYear,
  onlyValidDosesCount: flag,
  liveSpacing: fields({
    source: text,
    exemptRoutes: listOf(value(asOneOf(ROUTES)).required(MISSING)),
    pairs: listOf(livePair),
  })
    .optional()
    .default(undefined),
  antigens: listOf(fields({ id, ...named, seasonStart: dayOfYear })),
  productRules: listOf(productRule),
  series: listOf(series),
  rules: listOf(rule),
  offers: listOf(offer),
});

export type RulesFile = InferType<typeof rulesSchema>;

/** The version becomes the id of a Firestore document. */
function asVersion(typed: string): string {
  const version = toAscii(typed);
  if (/^[a-z0-9][\w.-]{0,39}$/i.test(version)) return version;
  throw new BadValue(`"${typed}" may hold only letters, digits, dots and hyphens, 40 at most`);
}

function asDayOfYear(typed: string): DayOfYear {
  const monthAndDay = toAscii(typed);
  if (isDay(`2001-${monthAndDay}`)) return monthAndDay;
  throw new BadValue(`"${typed}" is not a month and a day that every year has, like 04-01`);
}
