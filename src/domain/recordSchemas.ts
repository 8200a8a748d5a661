import { array, number, object, string, type ObjectSchema } from 'yup';
import { lotSchema } from './lot';
import { ROUTES, type Route } from './product';
import type { DoseDetails, Override, RecordDraft, RecordEdit } from './record';
import { SITES, sitesFor } from './site';
import {
  daySchema,
  idSchema,
  invalid,
  optionalReasonSchema,
  reasonSchema,
  wholeNumberSchema,
} from './validation';

export const doseDetailsSchema: ObjectSchema<DoseDetails> = object({
  productId: idSchema,
  lot: lotSchema,
  expiry: daySchema,
  doseNumber: wholeNumberSchema(1, 99, 'doseNumber'),
  date: daySchema,
  route: string().oneOf(ROUTES).required(),
  site: string()
    .oneOf(SITES)
    .required()
    .test('fits-route', invalid('required'), (site, context) => {
      const { route } = context.parent as { route: Route };
      return ROUTES.includes(route) && sitesFor(route).includes(site);
    }),
  staffId: idSchema,
});

const overrideSchema: ObjectSchema<Override> = object({
  overrideReason: optionalReasonSchema,
  acknowledged: array(string().required().max(500)).max(50).required(),
});

export const recordDraftSchema: ObjectSchema<RecordDraft> = doseDetailsSchema
  .concat(overrideSchema)
  .shape({ id: idSchema.uuid(), patientId: idSchema, checkinId: idSchema, createdBy: idSchema });

export const recordEditSchema: ObjectSchema<RecordEdit> = doseDetailsSchema
  .concat(overrideSchema)
  .shape({ id: idSchema, revision: number().integer().required(), reason: reasonSchema });
