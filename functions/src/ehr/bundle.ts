import { randomUUID } from 'node:crypto';
import type { Annotation, Bundle, Immunization, Patient as FhirPatient } from 'fhir/r4';
import type { Institution } from '../../../src/domain/institution';
import type { Patient } from '../../../src/domain/patient';
import type { Product } from '../../../src/domain/product';
import type { VaccinationRecord } from '../../../src/domain/record';
import { ADMINISTERING_PROVIDER, ROUTE_CONCEPTS, SITE_CONCEPTS, SYSTEMS } from './terminology';

interface Facts {
  record: VaccinationRecord;
  product: Product;
  institution: Institution;
  /** Null when the clinic no longer sees the patient. */
  patient: Patient | null;
  staffName: string | undefined;
}

/**
 * One FHIR R4 transaction serves to create, repeat, edit and void. The Patient is only ever
 * created, so that what the clinic adds to it in the EHR is never overwritten.
 */
export function transactionBundle(facts: Facts): Bundle {
  const { id, patientId, revision } = facts.record;
  const patientUrl = `urn:uuid:${randomUUID()}`;
  return {
    resourceType: 'Bundle',
    type: 'transaction',
    identifier: { system: SYSTEMS.revision, value: `${id}.${revision}` },
    entry: [
      {
        fullUrl: patientUrl,
        resource: fhirPatient(patientId, facts.patient),
        request: {
          method: 'POST',
          url: 'Patient',
          ifNoneExist: `identifier=${SYSTEMS.patient}|${patientId}`,
        },
      },
      {
        fullUrl: `urn:uuid:${randomUUID()}`,
        resource: immunization(facts, patientUrl),
        request: { method: 'PUT', url: `Immunization?identifier=${SYSTEMS.record}|${id}` },
      },
    ],
  };
}

function fhirPatient(id: string, patient: Patient | null): FhirPatient {
  return {
    resourceType: 'Patient',
    identifier: [{ system: SYSTEMS.patient, value: id }],
    ...(patient && {
      name: [{ family: patient.familyName, given: [patient.givenName] }],
      gender: patient.sex,
      birthDate: patient.birthDate,
    }),
  };
}

function immunization(facts: Facts, patientUrl: string): Immunization {
  const { record, product, institution, staffName } = facts;
  return {
    resourceType: 'Immunization',
    identifier: [{ system: SYSTEMS.record, value: record.id }],
    status: record.status === 'voided' ? 'entered-in-error' : 'completed',
    vaccineCode: {
      coding: [
        ...(product.yjCode ? [{ system: SYSTEMS.yjCode, code: product.yjCode }] : []),
        { system: SYSTEMS.gtin, code: product.gtin },
      ],
      text: product.nameJa,
    },
    patient: { reference: patientUrl },
    occurrenceDateTime: record.date,
    recorded: new Date(record.createdAt).toISOString(),
    primarySource: true,
    manufacturer: { display: product.maker },
    lotNumber: record.lot,
    expirationDate: record.expiry,
    site: SITE_CONCEPTS[record.site],
    route: ROUTE_CONCEPTS[record.route],
    performer: [
      {
        function: ADMINISTERING_PROVIDER,
        actor: {
          type: 'Practitioner',
          identifier: { system: SYSTEMS.staff, value: record.staffId },
          display: staffName,
        },
      },
      {
        actor: {
          type: 'Organization',
          identifier: { system: SYSTEMS.institution, value: institution.code },
          display: institution.name,
        },
      },
    ],
    note: notes(record),
    protocolApplied: [{ doseNumberPositiveInt: record.doseNumber }],
  };
}

/** FHIR allows no empty list. */
function notes({ overrideReason, kept, voidReason }: VaccinationRecord): Annotation[] | undefined {
  const texts = [
    overrideReason && `Given despite a warning: ${overrideReason}`,
    kept && `Kept despite an objection: ${kept.reason}`,
    voidReason && `Voided: ${voidReason}`,
  ].flatMap((text) => (text ? [{ text }] : []));
  return texts.length > 0 ? texts : undefined;
}
