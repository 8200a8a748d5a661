import {
  initializeTestEnvironment,
  type RulesTestContext,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import { setLogLevel, type Firestore } from 'firebase/firestore';
import { LOOPBACK, PROJECT_ID, runningEmulators } from '../../dev/emulators/addresses';
import { createClinic, createStaff, type Clinic } from '../../dev/fixtures/clinic';
import { createVisit, type Visit } from '../../dev/fixtures/visit';
import type { Checkin } from '../../src/domain/checkin';
import type { Staff } from '../../src/domain/staff';

export const CALLERS = [
  'signed out',
  'patient',
  'another patient',
  'nurse',
  'admin',
  'another clinic',
  'suspended admin',
  'demoted admin',
  'admin before setup',
  'self-made admin',
] as const;
export type Caller = (typeof CALLERS)[number];

/** The clinic's active staff. The demoted administrator's token still claims the old role. */
export const STAFF: Caller[] = ['nurse', 'admin', 'demoted admin'];

interface World extends Visit {
  otherClinic: Clinic;
  suspended: Staff;
  as: Record<Caller, Firestore>;
}

/** One patient's visit to one clinic, and every kind of caller. Each test file gets its own. */
export const world = {} as World;

/** Another child of the same account, for a test that changes what it is given. */
export function anotherVisit(checkin: Partial<Checkin> = {}): Promise<Visit> {
  return createVisit(world.clinic, { ownerUid: world.patient.ownerUid }, checkin);
}

let environment: RulesTestEnvironment;

// The test library hands out the older kind of client, which the modular functions accept.
function open(context: RulesTestContext): Firestore {
  return context.firestore() as unknown as Firestore;
}

function withClaims({ id, institutionId, role }: Staff): Firestore {
  return open(environment.authenticatedContext(id, { institutionId, role }));
}

beforeAll(async () => {
  // The SDK would log each write that is denied.
  setLogLevel('error');
  const firestore = { host: LOOPBACK, port: runningEmulators().firestore };
  environment = await initializeTestEnvironment({ projectId: PROJECT_ID, firestore });

  const [clinic, otherClinic] = await Promise.all([createClinic(), createClinic()]);
  const [visit, otherVisit, suspended, demoted, newcomer] = await Promise.all([
    createVisit(clinic),
    createVisit(clinic),
    createStaff(clinic.id, { role: 'admin', active: false }),
    createStaff(clinic.id),
    createStaff(null, { role: 'admin' }),
  ]);
  const as: World['as'] = {
    'signed out': open(environment.unauthenticatedContext()),
    patient: open(environment.authenticatedContext(visit.patient.ownerUid)),
    'another patient': open(environment.authenticatedContext(otherVisit.patient.ownerUid)),
    nurse: withClaims(clinic.nurse),
    admin: withClaims(clinic.admin),
    'another clinic': withClaims(otherClinic.admin),
    'suspended admin': withClaims(suspended),
    'demoted admin': withClaims({ ...demoted, role: 'admin' }),
    'admin before setup': withClaims(newcomer),
    'self-made admin': withClaims({ ...clinic.admin, id: 'self-made' }),
  };
  Object.assign(world, { ...visit, otherClinic, suspended, as } satisfies World);
});

afterAll(() => environment.cleanup());
