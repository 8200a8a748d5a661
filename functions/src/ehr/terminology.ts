import type { CodeableConcept } from 'fhir/r4';
import type { Route } from '../../../src/domain/product';
import type { Site } from '../../../src/domain/site';

export const SYSTEMS = {
  patient: 'urn:vialmark:patient',
  record: 'urn:vialmark:record',
  revision: 'urn:vialmark:record-revision',
  staff: 'urn:vialmark:staff',
  yjCode: 'http://capstandard.jp/iyaku.info/CodeSystem/YJ-code',
  gtin: 'https://www.gs1.org/gtin',
  institution: 'http://jpfhir.jp/fhir/core/IdSystem/insurance-medical-institution-no',
};

function hl7(codeSystem: string, code: string, text: string): CodeableConcept {
  const system = `http://terminology.hl7.org/CodeSystem/${codeSystem}`;
  return { coding: [{ system, code }], text };
}

export const ADMINISTERING_PROVIDER = hl7('v2-0443', 'AP', 'Administering provider');

// Where HL7 has no code with the same meaning, the concept is text alone.
export const SITE_CONCEPTS: Record<Site, CodeableConcept> = {
  left_arm: hl7('v3-ActSite', 'LA', 'Left arm'),
  right_arm: hl7('v3-ActSite', 'RA', 'Right arm'),
  left_thigh: hl7('v3-ActSite', 'LT', 'Left thigh'),
  right_thigh: hl7('v3-ActSite', 'RT', 'Right thigh'),
  mouth: { text: 'Mouth' },
  nose: { text: 'Nose' },
};

export const ROUTE_CONCEPTS: Record<Route, CodeableConcept> = {
  sc: hl7('v3-RouteOfAdministration', 'SQ', 'Subcutaneous'),
  im: hl7('v3-RouteOfAdministration', 'IM', 'Intramuscular'),
  id: hl7('v3-RouteOfAdministration', 'IDINJ', 'Intradermal'),
  oral: hl7('v3-RouteOfAdministration', 'PO', 'Oral'),
  nasal: hl7('v3-RouteOfAdministration', 'NASINHL', 'Nasal'),
  percutaneous: { text: 'Percutaneous' },
};
