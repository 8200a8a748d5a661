import { useMemo, type ReactNode } from 'react';
import { addDays } from '../../src/domain/day';
import type { Patient } from '../../src/domain/patient';
import { productByGtin, productById } from '../../src/domain/product';
import { dayOf } from '../../src/domain/timeZone';
import { Banner } from '../../src/ui/primitives/Banner';
import { Button } from '../../src/ui/primitives/Button';
import { RuledCard, RuledRow } from '../../src/ui/primitives/RuledCard';
import { Section } from '../../src/ui/primitives/Section';
import { Toggle } from '../../src/ui/primitives/Toggle';
import { dotted } from '../../src/ui/text/format';
import { GTINS } from '../gtins';
import type { PatientContract } from './contract';
import { useList } from './useList';

interface Props {
  contract: PatientContract;
  patient: Patient;
}

export function PatientPage({ contract, patient }: Props): ReactNode {
  const consents = useList(contract.consents).filter(({ patientId }) => patientId === patient.id);
  const notices = useList(contract.notices).filter(({ patientId }) => patientId === patient.id);
  const setLatex = (on: boolean): void => {
    const others = patient.allergies.filter((allergy) => allergy !== 'latex');
    void contract.changeProfile(patient.id, { allergies: on ? [...others, 'latex'] : others });
  };
  return (
    <>
      {notices.map(({ id, title, body, institutionName, withdrawnAt }) => (
        <Banner
          key={id}
          tone={withdrawnAt ? 'neutral' : 'error'}
          title={title}
          text={`${institutionName}: ${body}`}
        />
      ))}
      <RuledCard>
        {consents.map(({ id, institutionName, revokedAt }) => (
          <RuledRow
            key={id}
            title={institutionName}
            detail={revokedAt ? 'Consent revoked' : 'Holds your consent'}
            end={
              !revokedAt && (
                <Button
                  compact
                  kind="text"
                  tone="error"
                  label="Revoke"
                  onPress={() => void contract.revoke(id)}
                />
              )
            }
          />
        ))}
        <RuledRow
          title="Latex allergy"
          end={
            <Toggle
              label="Latex allergy"
              value={patient.allergies.includes('latex')}
              onChange={setLatex}
            />
          }
        />
      </RuledCard>
      <Doses contract={contract} patient={patient} />
    </>
  );
}

function Doses({ contract, patient }: Props): ReactNode {
  const products = useList(contract.products);
  const history = useList(useMemo(() => contract.history(patient.id), [contract, patient.id]));

  function reportBcg(): void {
    const productId = productByGtin(products, GTINS.bcg)?.id ?? '';
    void contract.reportDose(patient.id, {
      productId,
      date: addDays(dayOf(Date.now(), 'UTC'), -7),
    });
  }

  return (
    <Section title="Vaccinations" action={{ label: 'Report a BCG dose', onPress: reportBcg }}>
      <RuledCard>
        {[...history]
          .sort((a, b) => b.date.localeCompare(a.date))
          .map(({ id, productId, date, lot, setAside }) => (
            <RuledRow
              key={id}
              title={productById(products, productId)?.name ?? ''}
              detail={dotted(
                date,
                lot && `lot ${lot}`,
                setAside && `set aside: ${setAside.reason}`,
              )}
            />
          ))}
      </RuledCard>
    </Section>
  );
}
