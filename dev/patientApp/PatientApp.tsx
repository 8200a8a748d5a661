import { signInWithEmailAndPassword } from 'firebase/auth';
import { collection, limit, orderBy, query, where, type Firestore } from 'firebase/firestore';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { watchQuery } from '../../src/data/firebase/documents';
import type { Firebase } from '../../src/data/firebase/openFirebase';
import type { CheckinToken } from '../../src/domain/checkin';
import type { Institution } from '../../src/domain/institution';
import { uniqueBy } from '../../src/domain/uniqueBy';
import { Button } from '../../src/ui/primitives/Button';
import { ChoiceChips } from '../../src/ui/primitives/Chips';
import { Heading } from '../../src/ui/primitives/Heading';
import { Spinner } from '../../src/ui/primitives/Spinner';
import { Text } from '../../src/ui/primitives/Text';
import { QrCode } from '../../src/ui/theme/icons';
import { FAMILY_EMAIL, PASSWORD } from '../logins';
import { patientContract, type PatientContract } from './contract';
import { PatientPage } from './PatientPage';
import { useList } from './useList';

const MOST_POSTERS = 5;

export function PatientApp({
  firebase,
  backstage,
}: {
  firebase: Firebase;
  backstage: Firestore;
}): ReactNode {
  const [contract, setContract] = useState<PatientContract>();
  useEffect(() => {
    signInWithEmailAndPassword(firebase.auth, FAMILY_EMAIL, PASSWORD).then(
      ({ user }) => setContract(patientContract(firebase, user.uid)),
      console.error,
    );
  }, [firebase]);
  return (
    <>
      <Heading title="Patient app" detail="A stand-in, signed in as the Mori family" />
      {contract ? <Family contract={contract} backstage={backstage} /> : <Spinner />}
    </>
  );
}

/** Stands in for the patient's camera: it sees the poster that hangs at each reception. */
function usePosters(backstage: Firestore): { clinic: string; token: string }[] {
  const clinics = useList(
    useMemo(
      () =>
        watchQuery<Institution>(
          query(collection(backstage, 'institutions'), orderBy('createdAt'), limit(MOST_POSTERS)),
        ),
      [backstage],
    ),
  );
  const tokens = useList(
    useMemo(
      () =>
        watchQuery<CheckinToken>(
          query(collection(backstage, 'checkinTokens'), where('active', '==', true)),
        ),
      [backstage],
    ),
  );
  return uniqueBy(clinics, ({ name }) => name).flatMap(({ id, name }) =>
    tokens
      .filter(({ institutionId }) => institutionId === id)
      .map(({ token }) => ({ clinic: name, token })),
  );
}

function Family({
  contract,
  backstage,
}: {
  contract: PatientContract;
  backstage: Firestore;
}): ReactNode {
  const patients = [...useList(contract.patients)].sort((a, b) =>
    a.givenName.localeCompare(b.givenName),
  );
  const posters = usePosters(backstage);
  const [chosen, setChosen] = useState<string>();
  const [outcome, setOutcome] = useState<string>();
  const patient = patients.find(({ givenName }) => givenName === chosen) ?? patients[0];
  if (!patient) return <Spinner />;

  const scan = (token: string): void =>
    void contract.checkIn(token, patient.id).then(
      ({ institutionName }) =>
        setOutcome(`${patient.givenName} is checked in at ${institutionName}.`),
      (error: Error) => setOutcome(`Refused: ${error.message}`),
    );

  return (
    <>
      <ChoiceChips
        label="Child"
        options={patients.map(({ givenName }) => givenName)}
        labelOf={(name) => name}
        value={patient.givenName}
        onChange={setChosen}
      />
      {posters.map(({ clinic, token }, index) => (
        <Button
          key={token}
          kind={index === 0 ? 'contained' : 'outlined'}
          icon={QrCode}
          label={`Check in at ${clinic}`}
          onPress={() => scan(token)}
        />
      ))}
      {outcome !== undefined && <Text tone="neutral">{outcome}</Text>}
      <PatientPage key={patient.id} contract={contract} patient={patient} />
    </>
  );
}
