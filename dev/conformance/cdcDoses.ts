import {
  asDay,
  asSex,
  asText,
  asWholeNumber,
  BadValue,
} from '../../functions/src/ops/catalog/cells';
import { readTable } from '../../functions/src/ops/catalog/table';
import type { Day } from '../../src/domain/day';
import { productById, type Product } from '../../src/domain/product';
import { chartOn, doseOf, type Facts } from '../../src/domain/rules/chart';
import { checkSchedule } from '../../src/domain/rules/checkSchedule';
import type { Catalog } from '../../src/domain/rules/ruleSet';
import type { ScheduleFinding } from '../../src/domain/rules/scheduleFinding';
import { bareCode } from '../../src/domain/typedText';
import { productId } from './cdcProducts';
import { all, text, texts, type Element } from './supportingData';

const COLUMNS = [
  'case_id',
  'vaccine_group',
  'birth_date',
  'sex',
  'dose_index',
  'date',
  'cvx',
  'mvx',
  'status',
] as const;

/** CDC's test cases shorten some of the names that its schedule gives the vaccine groups. */
const GROUP_NAMES: Record<string, string> = {
  DTAP: 'DTaP/Tdap/Td',
  TD: 'DTaP/Tdap/Td',
  TDAP: 'DTaP/Tdap/Td',
  FLU: 'Influenza',
  IPOL: 'Polio',
  POL: 'Polio',
  MCV: 'Meningococcal',
  MENB: 'Meningococcal B',
  PCV: 'Pneumococcal',
  ROTA: 'Rotavirus',
  VAR: 'Varicella',
};

interface CdcDose {
  caseId: string;
  index: number;
  /** The antigens of the vaccine group that the case tests. */
  group: string[];
  patient: Facts['patient'];
  product: Product;
  date: Day;
  /** CDC's verdict. It is read only to count the totals. */
  isValid: boolean;
}

export function readDoses(path: string, schedule: Element, products: Product[]): CdcDose[] {
  return readTable(path, COLUMNS, (cell) => ({
    caseId: cell('case_id', asText),
    index: cell('dose_index', asWholeNumber(1, 999)),
    group: cell('vaccine_group', (name) => antigensOf(name, schedule)),
    patient: { birthDate: cell('birth_date', asDay), sex: cell('sex', asSex) },
    product: cell('cvx', (cvx) => productFor(bareCode(cvx), cell('mvx', bareCode), products)),
    date: cell('date', asDay),
    isValid: cell('status', (status) => bareCode(status) === 'VALID'),
  }));
}

/** Judges a dose from the ones before it, for the antigens of its case's group, or else its own. */
export function findingsFor(dose: CdcDose, doses: CdcDose[], catalog: Catalog): ScheduleFinding[] {
  const { patient, product, date } = dose;
  const history = doses
    .filter(({ caseId, index }) => caseId === dose.caseId && index < dose.index)
    .map((earlier) => ({ productId: earlier.product.id, date: earlier.date }));
  const { findings } = checkSchedule({ patient, history, product, date, catalog });

  const { antigens } = doseOf(chartOn({ patient, history, catalog }, date), product, date);
  const tested = antigens.filter((antigen) => dose.group.includes(antigen));
  if (tested.length === 0) return findings;
  return findings.filter((finding) => finding.antigens.some((one) => tested.includes(one)));
}

function antigensOf(groupName: string, schedule: Element): string[] {
  const wanted = bareCode(GROUP_NAMES[bareCode(groupName)] ?? groupName);
  const groups = all(schedule, 'vaccineGroupToAntigenMap', 'vaccineGroupMap');
  return texts(
    groups.find((group) => bareCode(text(group, 'name')) === wanted),
    'antigen',
  );
}

function productFor(cvx: string, maker: string, products: Product[]): Product {
  const product =
    productById(products, productId(cvx, maker)) ?? productById(products, productId(cvx));
  if (!product) throw new BadValue(`"${cvx}" is not in CDC's schedule file`);
  return product;
}
