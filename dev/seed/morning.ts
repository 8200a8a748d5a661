import type { CheckinStatus } from '../../src/domain/checkin';
import { MINUTE_MS } from '../../src/domain/day';
import type { Patient } from '../../src/domain/patient';
import type { Clinic } from '../fixtures/clinic';
import { PRODUCTS } from '../fixtures/products';
import {
  createEarlierDose,
  createRecord,
  createVisit,
  daysAgo,
  type Visit,
} from '../fixtures/visit';
import { FIRST_YEAR, INFANT, INFANT_AGE_DAYS, seedCourse } from './family';

export const MINUTES_A_DAY = 24 * 60;

interface Arrival extends Partial<Pick<Patient, 'sex' | 'allergies' | 'notes'>> {
  name: string;
  ageDays: number;
  minutesAgo: number;
  status?: CheckinStatus;
}

export function arrive(clinic: Clinic, arrival: Arrival): Promise<Visit> {
  const { name, ageDays, minutesAgo, status = 'done', ...profile } = arrival;
  const [familyName = '', givenName = ''] = name.split(' ');
  const patient = {
    ...profile,
    familyName,
    givenName,
    birthDate: daysAgo(ageDays, clinic.timeZone),
  };
  return createVisit(clinic, patient, { status, at: Date.now() - minutesAgo * MINUTE_MS });
}

export async function seedMorning(clinic: Clinic): Promise<void> {
  await seedWaitingRoom(clinic);

  const expiry = daysAgo(-240, clinic.timeZone);
  const influenza = { productId: PRODUCTS.influenza.id, lot: 'SF210', expiry };
  const adults: Arrival[] = [
    { name: 'Takeda Shigeru', ageDays: 26_800, minutesAgo: 48, sex: 'male' },
    { name: 'Okada Emi', ageDays: 14_700, minutesAgo: 66 },
    { name: 'Nishimura Kazuko', ageDays: 29_300, minutesAgo: MINUTES_A_DAY + 20 },
  ];
  for (const adult of adults) await createRecord(await arrive(clinic, adult), influenza);

  const baby = await arrive(clinic, {
    name: 'Sasaki Minato',
    ageDays: 64,
    minutesAgo: 35,
    sex: 'male',
  });
  await createRecord(baby, { expiry: daysAgo(-430, clinic.timeZone) });
  await createRecord(baby, {
    productId: PRODUCTS.rotavirus.id,
    lot: 'RT031',
    expiry,
    route: 'oral',
    site: 'mouth',
  });
}

async function seedWaitingRoom(clinic: Clinic): Promise<void> {
  const status = 'waiting';
  const notes = 'Rash after formula milk.';
  const aoi = await arrive(clinic, {
    name: 'Ito Aoi',
    ageDays: INFANT_AGE_DAYS,
    minutesAgo: 14,
    status,
    allergies: ['milk'],
    notes,
  });
  await seedCourse(aoi.patient, INFANT);

  const ren = await arrive(clinic, {
    name: 'Kondo Ren',
    ageDays: 372,
    minutesAgo: 2,
    status,
    sex: 'male',
  });
  await seedCourse(ren.patient, FIRST_YEAR);

  const fumiko = await arrive(clinic, {
    name: 'Ueda Fumiko',
    ageDays: 23_900,
    minutesAgo: 6,
    status,
  });
  await createEarlierDose(fumiko.patient, {
    productId: PRODUCTS.zoster.id,
    date: daysAgo(75, clinic.timeZone),
    source: 'patient',
  });

  await arrive(clinic, {
    name: 'Noda Sota',
    ageDays: 15_500,
    minutesAgo: 19,
    status: 'in_progress',
    sex: 'male',
  });
}
