import { format as formatDate } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { ja } from 'date-fns/locale/ja';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';
import { ageOn } from '../../domain/age';
import type { Day, Instant } from '../../domain/day';
import type { Identity } from '../../domain/patient';
import { productById, type Named } from '../../domain/product';
import type { Language } from '../../domain/push';
import { recordReference, type DoseDetails } from '../../domain/record';
import { antigenName, type Catalog } from '../../domain/rules/ruleSet';
import type { Span } from '../../domain/rules/scheduleFinding';
import type { Staff } from '../../domain/staff';
import { wallClock } from '../../domain/timeZone';

const LOCALES = { en: enGB, ja };
const UNITS = ['years', 'months', 'weeks', 'days'] as const;

/** Turns the domain's values into the user's language, so that no screen shows a raw one. */
export interface Format {
  day: (day: Day) => string;
  /** With the year only where it is not this one. */
  shortDay: (day: Day) => string;
  weekday: (day: Day) => string;
  longDay: (day: Day) => string;
  time: (instant: Instant) => string;
  moment: (instant: Instant) => string;
  span: (span: Span) => string;
  age: (birthDate: Day) => string;
  born: (identity: Identity) => string;
  name: (identity: Identity) => string;
  /** A patient's name, or the record's reference where the clinic does not see the patient. */
  subject: (identity: Identity | null | undefined, recordId: string) => string;
  named: (named: Named) => string;
  product: (id: string) => string;
  antigens: (ids: string[]) => string;
  staff: (id: string) => string;
  dose: (dose: Partial<DoseDetails>) => Partial<Record<keyof DoseDetails, string>>;
  list: (items: string[]) => string;
}

interface Setting {
  t: TFunction;
  language: Language;
  timeZone: string;
  today: Day;
  catalog: Catalog;
  staff: Staff[];
}

/** Joins the parts of a detail line, leaving out those that do not apply. */
export function dotted(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

function onOneLine(words: string): string {
  return words.replaceAll(' ', '\u00a0');
}

export function createFormat({ t, language, timeZone, today, catalog, staff }: Setting): Format {
  const write = (day: Day, pattern: string): string =>
    onOneLine(formatDate(parseISO(day), pattern, { locale: LOCALES[language] }));
  const isThisYear = (day: Day): boolean => day.slice(0, 4) === today.slice(0, 4);

  const format: Format = {
    day: (day) => write(day, t('pattern.day')),
    shortDay: (day) => write(day, t(isThisYear(day) ? 'pattern.shortDay' : 'pattern.day')),
    weekday: (day) => write(day, t(isThisYear(day) ? 'pattern.weekday' : 'pattern.weekdayAndYear')),
    longDay: (day) => write(day, t('pattern.longDay')),
    time: (instant) => wallClock(instant, timeZone).time,
    moment(instant) {
      const { day, time } = wallClock(instant, timeZone);
      return t('pattern.moment', { day: format.shortDay(day), time });
    },
    span: (span) =>
      UNITS.filter((unit) => span[unit])
        .map((unit) => t(`span.${unit}`, { count: span[unit] }))
        .join(t('pattern.wordGap')) || t('span.days', { count: 0 }),
    age(birthDate) {
      const { unit, count } = ageOn(birthDate, today);
      return t(`span.${unit}`, { count });
    },
    born: ({ birthDate }) =>
      dotted(t('patient.born', { day: format.day(birthDate) }), format.age(birthDate)),
    name: ({ familyName, givenName }) => t('pattern.name', { familyName, givenName }),
    subject: (identity, recordId) =>
      identity
        ? format.name(identity)
        : t('record.byReference', { reference: recordReference(recordId) }),
    named: ({ name, nameJa }) =>
      language === 'ja' ? nameJa : name.replace(/\(.{1,16}\)/, onOneLine),
    product(id) {
      const product = productById(catalog.products, id);
      return product ? format.named(product) : t('products.unknown');
    },
    antigens: (ids) => format.list(ids.map((id) => format.named(antigenName(catalog, id)))),
    staff: (id) => staff.find((member) => member.id === id)?.name ?? t('staff.former'),
    dose: ({ productId, lot, expiry, doseNumber, date, site, route, staffId }) => ({
      productId: productId && format.product(productId),
      lot,
      expiry: expiry && format.day(expiry),
      doseNumber: doseNumber?.toString(),
      date: date && format.day(date),
      site: site && t(`site.${site}`),
      route: route && t(`route.${route}`),
      staffId: staffId && format.staff(staffId),
    }),
    list: (items) => items.join(t('pattern.listGap')),
  };
  return format;
}
