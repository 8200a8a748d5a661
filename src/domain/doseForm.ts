import { ValidationError } from 'yup';
import { ageInMonths } from './age';
import { checkDose, type DoseCheck, type DoseFacts } from './checkDose';
import { lotSchema } from './lot';
import { productById, type Product } from './product';
import type { DoseDetails } from './record';
import { doseDetailsSchema } from './recordSchemas';
import { sitesFor, suggestSite, type Site } from './site';
import type { Invalid } from './validation';

/** The form's fields as they stand. One that is still open holds an empty string. */
export interface DoseValues extends Omit<DoseDetails, 'doseNumber'> {
  doseNumber: number | string;
}

export type DoseErrors = Partial<Record<keyof DoseValues, Invalid>>;

interface FormFacts extends Omit<DoseFacts, 'product' | 'lot' | 'expiry' | 'date'> {
  staffId: string;
  usedSites: Site[];
}

export interface FilledForm {
  values: DoseValues;
  /** Missing, like the check, until a product is chosen. */
  product?: Product;
  check?: DoseCheck;
}

/** Completes what was scanned or typed with suggestions, and runs the rule check on it. */
export function fillForm(given: Partial<DoseValues>, facts: FormFacts): FilledForm {
  const {
    productId = '',
    lot = '',
    expiry = '',
    date = facts.today,
    staffId = facts.staffId,
  } = given;
  const known = { productId, lot, expiry, date, staffId };
  const product = productById(facts.catalog.products, productId);
  // The lot as it will be saved, so that the server finds the very warnings that were on screen.
  const pack = { lot: lotSchema.cast(lot), expiry: expiry || null };
  const check = product && checkDose({ ...facts, ...pack, product, date });

  // A route or site that was chosen for another product gives way to this one's.
  const route = product?.routes.find((one) => one === given.route) ?? product?.route ?? 'sc';
  const site =
    sitesFor(route).find((one) => one === given.site) ??
    suggestSite(route, ageInMonths(facts.patient.birthDate, date), facts.usedSites);
  const doseNumber = given.doseNumber ?? check?.doseNumber ?? '';
  return { values: { ...known, route, site, doseNumber }, product, check };
}

export function readForm(values: DoseValues): { details?: DoseDetails; errors: DoseErrors } {
  try {
    return { details: doseDetailsSchema.validateSync(values, { abortEarly: false }), errors: {} };
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    return {
      errors: Object.fromEntries(error.inner.map(({ path = '', message }) => [path, message])),
    };
  }
}
