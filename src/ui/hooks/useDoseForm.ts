import { useState } from 'react';
import type { Day } from '../../domain/day';
import {
  fillForm,
  readForm,
  type DoseErrors,
  type DoseValues,
  type FilledForm,
} from '../../domain/doseForm';
import type { DoseDetails } from '../../domain/record';
import { useCatalog, useMember, useRecalls, useToday } from './useClinic';
import { useChart } from './usePatient';
import { useLatestDoses } from './useRecords';

interface Subject {
  /** The record's own id, so that a dose is never checked against itself. */
  id: string;
  patientId: string;
  checkinId: string;
  /** For the age checks while the profile has not reached the phone. */
  birthDate: Day;
}

export interface DoseForm extends FilledForm {
  change: (values: Partial<DoseValues>) => void;
  edited: boolean;
  /** Empty until the user has tried to save. */
  errors: DoseErrors;
  /** Gives the details, or else shows what is wrong with them. */
  submit: () => DoseDetails | undefined;
}

export function useDoseForm(subject: Subject, start: Partial<DoseValues>): DoseForm {
  const chart = useChart(subject.patientId);
  const thisVisit = useLatestDoses().filter(
    ({ id, checkinId }) => checkinId === subject.checkinId && id !== subject.id,
  );
  const [typed, setTyped] = useState<Partial<DoseValues>>({});
  const [submitted, setSubmitted] = useState(false);

  const form = fillForm(
    { ...start, ...typed },
    {
      patient: chart?.patient ?? { birthDate: subject.birthDate, sex: 'unknown' },
      history: chart?.history.filter(({ id }) => id !== subject.id) ?? null,
      catalog: useCatalog(),
      recalls: useRecalls(),
      today: useToday(),
      staffId: useMember().id,
      usedSites: thisVisit.map(({ site }) => site),
    },
  );
  const { details, errors } = readForm(form.values);

  return {
    ...form,
    change: (values) => setTyped((before) => ({ ...before, ...values })),
    edited: Object.keys(typed).length > 0,
    errors: submitted ? errors : {},
    submit() {
      setSubmitted(true);
      return details;
    },
  };
}
