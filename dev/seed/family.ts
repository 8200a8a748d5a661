import { addDays } from '../../src/domain/day';
import type { Patient } from '../../src/domain/patient';
import { createAccount, put } from '../fixtures/clinic';
import { PRODUCTS } from '../fixtures/products';
import { aPatient, createEarlierDose, daysAgo } from '../fixtures/visit';
import { FAMILY_EMAIL } from '../logins';

/** For each product, the patient's age in days at each dose. */
type Course = Partial<Record<keyof typeof PRODUCTS, number[]>>;

export const INFANT_AGE_DAYS = 97;

/** Hepatitis B is due again, and the 5-in-1 was only ten days ago. */
export const INFANT: Course = {
  hepatitisB: [63],
  rotavirus: [63],
  pneumococcal: [63],
  fiveInOne: [87],
};

export const FIRST_YEAR: Course = {
  hepatitisB: [63, 95, 215],
  rotavirus: [63, 95],
  pneumococcal: [63, 95, 126],
  fiveInOne: [63, 95, 126],
  bcg: [160],
};

export async function seedCourse(patient: Patient, course: Course): Promise<void> {
  for (const [product, ages] of Object.entries(course)) {
    const productId = PRODUCTS[product as keyof Course].id;
    await Promise.all(
      ages.map((age, index) =>
        createEarlierDose(patient, {
          productId,
          date: addDays(patient.birthDate, age),
          doseNumber: index + 1,
        }),
      ),
    );
  }
}

/** The stand-in patient app's children: twins, and a toddler, who is returned. */
export async function seedFamily(timeZone: string): Promise<Patient> {
  const ownerUid = (await createAccount(FAMILY_EMAIL)).id;
  const twin = { ownerUid, birthDate: daysAgo(INFANT_AGE_DAYS, timeZone) };
  const hana = aPatient({ ...twin, allergies: ['egg'], notes: 'Mild fever after the last visit.' });
  const yuna = aPatient({ ...twin, givenName: 'Yuna' });
  const sora = aPatient({
    ownerUid,
    givenName: 'Sora',
    sex: 'male',
    birthDate: daysAgo(620, timeZone),
  });
  await seedCourse(await put('patients', hana), INFANT);
  await seedCourse(await put('patients', yuna), INFANT);
  await seedCourse(await put('patients', sora), FIRST_YEAR);
  return sora;
}
